import type { Locator, Page } from '@playwright/test';
import { expect, openPreview, test } from './fixtures';
import { emulatePhone, SMALL_PHONE } from './phones';

const getButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true });

async function choosePlace(
  page: Page,
  fieldName: string,
  text: string,
  label: string,
) {
  await page.getByRole('textbox', { name: fieldName }).fill(text);
  await getButton(page, label).click();
}

const getBox = (locator: Locator) =>
  locator.evaluate(element => element.getBoundingClientRect());

async function dragWithoutRelease(
  page: Page,
  locator: Locator,
  deltaX: number,
  deltaY: number,
) {
  await locator.hover();
  const { x, y, width, height } = await getBox(locator);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, {
    steps: 20,
  });
}

test('a new user plans a route, changes it, saves it and finds it after a reload', async ({
  page,
}) => {
  await openPreview(page);
  await page.getByRole('radio', { name: 'Truck' }).click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Not now').click();

  await getButton(page, 'Plan a route').click();
  await choosePlace(page, 'Origin', 'Denver', 'Denver, CO');
  await choosePlace(page, 'Destination', 'Salt Lake', 'Salt Lake City, UT');
  await expect(getButton(page, 'Danger: hazards and timeline')).toBeVisible();
  await expect(page.getByText(/hazards in driving order/)).toBeAttached();

  await getButton(page, 'One day later').click();
  await expect(
    page.getByRole('slider', { name: 'Departure time' }),
  ).not.toHaveAttribute('aria-valuetext', /^Today/);

  await getButton(page, 'Add stop').click();
  await choosePlace(page, 'Search for a stop', 'Laramie', 'Laramie, WY');
  await getButton(page, 'Done').click();
  await expect(page.getByText(/1 stop · arrive/)).toBeVisible();

  await getButton(page, 'Save').click();
  await page.getByRole('textbox', { name: 'Route name' }).fill('Salt Lake run');
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await expect(getButton(page, 'Rename Salt Lake run')).toBeVisible();

  await openPreview(page);
  await page.getByRole('button', { name: /^Salt Lake run/ }).click();
  await expect(page.getByText(/1 stop · arrive/)).toBeVisible();
});

test('dragging the dial recomputes the route before the release', async ({
  page,
}) => {
  await openPreview(page, 'planner-hazards');
  await expect(page.getByText(/arrive 3:25 PM/)).toBeVisible();

  await dragWithoutRelease(
    page,
    page.getByRole('slider', { name: 'Departure time' }),
    -130,
    0,
  );

  await expect(page.getByText(/arrive 6:\d\d PM/)).toBeVisible();
});

test('releasing the dial commits a later 15-minute value', async ({ page }) => {
  await openPreview(page, 'planner-hazards');

  await dragWithoutRelease(
    page,
    page.getByRole('slider', { name: 'Departure time' }),
    -130,
    0,
  );
  await page.mouse.up();

  await page.waitForFunction(
    () => window.preview.stores.planner.getState().departure,
  );
  await expect(
    page.getByRole('slider', { name: 'Departure time' }),
  ).toHaveAttribute(
    'aria-valuetext',
    /^(?!Today 8:00 AM).*:(00|15|30|45) [AP]M$/,
  );
});

test('dragging the sheet up reveals the hazards', async ({ page }) => {
  await openPreview(page, 'planner-hazards');

  await dragWithoutRelease(page, page.getByText('7 h 25 min'), 0, -400);
  await page.mouse.up();

  await expect(getButton(page, 'Danger: hazards and timeline')).toHaveAttribute(
    'aria-expanded',
    'true',
  );
  await expect(page.getByText(/hazards in driving order/)).toBeInViewport();
});

test('the sheet still shows its actions after a stop is added', async ({
  page,
}) => {
  await openPreview(page, 'planner-hazards');

  await getButton(page, 'Add stop').click();
  await choosePlace(page, 'Search for a stop', 'Laramie', 'Laramie, WY');
  await expect(page.getByText('10 min stop').last()).toBeVisible();
  await getButton(page, 'Done').click();

  await expect(page.getByText(/1 stop · arrive/)).toBeInViewport();
  await expect(getButton(page, 'Start trip')).toBeInViewport({ ratio: 1 });
});

test('dragging a stop by its handle reorders the stops', async ({ page }) => {
  await openPreview(page, 'stops-list');
  const secondHandle = page.getByTestId('drag-handle-1');
  const { y: secondHandleY } = await getBox(secondHandle);

  await dragWithoutRelease(page, page.getByTestId('drag-handle-0'), 0, 125);
  await expect
    .poll(async () => (await getBox(secondHandle)).y)
    .toBeLessThan(secondHandleY - 100);
  await page.mouse.up();

  await expect(getButton(page, 'Move Laramie earlier')).toBeDisabled();
  await expect(getButton(page, 'Order automatically')).toBeVisible();
});

test('closing a bubble returns to the same row of the timeline', async ({
  page,
}) => {
  await openPreview(page, 'planner-timeline');
  const row = page.getByRole('button', { name: / · Mile 264 · / });
  await row.click();

  await getButton(page, 'Close').click();

  await expect(row).toBeInViewport();
});

test('a short phone shows the endpoints in one row, which opens the search', async ({
  page,
}) => {
  await emulatePhone(page, SMALL_PHONE);
  await openPreview(page, 'planner-hazards');

  await getButton(page, 'Change route: Denver → Salt Lake City').click();

  await expect(
    page.getByRole('textbox', { name: 'Destination' }),
  ).toBeFocused();
});
