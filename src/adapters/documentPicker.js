// The system's file picker.
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export function createDocumentPicker() {
  return {
    /** Resolves to `{ name, byteCount, text }`, or null when cancelled. A file over `maxBytes` is not read. */
    async pickTextFile({ maxBytes }) {
      // Neither system has a reliable MIME type for GPX, so every file is offered.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      if (!assets) return null;
      const file = new File(assets[0].uri);
      try {
        return {
          name: assets[0].name,
          byteCount: file.size,
          text: file.size > maxBytes ? null : await file.text(),
        };
      } finally {
        file.delete();
      }
    },
  };
}
