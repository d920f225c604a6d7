import { expect, openPreview, test } from './fixtures';
import { emulatePhone, LARGE_PHONE } from './phones';

test.beforeEach(({ page }) => emulatePhone(page, LARGE_PHONE));

test('a free user gets the purchase sheet, keeps Planner, and reaches Compare by buying', async ({
  page,
}) => {
  const getButton = (name: string | RegExp) =>
    page.getByRole('button', { name, exact: true });
  const sheetTitle = page.getByRole('heading', { name: 'Milecast Pro' });
  await openPreview(page, 'purchase-offer');
  await getButton('Not now').click();
  await expect(sheetTitle).toBeHidden();

  await getButton('Swap origin and destination').click();
  await getButton('Compare').click();
  await expect(sheetTitle).toBeVisible();

  await getButton(/^Get Pro/).click();
  await expect(page.getByRole('radio', { name: /^via I-70/ })).toBeVisible();
});

test('a purchase is kept after a reload', async ({ page }) => {
  const getButton = (name: string | RegExp) =>
    page.getByRole('button', { name, exact: true });
  await openPreview(page);
  await page.getByRole('radio', { name: 'Truck' }).click();
  await getButton('Continue').click();
  await getButton('Continue').click();
  await getButton('Not now').click();
  await getButton('Settings').click();
  await getButton(/^Get Milecast Pro/).click();
  await getButton(/^Get Pro/).click();
  await expect(page.getByText('Milecast Pro is active')).toBeVisible();

  await openPreview(page);
  await getButton('Settings').click();

  await expect(page.getByText('Milecast Pro is active')).toBeVisible();
});

test('tapping the chart selects that departure', async ({ page }) => {
  await openPreview(page, 'best-departure-result');
  await page
    .getByRole('img', { name: /^Chart of the score/ })
    .click({ position: { x: 3, y: 50 } });
  await expect(
    page.getByRole('button', { name: /^Leave Today 8:\d\d AM$/ }),
  ).toBeVisible();
});

test('a day of a plan starts as a trip', async ({ page }) => {
  await openPreview(page, 'trip-days-result');
  await page.getByRole('button', { name: /^Day 2/ }).click();
  await page.getByRole('button', { name: 'Start trip' }).click();
  await expect(page.getByRole('button', { name: 'End trip' })).toBeVisible();
});
