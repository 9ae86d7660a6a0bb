import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '~/lib/ports/keyValueStore';

/** localStorage also holds the simulated store's purchase, and other sites' keys on localhost. */
const isOurs = (key: string) => key.startsWith('ski/');

export const keyValueStore: KeyValueStore = {
  ...AsyncStorage,
  getAllKeys: async () => (await AsyncStorage.getAllKeys()).filter(isOurs),
};
