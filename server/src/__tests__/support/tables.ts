import { readdirSync } from 'node:fs';
import path from 'node:path';

function loadModules(directoryName) {
  const directory = path.join(__dirname, '..', directoryName);
  return readdirSync(directory).map((fileName) =>
    jest.requireActual(path.join(directory, fileName)),
  );
}

/**
 * From collections/*.ts: `{ collection, policy, getFields(family) }`. `getFields` returns the
 * fields of a valid record of the family's owner; `policy` is a key of the access test's table.
 */
export const COLLECTION_ROWS = loadModules('collections').flatMap(({ rows }) => rows);

/**
 * From routes/*.ts: `{ route, variant?, expected, createRequest?(family) }`. `createRequest` returns
 * `{ path?, body?, headers? }` for the owner's data; `expected` is the status for each role.
 */
export const ROUTE_ROWS = loadModules('routes').flatMap(({ rows }) => rows);

export async function buildRequest({ route, createRequest }, family) {
  const [method, routePath] = route.split(' ');
  return { method, path: routePath, ...(await createRequest?.(family)) };
}
