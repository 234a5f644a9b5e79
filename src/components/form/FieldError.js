// The error below a field. Screen readers announce it when it appears.
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { AppText } from '../common/AppText.js';

export function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText variant="bodySmall" color="error" role="alert">
      {message}
    </AppText>
  );
}
