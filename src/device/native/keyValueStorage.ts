import AsyncStorage from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../keyValueStorage';

/** The library's default store, which iOS leaves out of backups. */
export const keyValueStorage: KeyValueStorage = {
  get: key => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: key => AsyncStorage.removeItem(key),
  keys: () => AsyncStorage.getAllKeys(),
};
