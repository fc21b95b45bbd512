'use client';
/** Gives client components the language that the server chose. */
import type { Language } from '@lajur/core/formats';
import { createContext, use } from 'react';
import type { ReactNode } from 'react';
import type { Catalog } from '@/lib/i18n/defineMessages';

const LanguageContext = createContext<Language>('id');

export function LanguageProvider({
  language,
  children,
}: {
  language: Language;
  children: ReactNode;
}): ReactNode {
  return <LanguageContext value={language}>{children}</LanguageContext>;
}

export function useLanguage(): Language {
  return use(LanguageContext);
}

export function useMessages<Messages>(catalog: Catalog<Messages>): Messages {
  return catalog[useLanguage()];
}
