// Renders assets/icon.svg to the iOS, watchOS and Android icon files.
import { mkdirSync, readFileSync } from 'node:fs';
import { execFileSync } from 'node:child_process';
import { dirname } from 'node:path';
import { chromium } from '@playwright/test';

const ICON_SVG = readFileSync('assets/icon.svg', 'utf8');
const IOS_CATALOG = 'ios/Milecast/Images.xcassets';
const WATCH_CATALOG = 'ios/MilecastWatch/Assets.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const ROUNDED_CSS = 'svg { border-radius: 22.5% }';
const CIRCULAR_CSS = 'svg { border-radius: 50% }';
/** A launcher shows the central 72 dp of an adaptive icon's 108 dp layer. */
const ADAPTIVE_CSS = 'svg { scale: calc(72 / 108); overflow: visible }';
const BACKGROUND_CSS = `${ADAPTIVE_CSS} #foreground { display: none }`;
const FOREGROUND_CSS = `${ADAPTIVE_CSS} #background { display: none }`;
const MONOCHROME_CSS = `${FOREGROUND_CSS} svg { filter: brightness(0) }`;

/** Xcode derives every other size from the 1024 px icons. */
const APPLE_ICONS = [
  { path: `${IOS_CATALOG}/AppIcon.appiconset/AppIcon.png`, sizePx: 1024 },
  { path: `${WATCH_CATALOG}/AppIcon.appiconset/AppIcon.png`, sizePx: 1024 },
  ...[2, 3].map(scale => ({
    path: `${IOS_CATALOG}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`,
    sizePx: 112 * scale,
    css: ROUNDED_CSS,
  })),
];

const ANDROID_ICONS = Object.entries(ANDROID_SCALES).flatMap(
  ([density, scale]) =>
    [
      ['ic_launcher', 48, ROUNDED_CSS],
      ['ic_launcher_round', 48, CIRCULAR_CSS],
      ['ic_launcher_background', 108, BACKGROUND_CSS],
      ['ic_launcher_foreground', 108, FOREGROUND_CSS],
      ['ic_launcher_monochrome', 108, MONOCHROME_CSS],
    ].map(([name, sizeDp, css]) => ({
      path: `android/app/src/main/res/mipmap-${density}/${name}.png`,
      sizePx: sizeDp * scale,
      css,
    })),
);

function findChromium() {
  return (
    process.env.CHROMIUM_PATH ??
    execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim()
  );
}

/** An icon without `css` has no alpha channel, as the App Store requires. */
async function exportIcon(page, { path, sizePx, css = '' }) {
  await page.setViewportSize({ width: sizePx, height: sizePx });
  await page.setContent(
    `<style>body { margin: 0 } svg { display: block } ${css}</style>${ICON_SVG}`,
  );
  mkdirSync(dirname(path), { recursive: true });
  await page.screenshot({ path, omitBackground: css !== '' });
}

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage();
for (const icon of [...APPLE_ICONS, ...ANDROID_ICONS]) {
  await exportIcon(page, icon);
}
await browser.close();
