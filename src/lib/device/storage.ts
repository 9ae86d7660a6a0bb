import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '~/lib/ports/keyValueStore';

export const keyValueStore: KeyValueStore = AsyncStorage;
