import { buildLiveItem } from '../dev/testing/minimalContent';
import { publishTestChanges } from '../dev/testing/testDatabase';
import { expect, getScreen, test } from './support/fixtures';

/** Eastbound is direction A on all of them, and their km markers rise from Jakarta to Surabaya. */
const TRANS_JAWA_ROAD_IDS =
  'japek cipali palikanci kanci pejagan pemalang batang semarang semsol solo ngawi jomo sumo'.split(' ');

// The list is virtualised, so the window must be tall enough to mount the whole sheet.
test.use({ viewport: { width: 390, height: 8000 } });

async function openSheetOffline(page, entryGateId, exitGateId) {
  const feedResponses = ['**/live', '**/forecasts?roadId=japek'].map((pattern) =>
    page.waitForResponse(pattern),
  );
  await page.goto(`/trip?entry=${entryGateId}&exit=${exitGateId}`);
  for (const response of await Promise.all(feedResponses)) await response.finished();
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Along the route' }).click();
  const sheet = getScreen(page, 'along-route-screen');
  await expect(sheet.getByText(/^Offline/)).toBeVisible();
  return sheet;
}

for (const { direction, entryGateId, exitGateId, kmSign } of [
  { direction: 'A', entryGateId: 'japek.jakarta-ic', exitGateId: 'sumo.waru', kmSign: 1 },
  { direction: 'B', entryGateId: 'sumo.waru', exitGateId: 'japek.jakarta-ic', kmSign: -1 },
]) {
  test(`${entryGateId} → ${exitGateId} lists only the ${direction}-side rest areas of Trans Jawa, in order`, async ({
    page,
    request,
    service,
  }) => {
    const restAreas = await (await request.get(`${service.url}/rest-areas`)).json();
    const expectedPlates = restAreas
      .filter((restArea) => TRANS_JAWA_ROAD_IDS.includes(restArea.roadId) && restArea.direction === direction)
      .sort((left, right) => kmSign * (left.kmMarker - right.kmMarker))
      .map((restArea) => `KM${Math.floor(restArea.kmMarker)} ${direction}`);
    expect(expectedPlates.length).toBeGreaterThan(20);

    const sheet = await openSheetOffline(page, entryGateId, exitGateId);
    const plates = sheet.getByRole('button', { name: /from the entry/ }).getByRole('img', { name: /^KM/ });
    await expect(plates).toHaveText(expectedPlates);
  });
}

test('the weather that the fare result loaded is on the sheet offline', async ({ page }) => {
  const sheet = await openSheetOffline(page, 'japek.jakarta-ic', 'japek.cikampek');
  await expect(sheet.getByTestId('leg-japek').getByText(/^\d+°$/)).toBeVisible();
});

test.describe('from Jakarta IC to Bekasi Barat, at KM 13', () => {
  const liveItems = [
    { id: 'sheet-overlap', text: 'Overlaps the exit', kmFrom: 12, kmTo: 20, direction: 'A' },
    { id: 'sheet-beyond', text: 'Beyond the exit', kmFrom: 15, kmTo: 20, direction: 'A' },
    { id: 'sheet-opposite', text: 'On the other carriageway', kmFrom: 9, kmTo: 5, direction: 'B' },
  ].map((fields) => buildLiveItem({ roadId: 'japek', ...fields }));

  test.beforeEach(({ service }) => publishTestChanges(service.pool, { liveItems: { upserts: liveItems } }));
  test.afterEach(({ service }) =>
    publishTestChanges(service.pool, { liveItems: { deletes: liveItems.map((item) => item.id) } }),
  );

  test('only the incident that overlaps the carriageway driven is listed', async ({ page }) => {
    const sheet = await openSheetOffline(page, 'japek.jakarta-ic', 'japek.bekasi-b');
    await expect(sheet).toContainText('Overlaps the exit');
    await expect(sheet).not.toContainText(/Beyond the exit|On the other carriageway/);
  });
});
