// A past trip in a list: its route, date, title, distance and marker count.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { formatDate } from '../../../domain/format.js';
import { formatSessionTitle, formatSessionTotals } from '../../../domain/travel/sessionText.js';
import { useSetting } from '../../hooks/useSettings.js';
import { SPACING } from '../../theme/layout.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';
import { Touchable } from '../common/Touchable.js';
import { RouteThumbnail } from './RouteThumbnail.js';

export function TripRow({ summary }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const units = useSetting('units');
  return (
    <Touchable
      onPress={() => navigation.navigate('TripDetail', { sessionId: summary.id })}
      style={styles.row}
    >
      <RouteThumbnail sessionId={summary.id} />
      <View style={styles.text}>
        <AppText variant="captionSmall" color="textMuted">
          {formatDate(summary.startedAt, 'EEE, MMM d, yyyy')}
        </AppText>
        <AppText variant="title" numberOfLines={2}>
          {formatSessionTitle(summary)}
        </AppText>
        <AppText variant="bodySmall" color="textSecondary">
          {formatSessionTotals(summary, units)}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={16} color="textMuted" />
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 14,
      paddingVertical: SPACING.md,
      borderBottomWidth: 1,
      borderBottomColor: colors.divider,
    },
    text: { flex: 1, gap: 3 },
  });
