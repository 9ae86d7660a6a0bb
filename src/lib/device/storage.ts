import AsyncStorage from '@react-native-async-storage/async-storage';
import { requireOptionalNativeModule } from 'expo';

import type { KeyValueStore } from '~/lib/ports/keyValueStore';
import { attempt } from './attempt';

/** The Android module in modules/old-store. */
interface OldStore {
  /** Rejects, and removes nothing, until AsyncStorage has moved the data. */
  removeCopies(): Promise<void>;
}

/** Android's store removes all keys in one statement, and up to Android 11 that takes 999. */
const KEYS_AT_ONCE = 500;

let oldStore = requireOptionalNativeModule<OldStore>('OldStore');

export const keyValueStore: KeyValueStore = {
  ...AsyncStorage,
  removeItem: key => keyValueStore.multiRemove([key]),
  async multiRemove(keys) {
    for (let from = 0; from < keys.length; from += KEYS_AT_ONCE) {
      await AsyncStorage.multiRemove(keys.slice(from, from + KEYS_AT_ONCE));
    }
    // What has been deleted must not live on in a copy.
    if (oldStore && (await attempt(() => oldStore?.removeCopies()))) oldStore = null;
  },
};
