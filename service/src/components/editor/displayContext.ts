/** The name lookups, language and time that formatting a record needs. */
import type { Language } from '@lajur/core/formats';
import { buildTollNetwork } from '@lajur/core/network';
import type { TollNetwork } from '@lajur/core/network';
import { cache } from 'react';
import { getLanguage } from '@/lib/i18n/server';
import { getContent } from '@/lib/runtime';

export interface DisplayContext {
  /** Only for looking up names: it has no tariffs. */
  network: TollNetwork;
  language: Language;
  nowMs: number;
}

export const getDisplayContext = cache(async (): Promise<DisplayContext> => ({
  network: buildTollNetwork({ ...(await getContent()), tariffRows: [] }),
  language: await getLanguage(),
  nowMs: Date.now(),
}));
