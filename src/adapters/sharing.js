// The system share sheet.
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

export function createSharing() {
  return {
    shareText: ({ title, message }) =>
      Share.share({ title, message }, { subject: title, dialogTitle: title }),
    /** `typeIdentifier` is the iOS uniform type identifier, such as `public.json`. */
    shareFile: ({ uri, title, mimeType, typeIdentifier }) =>
      Sharing.shareAsync(uri, { dialogTitle: title, mimeType, UTI: typeIdentifier }),
  };
}
