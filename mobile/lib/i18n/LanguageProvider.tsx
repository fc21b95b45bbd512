/** Follows the device language: English for English, Indonesian for every other language. */
import type { Language } from '@lajur/core/formats';
import { useLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import type { i18n } from 'i18next';
import { useMemo } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import * as messages from './messages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Feature in keyof typeof messages]: (typeof messages)[Feature]['id'] } };
  }
}

function createTranslator(language: Language): i18n {
  const entries = Object.entries(messages).map(([feature, translations]) => [
    feature,
    translations[language],
  ]);
  const translator = createInstance();
  void translator.init({
    lng: language,
    resources: { [language]: { translation: Object.fromEntries(entries) } },
    // Values come from content and users, so they are neither HTML-escaped nor interpolated again.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  return translator;
}

export function LanguageProvider({ children }: PropsWithChildren): ReactElement {
  const language = useLocales()[0]?.languageCode === 'en' ? 'en' : 'id';
  const translator = useMemo(() => createTranslator(language), [language]);
  return <I18nextProvider i18n={translator}>{children}</I18nextProvider>;
}

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
