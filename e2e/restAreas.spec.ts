import {
  expect,
  getExternalApp,
  getScreen,
  listSeriousViolations,
  test,
  waitForSavedReference,
} from './support/fixtures';

const TEN_KM_BEFORE_CIPALI_130 = { latitude: -6.5547, longitude: 107.8743 };
const JAPEK_KM_47 = { latitude: -6.3513, longitude: 107.271 };

function getRows(page) {
  return getScreen(page, 'rest-areas-screen').getByRole('button', { name: /^KM \d+/ });
}

/** Sorts by position on screen, because the list recycles its elements. */
function listPlates(page) {
  return getRows(page).evaluateAll((rows) =>
    rows
      .sort((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
      .map((row) => row.querySelector('[role=img]').ariaLabel),
  );
}

test.describe('with location allowed', () => {
  test.use({ permissions: ['geolocation'], geolocation: JAPEK_KM_47 });

  test('check 4: the rest area 10 km ahead is first, with its straight-line distance', async ({
    page,
    context,
  }) => {
    await context.setGeolocation(TEN_KM_BEFORE_CIPALI_130);
    await page.goto('/');
    await page.getByRole('button', { name: 'Rest Areas' }).click();
    await expect(getRows(page).first()).toHaveAccessibleName(/^KM 130 .* 9\.8 km$/);
    expect(await listSeriousViolations(page)).toEqual([]);
  });

  test('names the road and finds the next fuel on my side, offline', async ({ page, context }) => {
    await page.goto('/rest-areas');
    await waitForSavedReference(page);
    await context.setOffline(true);
    await expect(page.getByTestId('matched-position')).toContainText('Jakarta–Cikampek, about KM 47');
    await page.getByRole('radio', { name: 'towards Cikampek' }).click();
    await page.getByRole('checkbox', { name: 'Ahead on my side' }).click();
    await page.getByRole('checkbox', { name: 'Fuel' }).click();
    await expect.poll(async () => (await listPlates(page)).slice(0, 2)).toEqual(['KM 57 A', 'KM 72 A']);
  });

  test('the detail has a pin and hands the position to the maps app', async ({ page }) => {
    await page.goto('/rest-areas');
    await page.getByRole('button', { name: /^KM 57 A/ }).click();
    const detail = getScreen(page, 'rest-area-screen');
    await expect(detail.getByTestId('map-pin-restArea')).toBeInViewport();
    expect(await listSeriousViolations(page)).toEqual([]);
    await detail.getByRole('button', { name: 'Navigate' }).click();
    await expect(getExternalApp(page)).toContainText('-6.36844,107.3606');
  });

  test('no request carries the position', async ({ page }) => {
    const requestTexts = [];
    page.on('request', (request) =>
      requestTexts.push(request.url(), request.postData(), JSON.stringify(request.headers())),
    );
    await page.goto('/rest-areas');
    await expect(page.getByTestId('matched-position')).toBeVisible();
    expect(requestTexts.join()).not.toMatch(/6\.35|107\.27/);
  });
});

test('check 5: a denial leads to a road picker and a list in km order', async ({ page, context }) => {
  await context.grantPermissions([]);
  await page.goto('/rest-areas');
  await expect(page.getByRole('button', { name: 'Turn on location' })).toBeVisible();
  await page.getByRole('searchbox').fill('cipali');
  await page.getByRole('button', { name: /^Cipali/ }).click();
  await expect
    .poll(async () => (await listPlates(page)).slice(0, 6))
    .toEqual(['KM 86 A', 'KM 86 B', 'KM 101 B', 'KM 102 A', 'KM 130 A', 'KM 130 B']);
  expect(await listSeriousViolations(page)).toEqual([]);
});
