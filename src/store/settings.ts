import { create } from 'zustand';

import { deviceLocale } from '~/lib/device/locale';
import { keyValueStore } from '~/lib/device/storage';
import { i18n } from '~/lib/i18n';
import { defaultSettings } from '~/lib/settings';
import { SettingsFile } from '~/lib/settingsFile';
import type { Settings } from '~/model/settings';

import { showNotice } from './notice';

const file = new SettingsFile(keyValueStore, () => defaultSettings(deviceLocale()));

export const useSettingsStore = create<Settings>(() => file.settings);

const publish = () => useSettingsStore.setState(file.settings);

/** False when stored settings have been lost. */
export function loadSettings(): Promise<boolean> {
  return file.load().finally(publish);
}

export function changeSettings(change: Partial<Settings>): void {
  void file
    .save(change)
    .catch(() => showNotice({ tone: 'error', text: i18n.t('errors.settings') }))
    .then(publish);
  publish();
}
