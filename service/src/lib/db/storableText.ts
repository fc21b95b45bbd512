/** PostgreSQL text cannot hold NUL or an unpaired surrogate, although JSON and JavaScript strings can. */

/** Replaces each such character with U+FFFD, which keeps the code point count. */
export function toStorableText(text: string): string {
  return text.replaceAll('\0', '\uFFFD').replace(/\p{Surrogate}/gu, '\uFFFD');
}
