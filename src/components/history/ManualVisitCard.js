// On Marker detail: records a ManualVisit, and then shows its date and private note.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { formatDate } from '../../../domain/format.js';
import { isTerritoryMarker } from '../../../domain/marker.js';
import { useManualVisit } from '../../hooks/useHistory.js';
import { useHistoryActions } from '../../hooks/useHistoryActions.js';
import { SPACING } from '../../theme/layout.js';
import { AppText } from '../common/AppText.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { CircledIcon } from '../common/CircledIcon.js';
import { useShowToast } from '../feedback/Toast.js';

function CardHeading({ icon, color, title, subtitle }) {
  return (
    <View style={styles.heading}>
      <CircledIcon name={icon} color={color} />
      <View style={styles.headingText}>
        <AppText variant="title">{title}</AppText>
        <AppText variant="bodySmall" color="textMuted">
          {subtitle}
        </AppText>
      </View>
    </View>
  );
}

export function ManualVisitCard({ marker }) {
  const navigation = useNavigation();
  const manualVisit = useManualVisit(marker.id);
  const { addManualVisit, removeManualVisit } = useHistoryActions();
  const showToast = useShowToast();

  function openNoteEditor() {
    // The toast's Undo would remove the note with the visit.
    showToast(null);
    navigation.navigate('ManualVisitNote', { manualVisit });
  }

  if (isTerritoryMarker(marker)) return null;
  if (!manualVisit) {
    return (
      <Card>
        <CardHeading
          icon="footsteps-outline"
          title="Seen it up close?"
          subtitle="Log the stop and keep a private note."
        />
        <Button
          label="I found it"
          icon="checkmark"
          variant="outline"
          size="small"
          onPress={() => addManualVisit(marker)}
        />
      </Card>
    );
  }
  return (
    <Card>
      <CardHeading
        icon="footsteps"
        color="success"
        title="You found it"
        subtitle={`On foot, ${formatDate(manualVisit.visitedAt)}`}
      />
      {Boolean(manualVisit.note) && (
        <View style={styles.note}>
          <AppText variant="caption" color="textMuted">
            Private note
          </AppText>
          <AppText color="textSecondary" selectable>
            {manualVisit.note}
          </AppText>
        </View>
      )}
      <View style={styles.actions}>
        <Button
          label={manualVisit.note ? 'Edit note' : 'Add a note'}
          icon="create-outline"
          variant="outline"
          size="small"
          onPress={openNoteEditor}
          style={styles.noteButton}
        />
        <Button
          label="Remove"
          accessibilityLabel="Remove this find"
          variant="text"
          size="small"
          onPress={() => removeManualVisit(manualVisit)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  headingText: { flex: 1, gap: 2 },
  note: { gap: SPACING.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  noteButton: { flexGrow: 1 },
});
