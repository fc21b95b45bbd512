import { HOUR_MS } from '@lajur/core/formats';
import type { Page } from '@playwright/test';
import { buildTimedLiveItem } from '../dev/testing/feedRecords';
import { publishTestChanges } from '../dev/testing/testDatabase';
import { blockService, expect, getScreen, test } from './support/fixtures';

const ITEM_IDS = ['live-spec-closure', 'live-spec-works', 'live-spec-expired'] as const;
const [CLOSURE_ID, WORKS_ID, EXPIRED_ID] = ITEM_IDS;

test.beforeAll(async ({ service }) => {
  const nowMs = Date.now();
  const stretch = { roadId: 'merak', kmFrom: 50, kmTo: 52 };
  const upserts = [
    buildTimedLiveItem(CLOSURE_ID, { ...stretch, severity: 'closure', postedMs: nowMs - HOUR_MS }),
    buildTimedLiveItem(WORKS_ID, { ...stretch, postedMs: nowMs - 2000, expiryMs: nowMs + HOUR_MS }),
    buildTimedLiveItem(EXPIRED_ID, { ...stretch, postedMs: nowMs - 1000, expiryMs: nowMs - 1 }),
  ];
  await publishTestChanges(service.pool, { liveItems: { upserts } });
  // The service still sends an item that has just expired, so it is the app that hides it.
  await expect.poll(async () => (await fetch(`${service.url}/live`)).text()).toContain(EXPIRED_ID);
});

test.afterAll(({ service }) => publishTestChanges(service.pool, { liveItems: { deletes: [...ITEM_IDS] } }));

const getItemCards = (page: Page) => getScreen(page, 'live-screen').getByTestId('live-item');

async function filterByRoad(page: Page, roadName: string) {
  await page.getByRole('button', { name: /^Filter by road/ }).click();
  await page.getByRole('searchbox').fill(roadName);
  await page.getByRole('dialog').getByText(roadName, { exact: true }).click();
}

test('check 9: an expired live item is not shown', async ({ page }) => {
  await page.goto('/');
  await getScreen(page, 'home-screen').getByRole('button', { name: 'Live', exact: true }).click();
  await expect(getItemCards(page).getByText(WORKS_ID)).toBeVisible();
  await expect(page.getByText(EXPIRED_ID)).toHaveCount(0);
});

test('a road’s feed lists its closure before a newer item', async ({ page }) => {
  await page.goto('/live');
  await filterByRoad(page, 'Tangerang–Merak');
  await expect(getItemCards(page)).toHaveText([new RegExp(CLOSURE_ID), new RegExp(WORKS_ID)]);
});

test('a road without items says "no reports" and leads back to every road', async ({ page }) => {
  await page.goto('/live?road=becakayu');
  await expect(getScreen(page, 'live-screen')).toContainText(/No reports as of \d\d:\d\d/);
  await page.getByRole('button', { name: 'Show all roads' }).click();
  await expect(getItemCards(page).getByText(WORKS_ID)).toBeVisible();
});

test('Home’s banner leads to its item although the feed was filtered', async ({ page }) => {
  await page.goto('/');
  await page.getByTestId('live-banner').click();
  await filterByRoad(page, 'Becakayu');
  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByTestId('live-banner').getByText(WORKS_ID).click();
  await expect(getItemCards(page).getByText(WORKS_ID)).toBeVisible();
});

test('an item leaves the screen when it expires, with the service unreachable', async ({ page, service }) => {
  await page.clock.install();
  await page.goto('/live?road=merak');
  await expect(getItemCards(page)).toHaveCount(2);
  await blockService(page, service);
  await page.clock.fastForward(HOUR_MS);
  await expect(getItemCards(page)).toHaveText([new RegExp(CLOSURE_ID)]);
});

test('an item opens on the map', async ({ page }) => {
  await page.goto('/live?road=merak');
  await getItemCards(page).getByText(CLOSURE_ID).click();
  await expect(getScreen(page, 'incident-map-screen')).toContainText(CLOSURE_ID);
});
