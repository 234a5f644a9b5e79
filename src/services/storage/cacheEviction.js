// Gives the user's data priority over caches: a write that finds the disk full empties the cache and retries.

export function addCacheEviction({ storage, files, cacheFiles }) {
  function retryAfterEviction(write) {
    return async (...parameters) => {
      try {
        return await write(...parameters);
      } catch (error) {
        if (error.code !== 'storage-full') throw error;
        await cacheFiles.removeDirectory('');
        return write(...parameters);
      }
    };
  }

  return {
    storage: { ...storage, setItem: retryAfterEviction(storage.setItem) },
    files: {
      ...files,
      writeText: retryAfterEviction(files.writeText),
      importFile: retryAfterEviction(files.importFile),
    },
  };
}
