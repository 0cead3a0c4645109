import 'intl-pluralrules';
import { createInstance } from 'i18next';
import en from './en';
import questOverlay from './en/questOverlay.json';

export const STANDARD_LANGUAGE = 'en';
/** A private-use variant of English. Keys that the overlay lacks fall back to the standard text. */
export const QUEST_LANGUAGE = 'en-x-quest';

export const i18n = createInstance();

i18n.init({
  lng: STANDARD_LANGUAGE,
  fallbackLng: STANDARD_LANGUAGE,
  resources: { [STANDARD_LANGUAGE]: { translation: en }, [QUEST_LANGUAGE]: { translation: questOverlay } },
  initAsync: false,
  // React renders values as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});
