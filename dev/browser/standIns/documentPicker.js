// The browser's file picker. expo-file-system has no web build, so the file is read through the DOM.
import { getDocumentAsync } from 'expo-document-picker';

export function createDocumentPickerStandIn() {
  return {
    async pickTextFile() {
      const file = (await getDocumentAsync({ base64: false })).assets?.[0].file;
      return file ? { name: file.name, byteCount: file.size, text: await file.text() } : null;
    },
  };
}
