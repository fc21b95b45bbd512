/** Follows the device language: English for English, Indonesian for every other language. */
import type { Language } from '@lajur/core/formats';
import { useLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { useMemo } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import * as messages from './messages';
import { TranslatorContext } from './useTranslation';
import type { Translator } from './useTranslation';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Feature in keyof typeof messages]: (typeof messages)[Feature]['id'] } };
  }
}

function createTranslator(language: Language): Translator {
  const entries = Object.entries(messages).map(([feature, translations]) => [
    feature,
    translations[language],
  ]);
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: Object.fromEntries(entries) } },
    // Values come from content and users, so they are neither HTML-escaped nor interpolated again.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  return { t: instance.t, language };
}

export function LanguageProvider({ children }: PropsWithChildren): ReactElement {
  const language = useLocales()[0]?.languageCode === 'en' ? 'en' : 'id';
  const translator = useMemo(() => createTranslator(language), [language]);
  return <TranslatorContext value={translator}>{children}</TranslatorContext>;
}
