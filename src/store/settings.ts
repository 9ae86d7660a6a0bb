import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { deviceLocale } from '~/lib/device/locale';
import { keyValueStore } from '~/lib/device/storage';
import { i18n } from '~/lib/i18n';
import { readSettings } from '~/lib/settings';
import type { Settings } from '~/model/settings';

import { showNotice } from './notice';

const storage = createJSONStorage<Settings>(() => ({
  getItem: key => keyValueStore.getItem(key),
  removeItem: key => keyValueStore.removeItem(key),
  setItem: (key, value) =>
    keyValueStore
      .setItem(key, value)
      .catch(() => showNotice({ tone: 'error', text: i18n.t('errors.settings') })),
}));

export const useSettingsStore = create<Settings>()(
  persist(() => readSettings({}, deviceLocale()), {
    name: 'ski/settings',
    version: 1,
    storage,
    skipHydration: true,
    merge: stored => readSettings(stored, deviceLocale()),
  }),
);

export function changeSettings(change: Partial<Settings>): void {
  useSettingsStore.setState(change);
}
