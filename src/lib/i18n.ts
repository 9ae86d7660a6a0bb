// Hermes has no Intl.PluralRules, and French counts zero as singular.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import de from '../../assets/locales/de.json';
import en from '../../assets/locales/en.json';
import fr from '../../assets/locales/fr.json';
import it from '../../assets/locales/it.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  resources: {
    en: { translation: en },
    de: { translation: de },
    fr: { translation: fr },
    it: { translation: it },
  },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // Text goes to native views, never to HTML.
  interpolation: { escapeValue: false },
});
