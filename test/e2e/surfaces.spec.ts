import type { Page } from '@playwright/test';
import { expect, test } from './fixtures';

const READY_TIMEOUT_MS = 60_000;

test.use({ viewport: { width: 1440, height: 1000 } });

/** Opens a scenario on a wide page, and returns the phone and the stand-ins. */
async function openSurfaces(page: Page, scenarioName: string) {
  await page.goto(`/?scenario=${scenarioName}`);
  const phone = page.frameLocator('iframe');
  await expect(phone.locator('html')).toHaveAttribute('data-preview', 'ready', {
    timeout: READY_TIMEOUT_MS,
  });
  const getStandIn = (name: string) => page.getByRole('figure', { name });
  return {
    phone,
    widget: getStandIn('Home screen widget'),
    liveActivity: getStandIn('Live activity'),
    watch: getStandIn('Watch'),
    car: getStandIn('Car display'),
  };
}

test('a unit switch reaches Planner, the widget and the watch', async ({
  page,
}) => {
  const { phone, widget, watch } = await openSurfaces(page, 'surfaces-metric');
  await expect(widget).toContainText('°C');
  await expect(watch).toContainText('°C');

  await phone.getByRole('button', { name: 'Settings' }).click();
  await phone.getByRole('radio', { name: '°F' }).click();

  await expect(widget).toContainText('°F');
  await expect(watch).toContainText('°F');
  await phone.getByRole('button', { name: 'Back' }).click();
  await phone.getByRole('button', { name: /^Salt Lake run ·/ }).click();
  // The route has temperatures in the fifties only in °F.
  await expect(phone.getByText(/^5\d°/).first()).toBeVisible();
});

for (const source of ['car', 'watch', 'liveActivity'] as const) {
  test(`End trip on ${source} ends the trip on every surface`, async ({
    page,
  }) => {
    const surfaces = await openSurfaces(page, 'surfaces-trip');
    const { phone, liveActivity, watch, car } = surfaces;
    const tripCard = phone.getByText('Trip in progress', { exact: true });
    await expect(tripCard).toBeVisible();

    await surfaces[source].getByRole('button', { name: 'End trip' }).click();

    await expect(tripCard).toBeHidden();
    for (const standIn of [liveActivity, watch, car]) {
      await expect(standIn).toContainText('No trip in progress');
    }
  });
}

test('the car’s radar button switches the radar and its timestamp', async ({
  page,
}) => {
  const { car } = await openSurfaces(page, 'surfaces-no-trip');
  await expect(car).toContainText('Radar 8:00 AM');

  await car.getByRole('button', { name: 'Radar' }).click();

  await expect(car).not.toContainText('Radar 8:00 AM');
});
