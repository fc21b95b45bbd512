/** The text of every import problem, in both languages. `{name}` stands for one of the problem's values. */
import type { Language } from '@lajur/core/formats';
import { CELL_PROBLEM_MESSAGES } from './cells/messages';
import { JSON_PROBLEM_MESSAGES } from './json/messages';
import { TABLE_PROBLEM_MESSAGES } from './tables/messages';
import { TARIFF_PROBLEM_MESSAGES } from './tariffs/messages';
import type { Problem, SourceLocation } from './types';

export const PROBLEM_MESSAGES = {
  ...CELL_PROBLEM_MESSAGES,
  ...JSON_PROBLEM_MESSAGES,
  ...TABLE_PROBLEM_MESSAGES,
  ...TARIFF_PROBLEM_MESSAGES,
} satisfies Record<string, Record<Language, string>>;

export type ProblemCode = keyof typeof PROBLEM_MESSAGES;

const LOCATION_WORDS = {
  en: { line: 'line', item: 'item' },
  id: { line: 'baris', item: 'butir' },
};

export function formatProblem(
  { code, values }: Pick<Problem, 'code' | 'values'>,
  language: Language,
): string {
  return PROBLEM_MESSAGES[code][language].replace(/\{(\w+)\}/g, (_, name: string) => String(values[name]));
}

export function formatLocation(
  { file, sheet, line, itemNumber }: SourceLocation,
  language: Language,
): string {
  const words = LOCATION_WORDS[language];
  return [file, sheet, line && `${words.line} ${line}`, itemNumber && `${words.item} ${itemNumber}`]
    .filter(Boolean)
    .join(', ');
}
