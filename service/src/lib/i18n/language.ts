/** Chooses the back office's language. */
import type { Language } from '@lajur/core/formats';

export const LANGUAGE_COOKIE = 'lajur.language';

/** The saved choice takes precedence, then the browser's first language. Indonesian is the default. */
export function resolveLanguage(savedLanguage: string | undefined, acceptLanguage: string | null): Language {
  return /^en\b/i.test(savedLanguage ?? acceptLanguage ?? '') ? 'en' : 'id';
}
