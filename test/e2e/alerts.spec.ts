import { expect, openPreview, test } from './fixtures';

test('a warning across the route shows a banner and danger bubbles, and opens on the map', async ({
  page,
}) => {
  await openPreview(page, 'alerts-banner');
  await expect(
    page.getByLabel(/^Mile 1[4-8]\d · .* · Danger$/).first(),
  ).toBeVisible();

  await page
    .getByRole('button', { name: 'High Wind Warning until 6 PM' })
    .click();
  await page.getByRole('button', { name: 'Show on map' }).first().click();

  await expect(
    page.getByText('High Wind Warning for the Laramie Valley and Elk Mountain'),
  ).toBeVisible();
});
