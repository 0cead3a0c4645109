import 'intl-pluralrules';
import { createInstance } from 'i18next';
import en from './en';

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React renders values as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});
