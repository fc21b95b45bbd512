/** The current request's language, for server components, actions and route handlers. */
import type { Language } from '@lajur/core/formats';
import type { Metadata } from 'next';
import { cookies, headers } from 'next/headers';
import type { Catalog } from './defineMessages';
import { LANGUAGE_COOKIE, resolveLanguage } from './language';

export async function getLanguage(): Promise<Language> {
  return resolveLanguage(
    (await cookies()).get(LANGUAGE_COOKIE)?.value,
    (await headers()).get('accept-language'),
  );
}

export async function getMessages<Messages>(catalog: Catalog<Messages>): Promise<Messages> {
  return catalog[await getLanguage()];
}

/** Returns a page's `generateMetadata`, which sets the document title to the catalog's `title`. */
export function createTitleMetadata(catalog: Catalog<{ title: string }>): () => Promise<Metadata> {
  return async () => ({ title: (await getMessages(catalog)).title });
}
