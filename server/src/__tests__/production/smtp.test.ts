import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { createApiClient } from '../../../../dev/testing/testClient';
import { waitUntil } from '../../../../dev/testing/waitUntil';
import { expectError } from '../support/fixtures';
import { setUpProduction } from '../support/production';

/** Under nodemailer's timeout for one step, but over 10 s for two. */
const SLOW_STEP_MS = 7000;

const production = setUpProduction();
const codes = [];
let smtpMode, smtpServer, server, client;

function completeStep(callback) {
  setTimeout(callback, smtpMode === 'slow' ? SLOW_STEP_MS : 0).unref();
}

beforeAll(async () => {
  smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onMailFrom: (_address, _session, callback) => completeStep(callback),
    onRcptTo: ({ address }, _session, callback) =>
      smtpMode === 'rejecting'
        ? callback(new Error(`Unknown user ${address}`))
        : completeStep(callback),
    async onData(stream, _session, callback) {
      codes.push(/code is (\d{6})/.exec(await text(stream))[1]);
      callback();
    },
  });
  smtpServer.on('error', () => {});
  smtpServer.server.on('connection', (socket) => smtpMode === 'down' && socket.resetAndDestroy());
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  server = await production.startInstance({
    SMTP_URL: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
  });
  client = createApiClient(server.url);
});

afterAll(() => new Promise((resolve) => smtpServer.close(resolve)));

test.each([
  ['down', 6],
  ['rejecting', 6],
  ['slow', 1],
])(
  'SMTP that is %s gives a 503, keeps the earlier code and logs no secret',
  async (mode, requestCount) => {
    const email = `${mode}@example.com`;
    smtpMode = 'working';
    expect((await client.request('POST', '/auth/code', { email })).status).toBe(204);
    const code = codes.at(-1);
    const outputOffset = server.getOutput().length;
    smtpMode = mode;
    for (let index = 0; index < requestCount; index += 1) {
      expectError(await client.request('POST', '/auth/code', { email }), 503, 'mail_unavailable');
    }
    expect((await client.request('POST', '/auth/verify', { email, code })).status).toBe(200);
    await waitUntil(() =>
      server.getOutput().includes('Sending a sign-in code failed', outputOffset),
    );
    expect(server.getOutput()).not.toMatch(new RegExp(`${email}|\\b${code}\\b`));
  },
);
