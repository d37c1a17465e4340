import { createRecordId } from '@moonwren/core';
import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';
import { once } from 'es-toolkit';
import { serveBuild } from '../../dev/browser/server/previewServer';
import { issueSignIn } from '../../dev/seed/seedAccount';
import { getTestLoginEmail, type TestLoginName } from '../../dev/seed/testLoginList';
import { seedTestLogins } from '../../dev/seed/testLogins';
import { startTestServer, type TestServer } from '../../dev/testing/testServer';
import { createAccount, openAccount, type Account, type AccountOptions } from './account';
import { createDeviceDriver } from './device';
import { getTestBuildDirectory } from './globalSetup';
import { guardContext } from './guard';
import { createStorageState, launchApp, type DeviceOptions } from './launch';
import { captureScreens } from './screens';

export type Device = ReturnType<typeof createDeviceDriver> & {
  captureScreens(name: string): Promise<string>;
};

interface WorkerFixtures {
  server: TestServer;
  previewUrl: string;
}

interface TestFixtures {
  /** Uncaught page errors and requests to other hosts. Any entry left in it fails the test. */
  guardViolations: string[];
  processTimeZone: string | undefined;
  createAccount(options?: AccountOptions): Promise<Account>;
  /** Returns this test's own copy of a test login. */
  createSampleAccount(name: TestLoginName): Promise<Account>;
  /** Opens a new phone, signed in and synced; signed out if `account` is omitted. */
  openDevice(account?: Account, options?: DeviceOptions): Promise<Device>;
  /** Signs in from the Welcome screen with the emailed code. */
  signIn(page: Page, email: string): Promise<void>;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  previewUrl: [
    async ({ server }, provide) => {
      const preview = await serveBuild(getTestBuildDirectory(process.ppid), { apiUrl: server.url });
      await provide(preview.url);
      await preview.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ previewUrl }, provide) => provide(previewUrl),

  // Local dates that a test computes then agree with the page's.
  processTimeZone: [
    async ({ timezoneId }, provide) => {
      process.env.TZ = timezoneId;
      await provide(timezoneId);
    },
    { auto: true },
  ],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  guardViolations: async ({}, provide) => {
    const violations: string[] = [];
    await provide(violations);
    expect(violations, 'uncaught page errors and requests to other hosts').toEqual([]);
  },

  context: async ({ context, previewUrl, guardViolations }, provide) => {
    guardContext(context, previewUrl, guardViolations);
    await provide(context);
  },

  createAccount: ({ server }, provide) => provide((options) => createAccount(server, options)),

  createSampleAccount: async ({ server }, provide) => {
    const domain = `${createRecordId().slice(0, 8)}.test`;
    const seedOnce = once(() => seedTestLogins(server, domain));
    await provide(async (name) => {
      await seedOnce();
      return openAccount(server, getTestLoginEmail(name, domain));
    });
  },

  openDevice: async ({ browser, server, previewUrl, guardViolations }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (account, { now, permissions, ...contextOptions } = {}) => {
      const signIn = account && (await issueSignIn(server.admin, account.email));
      const storageState = createStorageState(previewUrl, signIn, permissions);
      const context = await browser.newContext({ ...contextOptions, storageState });
      contexts.push(context);
      guardContext(context, previewUrl, guardViolations);
      if (now) {
        await context.clock.install({ time: now });
      }
      const page = await launchApp(context, previewUrl, { isSignedIn: account !== undefined });
      return {
        ...createDeviceDriver(page),
        captureScreens: (name) => captureScreens(page, account, name),
      };
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  signIn: ({ server }, provide) =>
    provide(async (page, email) => {
      await page.getByRole('button', { name: 'Get started' }).click();
      await page.getByRole('textbox', { name: 'Email' }).fill(email);
      await page.getByRole('button', { name: 'Send code' }).click();
      const codeField = page.getByRole('textbox', { name: '6-digit code' });
      await codeField.waitFor();
      await codeField.fill(server.mailbox.getLatestCode(email) ?? '');
    }),
});
