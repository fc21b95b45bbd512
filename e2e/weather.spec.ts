import type { Page } from '@playwright/test';
import { expect, getScreen, test } from './support/fixtures';

const getWeather = (page: Page) => getScreen(page, 'weather-screen');

async function listStepHours(page: Page) {
  const steps = getWeather(page).getByRole('listitem');
  await expect(steps).toHaveCount(8);
  return (await steps.allTextContents()).map((text) => Number.parseInt(text));
}

async function starRoad(page: Page, roadName: string) {
  await page.getByRole('button', { name: `Star ${roadName}` }).click();
  await expect(page.getByRole('button', { name: `Remove the star from ${roadName}` })).toBeVisible();
}

test('check 11: a picked road shows eight steps that cover 24 hours', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Weather' }).click();
  await getWeather(page).getByRole('searchbox').fill('cipali');
  await getWeather(page).getByRole('button', { name: 'Cipali' }).click();

  const [firstHour = NaN, ...laterHours] = await listStepHours(page);
  expect(laterHours.map((hour) => (hour - firstHour + 24) % 24)).toEqual([3, 6, 9, 12, 15, 18, 21]);
});

test('check 11: a star persists after a restart', async ({ page }) => {
  await page.goto('/weather?road=cipali');
  await starRoad(page, 'Cipali');
  await page.goto('/weather');
  await expect(page.getByRole('button', { name: 'Remove the star from Cipali' })).toBeVisible();
});

test('starred roads come first in the picker', async ({ page }) => {
  await page.goto('/weather?road=merak');
  await starRoad(page, 'Tangerang–Merak');
  await page.getByRole('button', { name: /^Change road/ }).click();
  const roadRows = page.getByRole('dialog').getByRole('button', { name: /Jawa/ });
  await expect(roadRows.first()).toContainText('Tangerang–Merak');
});

test('a segment chip changes the reading', async ({ page }) => {
  await page.goto('/weather?road=japek');
  await getWeather(page).getByRole('radio', { name: 'KM 50–74' }).click();
  await expect(page.getByTestId('current-reading')).toContainText('Now · KM 50–74');
});

test.describe('on a phone in another time zone', () => {
  test.use({ timezoneId: 'Asia/Jayapura' });

  test('steps are in the road’s time zone', async ({ page }) => {
    await page.goto('/weather?road=bali-mandara');
    // The samples start at multiples of three hours UTC, and WITA is UTC+8.
    expect(new Set(await listStepHours(page))).toEqual(new Set([2, 5, 8, 11, 14, 17, 20, 23]));
  });
});
