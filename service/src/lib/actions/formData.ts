/** Reads text from a submitted form. */

/** Undoes the CRLF of form encoding, and drops files and NUL characters, which PostgreSQL rejects. */
export function readTextValues(formData: FormData, name: string): string[] {
  return formData
    .getAll(name)
    .filter((value) => typeof value === 'string')
    .map((value) => value.replaceAll('\r\n', '\n').replaceAll('\0', ''));
}

/** Returns an empty string if the form has no text field `name`. */
export function readText(formData: FormData, name: string): string {
  return readTextValues(formData, name)[0] ?? '';
}
