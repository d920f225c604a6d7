import AxeBuilder from '@axe-core/playwright';
import { expect, openPreview, test } from './fixtures';
import { listScenarios } from './listScenarios';
import { emulatePhone, LARGE_PHONE } from './phones';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

for (const { name, isLandscape } of listScenarios()) {
  test(`${name} has no WCAG A or AA violation`, async ({ page }) => {
    // Text that is fading in or out would fail the contrast rule.
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await emulatePhone(page, LARGE_PHONE, isLandscape);
    await openPreview(page, name);

    const { violations } = await new AxeBuilder({ page })
      .withTags(WCAG_TAGS)
      .analyze();

    expect(
      violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html}`),
      ),
    ).toEqual([]);
  });
}
