import { expect, openPreview, test } from './fixtures';
import { listScenarios } from './listScenarios';

test('scenario names are unique', () => {
  const names = listScenarios().map(({ name }) => name);

  expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual(
    [],
  );
});

test('a phone-sized page is labelled "Sample data"', async ({ page }) => {
  await openPreview(page);

  await expect(page.getByText('Sample data', { exact: true })).toBeVisible();
});

test('the panel on a wide page controls the fakes in the phone frame', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 960 });
  await page.goto('/');

  await page.getByRole('checkbox', { name: 'Offline' }).check();

  const isOnline = await page.evaluate(
    () => window.frames[0].preview.services.network.isOnline,
  );
  expect(isOnline).toBe(false);
});
