import type { Page } from '@playwright/test';
import { expect, openPreview, test } from './fixtures';

const getScrubber = (page: Page) =>
  page.getByRole('slider', { name: 'Radar time' });

test('blocking the first radar source switches the frames and the chip to the second', async ({
  page,
}) => {
  await openPreview(page, 'radar-paused');
  await expect(page.getByText('Source Primary')).toBeVisible();

  await page.evaluate(() => {
    const { radarSources, clock } = window.preview.services;
    radarSources[0].setFailure('network');
    clock.advanceTime(10 * 60_000, Infinity);
  });

  await expect(page.getByText('Source Backup')).toBeVisible();
  await expect(page.getByText('Backup radar')).toBeVisible();
  await expect(page.getByRole('heading', { name: '10:10 AM' })).toBeVisible();
});

test('a tap on the scrubber pauses playback at that frame', async ({
  page,
}) => {
  await openPreview(page, 'radar-playing');

  await getScrubber(page).click({ position: { x: 2, y: 16 } });

  await expect(page.getByRole('button', { name: 'Play' })).toBeVisible();
  await expect(page.getByRole('heading', { name: '8:00 AM' })).toBeVisible();
});

test('a drag past the end of the scrubber selects the last forecast frame', async ({
  page,
}) => {
  await openPreview(page, 'radar-paused');

  await getScrubber(page).hover();
  await page.mouse.down();
  await page.mouse.move(388, 700, { steps: 8 });
  await page.mouse.up();

  await expect(getScrubber(page)).toHaveAttribute(
    'aria-valuetext',
    '10:30 AM · in 26 min · Forecast',
  );
});
