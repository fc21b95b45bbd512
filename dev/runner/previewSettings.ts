/** What the browser preview talks to. It is served as `/settings.js`, so one bundle fits any service. */
import type { Content } from '@lajur/core/schemas';

export type PreviewSettings = { serviceUrl: string } | { fakeContent: Content };

export function toSettingsScript(settings: PreviewSettings): string {
  return `globalThis.previewSettings = ${JSON.stringify(settings)};`;
}
