import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

/** The app's own `strings.ts` fills it, since most strings live with their features. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'pt',
  fallbackLng: false,
  resources: {},
  initAsync: false,
  // React Native draws strings as text, never as markup.
  interpolation: { escapeValue: false },
});
