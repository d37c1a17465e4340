import { startDevServer, type DevServer, type DevServerOptions } from '../server/devServer';
import { createTestClient, type TestClient } from './testClient';
import { createTestDatabase, type TestDatabase } from './testDatabase';

export interface TestServer extends DevServer {
  database: TestDatabase;
  /** Signs in `email`, or a new account. */
  createClient(email?: string): Promise<TestClient>;
}

/** Starts a dev server on a free port and a database of its own, which `close` drops. */
export async function startTestServer(
  overrides: Partial<Omit<DevServerOptions, 'databaseUrl'>> = {},
): Promise<TestServer> {
  const database = await createTestDatabase();
  const server = await startDevServer({ port: 0, ...overrides, databaseUrl: database.url }).catch(
    async (error: unknown) => {
      await database.drop();
      throw error;
    },
  );
  return {
    ...server,
    database,
    createClient: (email) => createTestClient(server.admin, server.url, email),
    async close() {
      await server.close();
      await database.drop();
    },
  };
}
