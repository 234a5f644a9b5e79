// Maps a native write failure to an AppError. Neither platform gives a code for a full disk.
import { Paths } from 'expo-file-system';

import { AppError } from '../../domain/errors.js';

const STORAGE_FULL_PATTERN = /ENOSPC|SQLITE_FULL|no space left|disk is full/i;
const LOW_DISK_SPACE_BYTES = 20_000_000;

export function toWriteError(error, target) {
  // iOS localizes its messages, so the free space decides there.
  const isFull = STORAGE_FULL_PATTERN.test(error.message) || Paths.availableDiskSpace < LOW_DISK_SPACE_BYTES;
  return new AppError(isFull ? 'storage-full' : 'internal', `Cannot write ${target}: ${error.message}`, {
    cause: error,
  });
}
