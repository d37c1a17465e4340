import { createChatCompletionsModel } from '../chatCompletionsModel';
import { createCompletion, DEFAULT_REPLY, setUpModelServer } from './modelServer';

const MESSAGES = [{ role: 'user', content: 'Is “naïve” spelled right? 🙂' }];

const modelServer = setUpModelServer();

function generateReply(options = {}) {
  const { baseUrl } = modelServer;
  return createChatCompletionsModel({ baseUrl, ...options }).generateReply(MESSAGES);
}

test('posts the model, the messages and the key, and returns the reply', async () => {
  expect(await generateReply({ model: 'local-model', apiKey: 'test-key' })).toBe(DEFAULT_REPLY);
  expect(modelServer.requests).toEqual([
    {
      method: 'POST',
      url: '/v1/chat/completions',
      headers: expect.objectContaining({
        authorization: 'Bearer test-key',
        'content-type': 'application/json',
      }),
      body: { model: 'local-model', messages: MESSAGES, stream: false },
    },
  ]);
});

test('omits an unset key and model, and accepts a trailing slash and a query', async () => {
  await generateReply({ baseUrl: `${modelServer.baseUrl}/?version=2` });
  const [{ url, headers, body }] = modelServer.requests;
  expect(url).toBe('/v1/chat/completions?version=2');
  expect(headers).not.toHaveProperty('authorization');
  expect(body).not.toHaveProperty('model');
});

test('decodes a character that is split between chunks', async () => {
  const body = Buffer.from(createCompletion('\n café 🙂 '));
  const splitIndex = body.indexOf('🙂') + 2;
  modelServer.handler = (response) =>
    response.write(body.subarray(0, splitIndex), () => response.end(body.subarray(splitIndex)));
  expect(await generateReply()).toBe('café 🙂');
});

test.each([
  ['before the headers', () => {}],
  ['within the body', (response) => response.write('{"choices":')],
])('a stall %s times out', async (_name, handler) => {
  modelServer.handler = handler;
  await expect(generateReply({ timeoutMs: 300 })).rejects.toMatchObject({ reason: 'timeout' });
});

test.each([
  ['before the headers', (response) => response.destroy()],
  ['within the body', (response) => response.write('{"choices":', () => response.destroy())],
])('a connection that closes %s is a network failure', async (_name, handler) => {
  modelServer.handler = handler;
  await expect(generateReply()).rejects.toMatchObject({ reason: 'network' });
});

test.each([307, 401, 429, 500, 503])('status %i fails with no second request', async (status) => {
  modelServer.handler = (response) =>
    response
      .writeHead(status, { location: '/redirected', 'retry-after': '0' })
      .end(createCompletion(DEFAULT_REPLY));
  await expect(generateReply()).rejects.toMatchObject({
    reason: 'http_status',
    httpStatus: status,
  });
  expect(modelServer.requests).toHaveLength(1);
});

test.each([
  ['an empty body', ''],
  ['HTML', '<html>Bad gateway</html>'],
  ['truncated JSON', '{"choices":[{"message":'],
  ['an error object', '{"error":{"message":"overloaded"}}'],
  ['no choices', '{"choices":[]}'],
  ['null content', createCompletion(null)],
  ['blank content', createCompletion(' \n')],
  ['a NUL character', createCompletion('a\0b')],
  ['over 12,000 characters', createCompletion('a'.repeat(12_001))],
  ['finish_reason length', createCompletion('Call your', 'length')],
  ['finish_reason content_filter', createCompletion('Call your', 'content_filter')],
])('a reply with %s is invalid', async (_name, body) => {
  modelServer.handler = (response) => response.end(body);
  await expect(generateReply()).rejects.toMatchObject({ reason: 'invalid_reply' });
});

test('stops reading a body that exceeds the size limit', async () => {
  modelServer.handler = (response) => response.write(' '.repeat(300 * 1024));
  await expect(generateReply()).rejects.toMatchObject({ reason: 'oversized_reply' });
});
