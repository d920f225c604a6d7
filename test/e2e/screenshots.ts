import { openPreview, test } from './fixtures';
import { listScenarios } from './listScenarios';
import { emulatePhone, LARGE_PHONE, SMALL_PHONE } from './phones';

/** `TEXT_SCALE=1.3` imitates the system's text size, which a browser does not apply. */
const TEXT_SCALE = Number(process.env.TEXT_SCALE ?? 1);

/** Runs in the page. Icons and the map's labels keep their size, as on a phone. */
function scaleText(scale: number) {
  const textSizes = [
    ...document.querySelectorAll<HTMLElement>(
      '#app [dir=auto], #app [dir=auto] span, [role=dialog] [dir=auto]',
    ),
  ]
    .filter(element => !element.closest('.map'))
    .map(element => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontFamily, fontSize, lineHeight };
    })
    .filter(({ fontFamily }) => !fontFamily.includes('MaterialDesignIcons'));
  for (const { element, fontSize, lineHeight } of textSizes) {
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }
}

for (const { name, isLandscape } of listScenarios()) {
  for (const phone of [LARGE_PHONE, SMALL_PHONE]) {
    const size = `${phone.width}x${phone.height}`;
    const directory = TEXT_SCALE === 1 ? size : `${size}-text-${TEXT_SCALE}`;

    test(`${name} ${size}`, async ({ page }) => {
      await emulatePhone(page, phone, isLandscape);
      await openPreview(page, name);
      if (TEXT_SCALE !== 1) {
        await page.evaluate(scaleText, TEXT_SCALE);
        await page.evaluate(() => window.waitUntilSettled());
      }
      await page.screenshot({ path: `screenshots/${directory}/${name}.png` });
    });
  }
}
