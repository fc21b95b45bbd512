/** The `test` function of every test. `page.goto('/')` opens the app against `service`. */
import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import type { Locator, Page } from '@playwright/test';
import { setPreviewSettings } from '../../dev/testing/exportedPreview';
import { startService } from './service';
import type { Service } from './service';

export { expect };

export const test = base.extend<object, { service: Service }>({
  service: [
    async ({}, provideFixture) => {
      const service = await startService();
      await provideFixture(service);
      await service.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({}, provideFixture) => provideFixture(process.env.E2E_PREVIEW_URL),
  async context({ context, service }, provideFixture) {
    const uncaughtErrors: string[] = [];
    context.on('weberror', (webError) => uncaughtErrors.push(String(webError.error().stack)));
    await setPreviewSettings(context, { serviceUrl: service.url });
    // A development server would reload the page whenever a source file is saved.
    await context.routeWebSocket(/\/(hot|message)$/, () => undefined);
    await provideFixture(context);
    expect(uncaughtErrors).toEqual([]);
  },
});

/** Inactive screens stay in the DOM, so locators are scoped to the visible screen with this `testID`. */
export function getScreen(page: Page, testId: string): Locator {
  return page.getByTestId(testId).filter({ visible: true });
}

/** The URL or text last handed to the dialler, a store, the maps app or the share sheet. */
export function getExternalApp(page: Page): Locator {
  return page.getByTestId('external-app');
}

/** Makes the service unreachable while the page can still reload. Returns the function that restores it. */
export async function blockService(page: Page, service: Service): Promise<() => Promise<void>> {
  const pattern = `${service.url}/**`;
  await page.route(pattern, (route) => route.abort('connectionrefused'));
  return () => page.unroute(pattern);
}

export async function waitForSavedReference(page: Page): Promise<void> {
  await page.waitForFunction(() => localStorage.getItem('lajur.cache.v1.meta') !== null);
}

export async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}
