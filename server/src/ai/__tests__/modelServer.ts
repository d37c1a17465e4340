import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

export const DEFAULT_REPLY = 'A **short** answer.';

export function createCompletion(content, finishReason = 'stop') {
  return JSON.stringify({
    object: 'chat.completion',
    choices: [{ index: 0, message: { role: 'assistant', content }, finish_reason: finishReason }],
  });
}

/** Runs a chat completions endpoint for the test file. `handler` and `requests` reset per test. */
export function setUpModelServer() {
  const modelServer = {};
  const httpServer = createServer(async (request, response) => {
    const { method, url, headers } = request;
    modelServer.requests.push({ method, url, headers, body: await json(request) });
    modelServer.handler(response);
  });
  beforeAll(async () => {
    await once(httpServer.listen(0, '127.0.0.1'), 'listening');
    modelServer.baseUrl = `http://127.0.0.1:${httpServer.address().port}/v1`;
  });
  beforeEach(() => {
    modelServer.requests = [];
    modelServer.handler = (response) => response.end(createCompletion(DEFAULT_REPLY));
  });
  afterAll(async () => {
    httpServer.close().closeAllConnections();
    await once(httpServer, 'close');
  });
  return modelServer;
}
