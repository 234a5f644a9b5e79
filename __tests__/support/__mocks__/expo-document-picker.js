// A file picker that returns the file a test has set, or is cancelled.
import { File } from 'expo-file-system';

let pickedFile = null;

export async function getDocumentAsync() {
  if (!pickedFile) return { canceled: true, assets: null };
  const copy = new File('file:///cache', pickedFile.name);
  copy.write(pickedFile.text);
  return { canceled: false, assets: [{ name: pickedFile.name, uri: copy.uri }] };
}

export const mockControls = {
  setPickedFile(file) {
    pickedFile = file;
  },
  reset() {
    pickedFile = null;
  },
};
