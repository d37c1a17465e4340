import { buildBaby, expect, test } from './support';

const requestHealth = () =>
  fetch('/api/health').then(
    ({ status }) => status,
    () => 'failed',
  );

test('the offline switch stops the requests of one device, also after a reload', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount({ babies: [buildBaby()] });
  const { page, goOffline, goOnline } = await openDevice(account);
  const otherDevice = await openDevice(account);
  const { cursor } = await account.client.pullAll();
  const longPollUrl = `/api/sync/pull?wait=24&since=${encodeURIComponent(cursor)}`;
  const headers = { Authorization: `Bearer ${account.client.tokens.accessToken}` };
  const longPoll = page.evaluate(
    (request) =>
      fetch(request.url, request).then(
        ({ status }) => status,
        () => 'failed',
      ),
    { url: longPollUrl, headers },
  );
  expect(await page.evaluate(requestHealth)).toBe(200);

  await goOffline();
  expect(await longPoll).toBe('failed');
  await page.reload();

  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
  expect(await page.evaluate(requestHealth)).toBe('failed');
  expect(await otherDevice.page.evaluate(requestHealth)).toBe(200);
  await goOnline();
  expect(await page.evaluate(requestHealth)).toBe(200);
});

test('the guard reports an uncaught error and a request to another host', async ({
  openDevice,
  guardViolations,
  server,
}) => {
  const { page } = await openDevice();

  await page.evaluate(async (url) => {
    await fetch(url).catch(() => undefined);
    reportError(new Error('Example failure'));
  }, `${server.url}/health`);

  await expect.poll(() => guardViolations).toHaveLength(2);
  expect(guardViolations.splice(0)).toEqual([
    `Request to another host: ${server.url}/health`,
    expect.stringContaining('Example failure'),
  ]);
});
