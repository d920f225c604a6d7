import { test as baseTest, expect, type Page } from '@playwright/test';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];
const READY_TIMEOUT_MS = 60_000;

const isExternal = (url: URL) =>
  url.protocol.startsWith('http') && !LOOPBACK_HOSTNAMES.includes(url.hostname);

/** Its `page` blocks non-loopback requests, and fails the test on a console error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors: string[] = [];
    await page.context().route(isExternal, route => {
      errors.push(`Blocked a request to ${route.request().url()}`);
      return route.abort();
    });
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    page.on('console', message => {
      if (message.type() === 'error') {
        errors.push(message.text());
      }
    });
    await runTest(page);
    expect(errors, 'browser errors').toEqual([]);
  },
});

/** Opens a scenario, or a fresh install without a name, and waits until it is drawn. */
export async function openPreview(page: Page, scenarioName?: string) {
  await page.goto(scenarioName ? `/?scenario=${scenarioName}` : '/');
  const status = await page
    .locator('html[data-preview]')
    .getAttribute('data-preview', { timeout: READY_TIMEOUT_MS });
  expect(status).toBe('ready');
}

export { expect };
