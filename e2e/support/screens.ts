import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { NIGHT_START_HOUR, type NightMode } from '@moonwren/core';
import type { Page, Response } from '@playwright/test';
import sharp from 'sharp';
import { BUILD_DIRECTORY } from '../../dev/browser/server/viteConfig';
import type { Account } from './account';
import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from './chromium';
import { MIDDAY_HOUR } from './time';

const NO_INSETS = { top: 0, bottom: 0 };
/** The large phone has a status bar and a home indicator; the small one has neither. */
const SCREENS = [
  { viewport: PHONE_VIEWPORT, insets: { top: 47, bottom: 34 } },
  { viewport: SMALL_PHONE_VIEWPORT, insets: NO_INSETS },
];
const GAP_PIXELS = 12;
/** Insets and `onLayout` sizes reach the app a few frames after a resize, with no signal. */
const RELAYOUT_DELAY_MS = 400;

/** Resolves once the page has received the setting. */
async function setNightMode(page: Page, account: Account, nightMode: NightMode): Promise<void> {
  const hasSetting = async (response: Response) =>
    response.url().includes('/sync/pull') &&
    (await response.text().catch(() => '')).match(`"nightMode": ?"${nightMode}"`) !== null;
  await Promise.all([page.waitForResponse(hasSetting), account.updateUser({ nightMode })]);
}

async function setClock(page: Page, timeMs: number): Promise<void> {
  await page.clock.setSystemTime(timeMs);
  // The app reads the clock again when it returns to the foreground.
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

/** Changes the theme through the account's setting, or through the page's clock if it cannot sync. */
async function createThemeSwitch(page: Page, account: Account | undefined) {
  const { canSync, clockMs } = await page.evaluate(() => {
    const { credentials, isOffline } = window.previewDevice.store.getState();
    return { canSync: Boolean(credentials) && !isOffline, clockMs: Date.now() };
  });
  const clockOffsetMs = clockMs - Date.now();
  if (account && canSync) {
    const { nightMode } = await account.getUser();
    return {
      setNight: (isNight: boolean) => setNightMode(page, account, isNight ? 'on' : 'off'),
      restoreTheme: () => setNightMode(page, account, nightMode),
    };
  }
  return {
    async setNight(isNight: boolean) {
      const hour = isNight ? NIGHT_START_HOUR : MIDDAY_HOUR;
      await setClock(page, await page.evaluate((value) => new Date().setHours(value), hour));
    },
    restoreTheme: () => setClock(page, Date.now() + clockOffsetMs),
  };
}

async function joinSideBySide(images: Buffer[], outputPath: string): Promise<void> {
  let width = GAP_PIXELS;
  const layers = [];
  for (const input of images) {
    layers.push({ input, left: width, top: GAP_PIXELS });
    width += (await sharp(input).metadata()).width + GAP_PIXELS;
  }
  const height = PHONE_VIEWPORT.height + 2 * GAP_PIXELS;
  await mkdir(path.dirname(outputPath), { recursive: true });
  await sharp({ create: { width, height, channels: 3, background: 'gray' } })
    .composite(layers)
    .toFile(outputPath);
}

/** Writes the current screen at both sizes, by day and at night, to build/screens/`name`.png. */
export async function captureScreens(page: Page, account: Account | undefined, name: string) {
  const { setNight, restoreTheme } = await createThemeSwitch(page, account);
  const originalViewport = page.viewportSize() ?? PHONE_VIEWPORT;
  const session = await page.context().newCDPSession(page);

  async function setScreen({ viewport, insets }: (typeof SCREENS)[number]): Promise<void> {
    await page.setViewportSize(viewport);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.waitForTimeout(RELAYOUT_DELAY_MS);
  }

  const images = [];
  for (const isNight of [false, true]) {
    await setNight(isNight);
    for (const screen of SCREENS) {
      await setScreen(screen);
      images.push(await page.screenshot({ scale: 'css' }));
    }
  }
  await restoreTheme();
  await setScreen({ viewport: originalViewport, insets: NO_INSETS });

  const outputPath = path.resolve(BUILD_DIRECTORY, 'screens', `${name}.png`);
  await joinSideBySide(images, outputPath);
  return outputPath;
}
