/** The back office's URL prefix. `next/link` and `redirect` add it; `<a>` and `<img>` do not. */
export const BASE_PATH = '/admin';
