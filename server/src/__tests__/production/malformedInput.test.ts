import { gzipSync } from 'node:zlib';
import { chunk, isPlainObject, uniqBy } from 'es-toolkit';
import fc from 'fast-check';
import { setUpModelServer } from '../../ai/__tests__/modelServer';
import { createChange, createFamily } from '../support/fixtures';
import { setUpProduction } from '../support/production';
import { buildRequest, COLLECTION_ROWS, ROUTE_ROWS } from '../support/tables';

const SEED = 1;
const DEEP_JSON = '['.repeat(30_000) + ']'.repeat(30_000);
const OVERSIZED_BODY = Buffer.from(JSON.stringify({ text: 'x'.repeat(16 * 2 ** 20) }));
const PLACEHOLDER = '__VALUE__';

const JSON_VALUES = [
  ...[
    null,
    true,
    -1,
    0.5,
    1e308,
    '',
    '\0',
    'a\0b@example.com',
    '\ud800',
    '\udc00x',
    "'; --",
    'x'.repeat(20_000),
    '0000-00-00',
    '2025-02-30',
    '0000-01-01T00:00:00+23:59',
    '9999-12-31T23:59:59-23:59',
    [],
    [null],
    ['\0'],
    { '\0': '\ud800' },
    { toString: 1 },
    ...fc.sample(fc.jsonValue({ stringUnit: 'binary' }), { seed: SEED, numRuns: 8 }),
  ].map((value) => JSON.stringify(value)),
  '1e999',
  '{"__proto__":{"deleted":true}}',
  '['.repeat(3900) + ']'.repeat(3900),
  DEEP_JSON,
];
const URL_VALUES = [
  '%00',
  '%ED%A0%80',
  '%',
  '%FF',
  '-1',
  '1e999',
  '..%2F..',
  "'",
  'W1tdXQ',
  'x'.repeat(8000),
];

const MALFORMED_BODIES = [
  ...['', '{', 'null', '[]', '"text"', '\0', DEEP_JSON].map((text) => [Buffer.from(text)]),
  ...fc.sample(fc.uint8Array({ minLength: 1 }), { seed: SEED, numRuns: 5 }).map((bytes) => [bytes]),
  [Buffer.from('{}'), { 'content-type': 'text/plain' }],
  [Buffer.from('{}'), { 'content-type': 'application/json; charset=unknown' }],
  [Buffer.from('{}'), { 'content-encoding': 'gzip' }],
  [gzipSync(OVERSIZED_BODY), { 'content-encoding': 'gzip' }],
  [OVERSIZED_BODY],
];

const production = setUpProduction();
const modelServer = setUpModelServer();
let server;

beforeAll(async () => {
  server = await production.startInstance({ LLM_BASE_URL: modelServer.baseUrl });
});

/** Returns JSON texts of `object` in which one field at a time holds each of `JSON_VALUES`. */
function mutateFields(object, extraFields = []) {
  return [...Object.keys(object), ...extraFields].flatMap((field) =>
    JSON_VALUES.map((value) =>
      JSON.stringify({ ...object, [field]: PLACEHOLDER }).replace(`"${PLACEHOLDER}"`, () => value),
    ),
  );
}

/** Returns `path` with one path or query parameter at a time set to each of `URL_VALUES`. */
function mutateParameters(route, path) {
  const routeSegments = route.split(' ')[1].split('/');
  const [pathname, query = ''] = path.split('?');
  const pathValues = pathname
    .split('/')
    .filter((_segment, index) => routeSegments[index].startsWith(':'));
  const targets = [...pathValues.map((value) => `/${value}`), ...(query.match(/[=][^&]*/g) ?? [])];
  return targets.flatMap((target) =>
    URL_VALUES.map((value) => path.replace(target, () => target[0] + value)),
  );
}

function expectClientError({ status, body }) {
  expect({ statusClass: Math.floor(status / 100), body }).toEqual({
    statusClass: 4,
    body: { error: { code: expect.any(String), message: expect.any(String) } },
  });
}

test.each(uniqBy(ROUTE_ROWS, ({ route }) => route))('$route', async (row) => {
  const family = await createFamily(server);
  const { method, path, body, headers } = await buildRequest(row, family);
  const { request } = family.owner;
  for (const malformedPath of mutateParameters(row.route, path)) {
    expectClientError(await request(method, malformedPath, body, headers));
  }
  for (const [malformedBody, malformedHeaders] of body ? MALFORMED_BODIES : []) {
    expectClientError(
      await request(method, path, malformedBody, { ...headers, ...malformedHeaders }),
    );
  }
  // Some mutations are valid input, such as any text for a token.
  for (const text of isPlainObject(body) ? mutateFields(body) : []) {
    const response = await request(method, path, Buffer.from(text), headers);
    expect(response.status).toBeLessThan(500);
  }
  for (const authorization of row.expected.signedOut === 401
    ? ['Bearer', 'Basic a', `Bearer ${'ÿ'.repeat(4000)}`]
    : []) {
    expectClientError(await request(method, path, body, { ...headers, authorization }));
  }
  expect((await request('GET', '/health')).status).toBe(200);
});

test.each(COLLECTION_ROWS)(
  'malformed $collection records each get a result',
  async ({ collection, getFields }) => {
    const family = await createFamily(server);
    const records = mutateFields(createChange(collection, getFields(family)).record, [
      'note',
      'end',
      'segments',
    ]);
    for (const batch of chunk(records, 200)) {
      const changes = batch.map((record) => `{"collection":"${collection}","record":${record}}`);
      const { status, body } = await family.owner.request(
        'POST',
        '/sync/push',
        Buffer.from(`{"changes":[${changes}]}`),
      );
      expect([status, body.results?.length]).toEqual([200, batch.length]);
    }
    expect((await family.owner.request('GET', '/sync/pull')).status).toBe(200);
  },
);
