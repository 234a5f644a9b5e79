// The picture at the head of Marker detail: its photos over its category picture, and the visit badge.
import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatDate } from '../../../domain/format.js';
import { RADII, SPACING } from '../../theme/layout.js';
import { useStyles, useTheme } from '../../theme/ThemeProvider.js';
import { AppText } from '../common/AppText.js';
import { CircularBadge } from '../common/CircularBadge.js';
import { Touchable } from '../common/Touchable.js';
import { ContourBackground } from '../marker/ContourBackground.js';
import { PhotoPager } from './PhotoPager.js';

function PhotoCarousel({ photoUrls, photoCredits }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [photoIndex, setPhotoIndex] = useState(0);
  const [failedUrls, setFailedUrls] = useState([]);
  const description = failedUrls.includes(photoUrls[photoIndex])
    ? 'Photo didn’t load'
    : photoCredits[photoIndex];
  const caption = [photoUrls.length > 1 && `${photoIndex + 1} of ${photoUrls.length}`, description]
    .filter(Boolean)
    .join(' · ');

  const renderPhoto = (uri, index) => (
    <Touchable
      label={`View photo ${index + 1} of ${photoUrls.length}`}
      onPress={() => navigation.navigate('PhotoViewer', { photoUrls, photoCredits, index })}
      style={StyleSheet.absoluteFill}
    >
      <Image
        source={{ uri }}
        transition={200}
        onError={() => setFailedUrls((urls) => [...urls, uri])}
        style={StyleSheet.absoluteFill}
      />
    </Touchable>
  );

  return (
    <>
      <PhotoPager photoUrls={photoUrls} renderPhoto={renderPhoto} onIndexChange={setPhotoIndex} />
      <LinearGradient
        colors={[colors.backdrop, 'transparent']}
        style={[styles.statusBarShade, { height: insets.top + SPACING.xxl }]}
      />
      {caption !== '' && (
        <View style={[styles.caption, { top: insets.top + 20 }]}>
          <AppText variant="bodySmall" color="onImage" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {caption}
          </AppText>
        </View>
      )}
    </>
  );
}

/** `marker` is a summary until the whole marker has loaded. */
export function MarkerHero({ marker, visitedAt }) {
  const styles = useStyles(createStyles);
  const hasPhotos = marker.photoUrls?.length > 0;
  return (
    <>
      <ContourBackground category={marker.category} status={marker.status} seedText={marker.id} />
      {hasPhotos && <PhotoCarousel photoUrls={marker.photoUrls} photoCredits={marker.photoCredits} />}
      {Boolean(visitedAt) && (
        <CircularBadge
          phrases={['Visited', marker.region, 'Wayside']}
          size={102}
          color="onImage"
          rotationDegrees={-10}
          style={[styles.badge, hasPhotos && styles.badgeOnPhoto]}
        >
          <AppText variant="captionSmall" color="onImage" allowFontScaling={false}>
            {formatDate(visitedAt, 'MMM d')}
          </AppText>
          <AppText variant="title" color="onImage" allowFontScaling={false}>
            {formatDate(visitedAt, 'yyyy')}
          </AppText>
        </CircularBadge>
      )}
    </>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    statusBarShade: { pointerEvents: 'none' },
    caption: {
      position: 'absolute',
      alignSelf: 'center',
      maxWidth: '58%',
      paddingHorizontal: SPACING.md,
      paddingVertical: 3,
      borderRadius: RADII.full,
      backgroundColor: colors.imageOverlay,
      pointerEvents: 'none',
    },
    badge: { position: 'absolute', right: SPACING.screen, bottom: 64, zIndex: 1, pointerEvents: 'none' },
    badgeOnPhoto: { borderRadius: RADII.full, backgroundColor: colors.imageOverlay },
  });
