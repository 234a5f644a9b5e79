// A MediaStore that writes to local files. The real `createSubmission` refuses its URLs, as it does any
// foreign URL, so a submission with photos ends as Failed unless the function is faked too.
export function createFakeMediaStore({ files }) {
  const pathsByUrl = new Map();

  async function upload({ id, path }) {
    const storedPath = `fake-media/${id}.jpg`;
    await files.importFile(storedPath, files.getUri(path));
    const url = files.getUri(storedPath);
    pathsByUrl.set(url, storedPath);
    return url;
  }

  async function remove(url) {
    if (pathsByUrl.has(url)) await files.removeFile(pathsByUrl.get(url));
    pathsByUrl.delete(url);
  }

  return { upload, remove };
}
