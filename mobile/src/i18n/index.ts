import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Language } from '@sulear/core/money';
import * as features from './strings';

type Features = typeof features;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Feature in keyof Features]: Features[Feature]['en'] } };
  }
}

function stringsIn(language: Language): { translation: object } {
  const entries = Object.entries(features).map(([name, strings]) => [name, strings[language]]);
  return { translation: Object.fromEntries(entries) };
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'pt',
  fallbackLng: false,
  resources: { en: stringsIn('en'), pt: stringsIn('pt') },
  initAsync: false,
  // React Native draws strings as text, never as markup.
  interpolation: { escapeValue: false },
});
