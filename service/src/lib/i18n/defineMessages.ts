/** Declares a section's text. The compiler requires the English text to match the Indonesian keys. */
import type { Language } from '@lajur/core/formats';

export type Catalog<Messages> = Record<Language, Messages>;

export function defineMessages<Messages>(catalog: {
  id: Messages;
  en: NoInfer<Messages>;
}): Catalog<Messages> {
  return catalog;
}
