/** Sample live items, news and forecasts, timed from `nowMs`. */
import type { Content, ReferenceData } from '@lajur/core/schemas';

export type Samples = Omit<Content, keyof ReferenceData>;

export function createSamples(_reference: ReferenceData, _nowMs: number): Samples {
  return { liveItems: [], news: [], forecasts: [] };
}
