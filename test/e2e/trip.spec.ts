import { expect, openPreview, test } from './fixtures';

test('a hazard that comes within 15 minutes gives one notification and one watch haptic', async ({
  page,
}) => {
  await openPreview(page, 'trip-moving');

  const { titles, hapticCount } = await page.evaluate(async () => {
    const { clock, pushChannel, surfacePublisher } = window.preview.services;
    const waitForPromises = () => new Promise(resolve => setTimeout(resolve));
    surfacePublisher.setWatchActive(true);
    // The crosswind starts 93 minutes ahead.
    for (const minutes of [40, 35, 5]) {
      clock.advanceTime(minutes * 60_000, 30_000);
      await waitForPromises();
    }
    return {
      titles: pushChannel.shownNotifications.map(({ title }) => title),
      hapticCount: surfacePublisher.watchHaptics.length,
    };
  });

  expect(titles).toEqual([expect.stringMatching(/^Crosswind in 1\d mi$/)]);
  expect(hapticCount).toBe(1);
  await expect(
    page.getByRole('group', { name: /^Crosswind in 1\d mi/ }),
  ).toBeVisible();
});

test('End trip asks first, then returns to Routes', async ({ page }) => {
  await openPreview(page, 'trip-parked');

  await page.getByRole('button', { name: 'End trip' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'End trip' })
    .click();

  await expect(page.getByText('No routes yet')).toBeVisible();
});

test('the panel drives the trip and lists the notification for a lost GPS signal', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 960 });
  await page.goto('/?scenario=trip-parked');
  const phone = page.frameLocator('iframe');
  await expect(phone.getByTestId('position-dot')).toBeVisible({
    timeout: 60_000,
  });

  await page.getByRole('button', { name: 'Drive', exact: true }).click();
  await expect(phone.getByTestId('position-arrow')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Lose GPS' }).check();

  await expect(
    page.getByRole('list', { name: 'Notifications sent' }),
  ).toContainText('Hazard alerts are paused', { timeout: 30_000 });
});
