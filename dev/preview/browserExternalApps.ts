/** Stands in for the dialler, the stores, the maps app and the share sheet by showing what they would receive. */
import type { ExternalApps } from '@/lib/runtime/adapters';

const BANNER_DURATION_MS = 8000;
const BANNER_STYLE =
  'position:fixed;inset:8px 8px auto;z-index:99999;padding:12px;border-radius:8px;pointer-events:none;' +
  'background:#111;color:#fff;border:1px dashed #fff;font:13px monospace;white-space:pre-wrap;overflow-wrap:anywhere';

function showBanner(text: string): void {
  document.querySelector('[data-testid=external-app]')?.remove();
  const banner = document.createElement('output');
  banner.dataset.testid = 'external-app';
  banner.style.cssText = BANNER_STYLE;
  banner.textContent = text;
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

export const browserExternalApps: ExternalApps = {
  openUrl: async (url) => showBanner(url),
  shareText: async (text) => showBanner(text),
};
