import { openPreview, test } from './fixtures';
import { listScenarios } from './listScenarios';
import { emulatePhone, LARGE_PHONE, SMALL_PHONE } from './phones';

for (const { name, isLandscape } of listScenarios()) {
  for (const phone of [LARGE_PHONE, SMALL_PHONE]) {
    const size = `${phone.width}x${phone.height}`;

    test(`${name} ${size}`, async ({ page }) => {
      await emulatePhone(page, phone, isLandscape);
      await openPreview(page, name);
      await page.screenshot({ path: `screenshots/${size}/${name}.png` });
    });
  }
}
