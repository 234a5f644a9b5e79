// Photo thumbnails. A tap opens the viewer; with `onRemove(index)`, each has a remove button.
import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, TOUCH_TARGET } from '../../theme/layout.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { Icon } from '../common/Icon.js';
import { Touchable } from '../common/Touchable.js';

export function PhotoGrid({ photoUrls, columnCount = 2, onRemove }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  if (photoUrls.length === 0) return null;
  return (
    <View style={styles.grid}>
      {photoUrls.map((url, index) => (
        <View key={url} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <Touchable
            label={`View photo ${index + 1}`}
            onPress={() => navigation.navigate('PhotoViewer', { photoUrls, photoCredits: [], index })}
            style={styles.photo}
          >
            <Icon name="image-outline" color="textMuted" />
            <Image source={{ uri: url }} transition={150} style={StyleSheet.absoluteFill} />
          </Touchable>
          {onRemove && (
            <Touchable
              label={`Remove photo ${index + 1}`}
              onPress={() => onRemove(index)}
              style={styles.removeButton}
            >
              <View style={styles.removeIcon}>
                <Icon name="close" size={16} color="onImage" />
              </View>
            </Touchable>
          )}
        </View>
      ))}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
    cell: { padding: SPACING.xs },
    photo: {
      aspectRatio: 4 / 3,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.thumbnail,
      backgroundColor: colors.divider,
      overflow: 'hidden',
    },
    removeButton: {
      position: 'absolute',
      top: SPACING.xs,
      right: SPACING.xs,
      width: TOUCH_TARGET.standard,
      height: TOUCH_TARGET.standard,
      alignItems: 'center',
      justifyContent: 'center',
    },
    removeIcon: { padding: 6, borderRadius: RADII.full, backgroundColor: colors.imageOverlay },
  });
