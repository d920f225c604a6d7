import { expect, openPreview, test } from './fixtures';

test('swiping a card left and confirming deletes the route', async ({
  page,
}) => {
  await openPreview(page, 'routes-list');
  const card = page.getByRole('button', { name: /^Work run/ });
  const { x, y, width, height } = await card.boundingBox();

  await page.mouse.move(x + width - 30, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 190, y + height / 2, { steps: 12 });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Delete Work run' }).click();
  await page.getByRole('button', { name: 'Delete route' }).click();

  await expect(card).toBeHidden();
});
