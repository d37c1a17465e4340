import type { Instant, VerifyResponse } from '@moonwren/core';
import type { BrowserContext, Page, Request, ViewportSize } from '@playwright/test';
import {
  DEVICE_STORAGE_KEY,
  PENDING_SIGN_IN_KEY,
  STANDALONE_APP_PATH,
} from '../../dev/browser/protocol';
import { INITIAL_DEVICE_STATE, type DeviceState } from '../../dev/standIns/deviceState';

const LAUNCH_TIMEOUT_MS = 60_000;

export interface DeviceOptions {
  viewport?: ViewportSize;
  timezoneId?: string;
  /** Starts the page's clock at this instant and enables `page.clock`. The clock keeps running. */
  now?: Instant;
  permissions?: Partial<DeviceState['permissions']>;
}

/** Returns the storage of a browser context in which the app starts with these values. */
export function createStorageState(
  previewUrl: string,
  signIn: VerifyResponse | undefined,
  permissions?: DeviceOptions['permissions'],
) {
  const state = { permissions: { ...INITIAL_DEVICE_STATE.permissions, ...permissions } };
  const localStorage = [
    { name: DEVICE_STORAGE_KEY, value: JSON.stringify({ state }) },
    ...(signIn ? [{ name: PENDING_SIGN_IN_KEY, value: JSON.stringify(signIn) }] : []),
  ];
  return { cookies: [], origins: [{ origin: previewUrl, localStorage }] };
}

/** The app long-polls only once it has stored the server's whole history. */
function isLongPoll(request: Request): boolean {
  const { pathname, searchParams } = new URL(request.url());
  return (
    pathname.endsWith('/sync/pull') &&
    searchParams.has('since') &&
    Number(searchParams.get('wait')) > 0
  );
}

export async function waitForSync(page: Page): Promise<void> {
  await page.waitForRequest(isLongPoll, { timeout: LAUNCH_TIMEOUT_MS });
}

/** Opens the app and, if it is signed in, waits for its first sync. Rejects on a start-up error. */
export async function launchApp(
  context: BrowserContext,
  previewUrl: string,
  { isSignedIn }: { isSignedIn: boolean },
): Promise<Page> {
  const page = await context.newPage();
  await Promise.race([
    new Promise((_resolve, reject) => page.once('pageerror', reject)),
    Promise.all([isSignedIn && waitForSync(page), page.goto(previewUrl + STANDALONE_APP_PATH)]),
  ]);
  return page;
}
