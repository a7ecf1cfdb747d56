// i18next selects plural forms with Intl.PluralRules, which Hermes lacks.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { useSyncExternalStore } from 'react';
import { initReactI18next } from 'react-i18next';

import { resources } from './resources';

/** Each language's name in that language. */
export const LANGUAGE_ENDONYMS = { en: 'English', ko: '한국어' };
export const LANGUAGES = Object.keys(LANGUAGE_ENDONYMS);

/** Returns the first device language that the app supports, or English. */
export function getDeviceLanguage() {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return languageCodes.find((code) => LANGUAGES.includes(code)) ?? 'en';
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources,
  lng: getDeviceLanguage(),
  fallbackLng: 'en',
  defaultNS: 'common',
  // React renders interpolated values as text.
  interpolation: { escapeValue: false },
});

function subscribeToLanguage(listener) {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

/** Returns the interface language. It mounts far faster than `useTranslation`, which copies `i18n`. */
export function useLanguage() {
  return useSyncExternalStore(subscribeToLanguage, () => i18n.language);
}
