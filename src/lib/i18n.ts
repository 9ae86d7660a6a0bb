// Hermes has no Intl.PluralRules, and French counts zero as singular.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import de from '../../assets/locales/de.json';
import deFiles from '../../assets/locales/files/de.json';
import en from '../../assets/locales/en.json';
import enFiles from '../../assets/locales/files/en.json';
import fr from '../../assets/locales/fr.json';
import frFiles from '../../assets/locales/files/fr.json';
import it from '../../assets/locales/it.json';
import itFiles from '../../assets/locales/files/it.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en & { files: typeof enFiles } };
  }
}

export const i18n = createInstance();

void i18n.init({
  resources: {
    en: { translation: { ...en, files: enFiles } },
    de: { translation: { ...de, files: deFiles } },
    fr: { translation: { ...fr, files: frFiles } },
    it: { translation: { ...it, files: itFiles } },
  },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // Text goes to native views, never to HTML.
  interpolation: { escapeValue: false },
});
