import type { Page } from '@playwright/test';

/** Points, in portrait. */
export const LARGE_PHONE = {
  width: 390,
  height: 844,
  topInset: 47,
  bottomInset: 34,
};
export const SMALL_PHONE = {
  width: 320,
  height: 568,
  topInset: 20,
  bottomInset: 0,
};

/** Sets the viewport and the CSS safe-area insets. */
export async function emulatePhone(
  page: Page,
  phone: typeof LARGE_PHONE,
  isLandscape = false,
) {
  const { width, height, topInset, bottomInset } = phone;
  const hasNotch = bottomInset > 0;
  const landscapeInsets = hasNotch
    ? { left: topInset, right: topInset, bottom: 21 }
    : {};
  await page.setViewportSize(
    isLandscape ? { width: height, height: width } : { width, height },
  );
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: isLandscape
      ? landscapeInsets
      : { top: topInset, bottom: bottomInset },
  });
}
