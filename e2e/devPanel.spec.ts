import { createPanelRoutes } from '../dev/browser/server/panelRoutes';
import { serveSource } from '../dev/browser/server/previewServer';
import { seedTestLogins } from '../dev/seed/testLogins';
import { test as buildTest, expect, expectAccessible, SMALL_PHONE_VIEWPORT } from './support';

/** The first request compiles the app from source. */
const COMPILE_TIMEOUT_MS = 60_000;

const test = buildTest.extend({
  previewUrl: [
    async ({ server }, provide) => {
      await seedTestLogins(server);
      const middlewares = [createPanelRoutes(server)];
      const preview = await serveSource({ apiUrl: server.url, middlewares });
      await provide(preview.url);
      await preview.close();
    },
    { scope: 'worker' },
  ],
});

test.use({ viewport: { width: 1280, height: 900 } });

test('the dev panel shows codes, signs in a test login and resets it', async ({ page, server }) => {
  test.slow();
  const app = page.getByTitle('Moonwren app').contentFrame();
  await page.goto('/', { waitUntil: 'commit' });
  await app.getByRole('button', { name: 'Get started' }).click({ timeout: COMPILE_TIMEOUT_MS });
  await app.getByRole('textbox', { name: 'Email' }).fill('panel@example.com');
  await app.getByRole('button', { name: 'Send code' }).click();
  const mailbox = page.getByRole('region', { name: 'Mailbox' });
  await expect(mailbox).toContainText('panel@example.com');
  await expect(mailbox).toContainText(String(server.mailbox.getLatestCode('panel@example.com')));

  const testLogin = page.getByRole('button', { name: 'baby@moonwren.test' });
  await testLogin.click();
  await expect(app.getByRole('tab', { name: 'Today' })).toBeVisible({
    timeout: COMPILE_TIMEOUT_MS,
  });
  await expect(testLogin).toContainText('Signed in');
  await expectAccessible(page);

  const previousUser = await server.admin.findAccount('baby@moonwren.test');
  page.once('dialog', (dialog) => dialog.accept());
  const restart = page.waitForEvent('framenavigated', { timeout: COMPILE_TIMEOUT_MS });
  await page.getByRole('button', { name: 'Reset sample data' }).click();
  await restart;
  await app.getByRole('tab', { name: 'Today' }).waitFor({ timeout: COMPILE_TIMEOUT_MS });
  await expect(testLogin).toContainText('Signed in');
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect((await server.admin.findAccount('baby@moonwren.test'))?.id).not.toBe(previousUser?.id);

  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible({
    timeout: COMPILE_TIMEOUT_MS,
  });
});
