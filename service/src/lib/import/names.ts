/** Compares names as staff write them: in any case, with any spacing and punctuation. */
import { distance } from 'fastest-levenshtein';

const GENERIC_PREFIXES = /^(?:(?:gerbang tol|pintu tol|gt|jalan tol|ruas|tol|pt) )+/;
const COMPANY_SUFFIX = /(?: persero)?(?: tbk)?$/;
const MAX_COMPARED_LENGTH = 200;
/** An id has at most 100 characters, and a slug may get a numeric suffix. */
const MAX_SLUG_LENGTH = 80;

export interface NamedRecord {
  id: string;
  name: string;
  aliases?: string[];
}

export function splitWords(text: string): string[] {
  const unaccented = text.normalize('NFKD').replace(/\p{M}/gu, '');
  return unaccented.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** `GT Pasir Koja` and `PASIRKOJA` give one key. `SS Dawuan` and `JC Dawuan` do not. */
export function normalizeName(name: string): string {
  return splitWords(name)
    .join(' ')
    .replace(GENERIC_PREFIXES, '')
    .replace(COMPANY_SUFFIX, '')
    .replaceAll(' ', '');
}

export function toSlug(text: string): string {
  return splitWords(text)
    .filter((word) => /^[a-z0-9]+$/.test(word))
    .join('-')
    .slice(0, MAX_SLUG_LENGTH);
}

export function listNames(record: NamedRecord): string[] {
  return [record.name, ...(record.aliases ?? [])];
}

/** From 0 to 1: the better of spelling similarity (typos) and shared words (reordered or longer names). */
function getSimilarity(left: string, right: string): number {
  const [leftKey, rightKey] = [normalizeName(left), normalizeName(right)];
  const spelling = 1 - distance(leftKey, rightKey) / Math.max(leftKey.length, rightKey.length, 1);
  const [leftWords, rightWords] = [new Set(splitWords(left)), new Set(splitWords(right))];
  const sharedCount = [...leftWords].filter((word) => rightWords.has(word)).length;
  return Math.max(spelling, sharedCount / Math.sqrt(leftWords.size * rightWords.size || 1));
}

/** Returns the `candidates` with a name or alias at least `minSimilarity` like `name`, most similar first. */
export function findSimilar<Candidate extends NamedRecord>(
  name: string,
  candidates: readonly Candidate[],
  minSimilarity: number,
): Candidate[] {
  const comparedName = name.slice(0, MAX_COMPARED_LENGTH);
  return candidates
    .map((candidate) => ({
      candidate,
      similarity: Math.max(...listNames(candidate).map((other) => getSimilarity(comparedName, other))),
    }))
    .filter(({ similarity }) => similarity >= minSimilarity)
    .sort((left, right) => right.similarity - left.similarity)
    .map(({ candidate }) => candidate);
}
