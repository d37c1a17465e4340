import { waitUntil } from '../../../../dev/testing/waitUntil';
import { createFamily, expectError } from '../../__tests__/support/fixtures';
import { setUpProduction } from '../../__tests__/support/production';
import { DEFAULT_REPLY, setUpModelServer } from './modelServer';

const QUESTION = { text: 'A confidential question' };

const modelServer = setUpModelServer();
const production = setUpProduction();

test('without LLM_BASE_URL both routes answer 503', async () => {
  const { owner } = await createFamily(await production.startInstance());
  expectError(await owner.request('POST', '/ai/chat', QUESTION), 503, 'model_not_configured');
  expectError(
    await owner.request('POST', '/ai/patterns', { date: '2026-01-01' }),
    503,
    'model_not_configured',
  );
});

test('the LLM settings reach the model, and a failure is logged without content', async () => {
  const server = await production.startInstance({
    LLM_BASE_URL: modelServer.baseUrl,
    LLM_MODEL: 'local-model',
    LLM_API_KEY: 'confidential-key',
  });
  const { owner } = await createFamily(server);
  expect((await owner.request('POST', '/ai/chat', QUESTION)).body.answer.text).toBe(DEFAULT_REPLY);
  expect(modelServer.requests).toMatchObject([
    { headers: { authorization: 'Bearer confidential-key' }, body: { model: 'local-model' } },
  ]);

  modelServer.handler = (response) => response.writeHead(401).end('Invalid confidential-key');
  const response = await owner.request('POST', '/ai/chat', QUESTION);
  expectError(response, 502, 'model_failed');
  await waitUntil(() => server.getOutput().includes('"httpStatus":401'));
  expect(server.getOutput() + JSON.stringify(response.body)).not.toContain('confidential');
});

test('LLM_BASE_URL with credentials stops the start', async () => {
  const baseUrl = modelServer.baseUrl.replace('//', '//user:password@');
  await expect(production.startInstance({ LLM_BASE_URL: baseUrl })).rejects.toThrow(
    'LLM_BASE_URL: must not contain credentials',
  );
});
