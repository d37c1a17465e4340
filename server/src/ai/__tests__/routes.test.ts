import { addDays, createRecordId, DAY_MS, toLocalDate } from '@moonwren/core';
import { range } from 'es-toolkit';
import { pino } from 'pino';
import { waitUntil } from '../../../../dev/testing/waitUntil';
import {
  createBaby,
  createChange,
  createDiaper,
  createFamily,
  createSettings,
  editChange,
  expectError,
  findTablesContaining,
  getInstant,
  listOutcomes,
  selectRecords,
  setUpServer,
} from '../../__tests__/support/fixtures';
import { createChatCompletionsModel } from '../chatCompletionsModel';
import { createCompletion, DEFAULT_REPLY, setUpModelServer } from './modelServer';

const DAILY_LIMIT = 4;
const TODAY = toLocalDate(getInstant());

let timeoutMs;
const modelServer = setUpModelServer();
const server = setUpServer({
  logger: pino({ enabled: false }),
  rateLimits: { dailyAiRequestsPerUser: { maxCount: DAILY_LIMIT, windowMs: DAY_MS } },
  languageModel: {
    generateReply: (messages) =>
      createChatCompletionsModel({ baseUrl: modelServer.baseUrl, timeoutMs }).generateReply(
        messages,
      ),
  },
});

afterEach(() => {
  timeoutMs = undefined;
});

const createPeriod = (daysAgo) => createChange('periods', { start: addDays(TODAY, -daysAgo) });

function createDayLog(daysAgo, symptoms, fields = {}) {
  const date = addDays(TODAY, -daysAgo);
  return createChange('dayLogs', { date, flow: 'none', symptoms, ...fields });
}

function createCycle(daysAgo) {
  return [createPeriod(daysAgo), createDayLog(daysAgo, ['cramps'], { note: 'Private note' })];
}

async function createUser(mode = 'cycle', changes = []) {
  const user = await server.createClient();
  await server.admin.grantPremium(user.userId, 30);
  const settings = createSettings(user.userId, {
    mode,
    displayName: 'Private name',
    updatedAt: server.getNow(),
  });
  const outcomes = listOutcomes(await user.push([editChange(settings), ...changes]));
  expect(new Set(outcomes)).toEqual(new Set(['applied']));
  return user;
}

function askQuestion(user, fields = {}) {
  return user.request('POST', '/ai/chat', { text: 'Is this normal?', date: TODAY, ...fields });
}

const requestPatterns = (user) => user.request('POST', '/ai/patterns', { date: TODAY });
const getLastPrompt = () => modelServer.requests.at(-1).body.messages;
const getLastContext = () => JSON.parse(getLastPrompt()[0].content.split('\n').at(-1));

async function listMessageTexts(user) {
  return selectRecords(await user.pull(), 'chatMessages').flatMap(({ text }) => text ?? []);
}

function expectNoIdentifiers(user) {
  const requestText = JSON.stringify(modelServer.requests);
  for (const identifier of ['Private', user.email, user.userId, user.tokens.accessToken]) {
    expect(requestText).not.toContain(identifier);
  }
  expect(requestText).not.toMatch(/\d{4}-\d\d-\d\d/);
}

/** Runs `sendRequest` until it reaches the model. `finishRequest` lets the model reply. */
async function startPendingRequest(sendRequest) {
  let modelResponse;
  modelServer.handler = (response) => (modelResponse = response);
  const apiResponse = sendRequest();
  await waitUntil(() => modelResponse !== undefined);
  return function finishRequest() {
    modelResponse.end(createCompletion(DEFAULT_REPLY));
    return apiResponse;
  };
}

describe('the chat prompt', () => {
  test('has the cycle day and 30 days of symptoms, and no name, email or note', async () => {
    const baby = createBaby({ name: 'Private baby' });
    const user = await createUser('cycle', [
      baby,
      createDiaper(baby.record.id, { note: 'Private diaper note' }),
      createPeriod(9),
      createDayLog(0, ['cramps'], {
        note: 'Private note',
        severities: [{ symptom: 'cramps', severity: 'strong' }],
      }),
      createDayLog(5, ['nausea'], { deleted: true }),
      createDayLog(29, ['cramps', 'headache']),
      createDayLog(30, ['acne']),
    ]);
    await askQuestion(user);
    expect(getLastContext()).toEqual({
      mode: 'cycle',
      cycleDay: 10,
      symptoms: [
        { symptom: 'cramps', dayCount: 2, peakSeverity: 'strong' },
        { symptom: 'headache', dayCount: 1 },
      ],
    });
    expectNoIdentifiers(user);
  });

  test('has the pregnancy week, and nothing of a pregnancy that has ended', async () => {
    const pregnancy = createChange('pregnancies', {
      dueDate: addDays(TODAY, 82),
      status: 'active',
    });
    const user = await createUser('pregnant', [pregnancy, createDayLog(2, ['heartburn'])]);
    await askQuestion(user);
    expect(getLastContext()).toEqual({
      mode: 'pregnant',
      pregnancyWeek: 29,
      symptoms: [{ symptom: 'heartburn', dayCount: 1 }],
    });
    await user.push([editChange(pregnancy, { status: 'ended', endDate: TODAY })]);
    await askQuestion(user);
    expect(getLastContext()).toEqual({ symptoms: [] });
  });

  test("has the thread in order, and no other thread or user's messages", async () => {
    const [user, otherUser] = await Promise.all([createUser('baby'), createUser('baby')]);
    const threadId = createRecordId();
    await askQuestion(user, { threadId, text: 'First' });
    await askQuestion(user, { text: 'Another thread' });
    await askQuestion(otherUser, { threadId, text: 'Another user' });
    expect(getLastPrompt()).toHaveLength(2);
    await askQuestion(user, { threadId, text: 'Second' });
    expect(getLastContext()).toEqual({ mode: 'baby', symptoms: [] });
    expect(getLastPrompt()).toEqual([
      { role: 'system', content: expect.stringContaining('Never diagnose') },
      { role: 'user', content: 'First' },
      { role: 'assistant', content: DEFAULT_REPLY },
      { role: 'user', content: 'Second' },
    ]);
  });
});

describe('POST /ai/chat', () => {
  test('syncs the exchange to the user and not to a caregiver', async () => {
    const { owner, caregiver } = await createFamily(server);
    const { body } = await askQuestion(owner);
    const page = await owner.pull();
    expect(selectRecords(page, 'chatMessages')).toEqual([body.question, body.answer]);
    expect(selectRecords(page, 'chatThreads')).toMatchObject([{ title: 'Is this normal?' }]);
    expect(await listMessageTexts(caregiver)).toEqual([]);
  });

  test('calls the model once per messageId', async () => {
    const user = await createUser();
    const ids = { threadId: createRecordId(), messageId: createRecordId() };
    const responses = await Promise.all(range(3).map(() => askQuestion(user, ids)));
    const { body: expected } = await askQuestion(user, ids);
    expect(responses.map(({ body }) => body)).toEqual([expected, expected, expected]);
    expectError(await askQuestion(user, { ...ids, text: 'Edited' }), 409, 'message_id_in_use');
    expect(modelServer.requests).toHaveLength(1);
    expect(await listMessageTexts(user)).toEqual(['Is this normal?', DEFAULT_REPLY]);
  });

  test.each([
    ['a 500', (response) => response.writeHead(500).end()],
    ['a 429', (response) => response.writeHead(429).end()],
    ['an empty reply', (response) => response.end(createCompletion(''))],
    ['a malformed reply', (response) => response.end('{')],
  ])('stores nothing and uses no quota after %s from the model', async (_name, handler) => {
    const user = await createUser();
    modelServer.handler = handler;
    for (const attempt of range(DAILY_LIMIT + 1)) {
      expectError(await askQuestion(user, { text: `Attempt ${attempt}` }), 502, 'model_failed');
    }
    expect(await listMessageTexts(user)).toEqual([]);
  });

  test('answers 504 when the model stalls', async () => {
    timeoutMs = 300;
    modelServer.handler = () => {};
    expectError(await askQuestion(await createUser()), 504, 'model_timeout');
  });

  test.each([
    { text: ' \n' },
    { text: 'a'.repeat(2001) },
    { text: 'a\0b' },
    { text: 7 },
    { threadId: 'thread' },
    { date: '2025-02-30' },
  ])('rejects invalid input %# before it calls the model', async (fields) => {
    expectError(await askQuestion(await createUser(), fields), 400, 'invalid_request');
    expect(modelServer.requests).toEqual([]);
  });
});

test('chat and patterns share one daily limit per user', async () => {
  const user = await createUser('cycle', [66, 38, 10].flatMap(createCycle));
  const responses = await Promise.all(range(DAILY_LIMIT + 2).map(() => askQuestion(user)));
  expect(responses.filter(({ status }) => status === 429)).toHaveLength(2);
  expectError(await requestPatterns(user), 429, 'rate_limited');
  expect(modelServer.requests).toHaveLength(DAILY_LIMIT);
  expect((await askQuestion(await createUser())).status).toBe(200);
});

describe('DELETE /ai/threads/:id', () => {
  test("erases only the user's own thread, also after premium has lapsed", async () => {
    const [user, otherUser] = await Promise.all([createUser(), createUser()]);
    const threadId = createRecordId();
    await askQuestion(user, { threadId, text: 'Erased question' });
    await askQuestion(user, { text: 'Retained question' });
    await otherUser.request('DELETE', `/ai/threads/${threadId}`);
    expect(await listMessageTexts(user)).toHaveLength(4);

    await server.admin.grantPremium(user.userId, 0);
    expectError(await askQuestion(user), 403, 'premium_required');
    expectError(await requestPatterns(user), 403, 'premium_required');
    await user.request('DELETE', `/ai/threads/${threadId}`);
    expect(await listMessageTexts(user)).toEqual(['Retained question', DEFAULT_REPLY]);
    expect(await findTablesContaining(server.database, 'Erased question')).toEqual([]);
  });

  test('discards an answer that arrives after the deletion', async () => {
    const user = await createUser();
    const threadId = createRecordId();
    await askQuestion(user, { threadId });
    const finishRequest = await startPendingRequest(() => askQuestion(user, { threadId }));
    await user.request('DELETE', `/ai/threads/${threadId}`);
    expectError(await finishRequest(), 410, 'thread_deleted');
    expect(await listMessageTexts(user)).toEqual([]);
  });
});

describe('POST /ai/patterns', () => {
  test('needs 3 cycles with symptoms, and sends only counts by phase', async () => {
    const user = await createUser('cycle', [...[66, 38].flatMap(createCycle), createPeriod(10)]);
    expect((await requestPatterns(user)).body).toEqual({ cycleCount: 2, statements: [] });
    expect(modelServer.requests).toEqual([]);

    await user.push([createDayLog(9, ['cramps']), createDayLog(12, ['bloating'])]);
    modelServer.handler = (response) =>
      response.end(createCompletion('## Patterns\nI found:\n\n1. **Cramps** recur.\n- No more.'));
    expect((await requestPatterns(user)).body).toEqual({
      cycleStart: addDays(TODAY, -10),
      cycleCount: 3,
      statements: ['Cramps recur.', 'No more.'],
    });
    const { phases } = JSON.parse(getLastPrompt()[1].content);
    expect(Object.fromEntries(phases.map(({ phase, symptoms }) => [phase, symptoms]))).toEqual({
      menstrual: [{ symptom: 'cramps', dayCount: 3, cycleCount: 3 }],
      follicular: [],
      ovulatory: [],
      luteal: [{ symptom: 'bloating', dayCount: 1, cycleCount: 1 }],
    });
    expectNoIdentifiers(user);
  });

  test('reads only the 2,000 day logs that were written last', async () => {
    const user = await createUser('cycle', [createDayLog(5, ['headache'])]);
    const emptyLogs = range(2000).map(() => createDayLog(1, []));
    await server.admin.pushChanges(user.userId, [
      ...emptyLogs,
      ...[66, 38, 10].flatMap(createCycle),
    ]);
    expect((await requestPatterns(user)).body.cycleCount).toBe(3);
    expect(getLastPrompt()[1].content).not.toContain('headache');
  });

  test('calls the model once per cycle', async () => {
    const user = await createUser('cycle', [84, 56, 28].flatMap(createCycle));
    const [{ body: expected }] = await Promise.all(range(3).map(() => requestPatterns(user)));
    await user.push([createDayLog(1, ['headache'])]);
    expect((await requestPatterns(user)).body).toEqual(expected);
    expect(modelServer.requests).toHaveLength(1);

    await user.push([createPeriod(0)]);
    expect((await requestPatterns(user)).body.cycleStart).toBe(TODAY);
    expect(modelServer.requests).toHaveLength(2);
  });

  test('does not cache a reply without a statement', async () => {
    const user = await createUser('cycle', [66, 38, 10].flatMap(createCycle));
    modelServer.handler = (response) => response.end(createCompletion('# Patterns\n---'));
    expectError(await requestPatterns(user), 502, 'model_failed');
    modelServer.handler = (response) => response.end(createCompletion('Cramps recur.'));
    expect((await requestPatterns(user)).body.statements).toEqual(['Cramps recur.']);
  });
});

describe('account deletion', () => {
  test('removes chats and pattern statements', async () => {
    const user = await createUser('cycle', [66, 38, 10].flatMap(createCycle));
    const reply = 'Reply to a deleted account';
    modelServer.handler = (response) => response.end(createCompletion(reply));
    await Promise.all([askQuestion(user), requestPatterns(user)]);
    expect(await findTablesContaining(server.database, reply)).toEqual([
      'pattern_summaries',
      'records',
    ]);
    await user.request('DELETE', '/account');
    expect(await findTablesContaining(server.database, reply)).toEqual([]);
    expect(await findTablesContaining(server.database, user.userId)).toEqual([]);
  });

  test.each([
    ['an answer', askQuestion],
    ['pattern statements', requestPatterns],
  ])('discards %s in flight', async (_name, sendRequest) => {
    const user = await createUser('cycle', [66, 38, 10].flatMap(createCycle));
    const finishRequest = await startPendingRequest(() => sendRequest(user));
    await user.request('DELETE', '/account');
    expectError(await finishRequest(), 401, 'unauthorized');
    expect(await findTablesContaining(server.database, user.userId)).toEqual([]);
  });
});
