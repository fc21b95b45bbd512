/**
 * Content URLs must be https, but the preview has no internet. Samples therefore use a reserved host that never
 * resolves, and the preview's stand-ins map it to dev/preview/public/samples.
 */
export const SAMPLE_ORIGIN = 'https://samples.lajur.invalid';

/** Returns any other `url` unchanged. */
export function toPreviewUrl(url: string): string {
  return url.startsWith(`${SAMPLE_ORIGIN}/`) ? url.replace(SAMPLE_ORIGIN, '/samples') : url;
}
