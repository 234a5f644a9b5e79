// Key-value storage for small state. Android allows 6 MB in total and 2 MB per value.
import AsyncStorage from '@react-native-async-storage/async-storage';

import { toWriteError } from './storageErrors.js';

export function createStorage() {
  return {
    getItem: (key) => AsyncStorage.getItem(key),
    getAllKeys: () => AsyncStorage.getAllKeys(),
    removeItem: (key) => AsyncStorage.removeItem(key),
    async setItem(key, text) {
      try {
        await AsyncStorage.setItem(key, text);
      } catch (error) {
        throw toWriteError(error, key);
      }
    },
  };
}
