import {
  blockService,
  expect,
  getExternalApp,
  getScreen,
  test,
  waitForSavedReference,
} from './support/fixtures';

test('check 10: tapping an operator asks first, then opens the dialler with its number', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Call Centre' }).click();
  await page.getByRole('searchbox').fill('cipali');
  await getScreen(page, 'call-centre-screen').getByText('Lintas Marga Sedaya').click();

  await expect(page.getByRole('dialog')).toContainText('(0260) 7600600');
  await expect(getExternalApp(page)).toHaveCount(0);
  await page.getByRole('dialog').getByRole('button', { name: 'Call', exact: true }).click();
  await expect(getExternalApp(page)).toHaveText('tel:02607600600');
});

test('cancelling the confirmation dials nothing', async ({ page }) => {
  await page.goto('/call-centre');
  await page.getByRole('button', { name: 'Call Police, 110' }).click();
  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByRole('dialog').or(getExternalApp(page))).toHaveCount(0);
});

test('the road that the driver is on comes first, with no service', async ({ page, context, service }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: -6.3679, longitude: 107.3608 });
  await page.goto('/');
  await waitForSavedReference(page);
  await blockService(page, service);
  await page.goto('/call-centre');

  await expect(page.getByTestId('current-road')).toContainText('Jakarta–Cikampek, about KM 57');
  const callButtons = getScreen(page, 'call-centre-screen').getByRole('button', { name: /^Call / });
  await expect(callButtons.first()).toHaveAccessibleName('Call Jasa Marga, 14080');
});
