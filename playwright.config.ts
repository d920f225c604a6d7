import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const PORT = Number(process.env.PORT ?? 5199);
const VITE_OPTIONS = '--config dev/vite.config.mts --logLevel error';
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories = process.env.PATH?.split(delimiter) ?? [];
  const path =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.flatMap(command =>
      directories.map(directory => join(directory, command)),
    ).find(existsSync);
  if (!path) {
    throw new Error(
      `None of ${CHROMIUM_COMMANDS.join(
        ', ',
      )} is on PATH. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return path;
}

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testMatch: 'screenshots.ts',
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: {
    // A built page loads several times faster than the dev server's modules.
    command: `npx vite build ${VITE_OPTIONS} && npx vite preview ${VITE_OPTIONS} --port ${PORT} --strictPort`,
    url: `http://localhost:${PORT}`,
    reuseExistingServer: true,
    timeout: 300_000,
  },
});
