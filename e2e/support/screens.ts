import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { NIGHT_START_HOUR } from '@moonwren/core';
import { expect, type Page } from '@playwright/test';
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
const MID_LUMINANCE = 128;
/** Insets and `onLayout` sizes reach the app a few frames after a resize, with no signal. */
const RELAYOUT_DELAY_MS = 400;

async function isScreenDark(page: Page): Promise<boolean> {
  const { channels } = await sharp(await page.screenshot()).stats();
  // A scrim darkens a day screen, but not to the level of a night screen.
  return channels.slice(0, 3).every(({ mean }) => mean < MID_LUMINANCE / 2);
}

async function setClockHour(page: Page, hour: number): Promise<void> {
  await page.clock.setSystemTime(await page.evaluate((value) => new Date().setHours(value), hour));
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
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

/**
 * Writes the current screen at both phone sizes, by day and at night, to build/screens/`name`.png.
 * The theme changes through the account's setting, or through the page's clock if that cannot sync.
 */
export async function captureScreens(page: Page, account: Account | undefined, name: string) {
  const { canSync, clockMs } = await page.evaluate(() => {
    const { credentials, isOffline } = window.previewDevice.store.getState();
    return { canSync: Boolean(credentials) && !isOffline, clockMs: Date.now() };
  });
  const clockOffsetMs = clockMs - Date.now();
  const syncedAccount = canSync ? account : undefined;
  const originalNightMode = (await syncedAccount?.getUser())?.nightMode;
  const originalViewport = page.viewportSize() ?? PHONE_VIEWPORT;
  const session = await page.context().newCDPSession(page);

  async function setScreen({ viewport, insets }: (typeof SCREENS)[number]): Promise<void> {
    await page.setViewportSize(viewport);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.waitForTimeout(RELAYOUT_DELAY_MS);
  }

  const images = [];
  for (const isNight of [false, true]) {
    await (syncedAccount?.updateUser({ nightMode: isNight ? 'on' : 'off' }) ??
      setClockHour(page, isNight ? NIGHT_START_HOUR : MIDDAY_HOUR));
    await expect.poll(() => isScreenDark(page), 'the screen is dark').toBe(isNight);
    for (const screen of SCREENS) {
      await setScreen(screen);
      images.push(await page.screenshot({ scale: 'css' }));
    }
  }
  await (syncedAccount?.updateUser({ nightMode: originalNightMode }) ??
    page.clock.setSystemTime(Date.now() + clockOffsetMs));
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await setScreen({ viewport: originalViewport, insets: NO_INSETS });

  const outputPath = path.resolve(BUILD_DIRECTORY, 'screens', `${name}.png`);
  await joinSideBySide(images, outputPath);
  return outputPath;
}
