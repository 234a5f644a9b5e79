// Explains how a plan made from stops differs from the road.
import { AppText } from '../common/AppText.js';

export function StraightLineNotice() {
  return (
    <AppText variant="bodySmall" color="textSecondary">
      Legs are straight lines between stops, not roads. For the exact road, import a GPX route.
    </AppText>
  );
}
