/** Reads the translator from context. react-i18next's hook would copy the i18next instance for every row. */
import type { Language } from '@lajur/core/formats';
import type { TFunction } from 'i18next';
import { createContext, use } from 'react';

export interface Translator {
  t: TFunction;
  language: Language;
}

export const TranslatorContext = createContext<Translator | null>(null);

export function useTranslation(): Translator {
  const translator = use(TranslatorContext);
  if (!translator) throw new Error('useTranslation requires a LanguageProvider ancestor');
  return translator;
}
