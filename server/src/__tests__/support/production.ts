import { pino } from 'pino';
import { startProductionServer } from '../../../../dev/testing/productionServer';
import { createTestClient } from '../../../../dev/testing/testClient';
import { createTestDatabase } from '../../../../dev/testing/testDatabase';
import { openAdmin } from '../../administration/operations';

/** Gives the test file a database, and stops every instance that `startInstance` started on it. */
export function setUpProduction() {
  const instances = [];
  const production = {
    async startInstance(environment = {}) {
      const { admin, database } = production;
      const instance = await startProductionServer({ databaseUrl: database.url, environment });
      instances.push(instance);
      return {
        ...instance,
        admin,
        database,
        createClient: (email) => createTestClient(admin, instance.url, email),
      };
    },
  };
  beforeAll(async () => {
    production.database = await createTestDatabase();
    production.admin = await openAdmin({
      databaseUrl: production.database.url,
      logger: pino({ enabled: false }),
    });
  });
  afterAll(async () => {
    await Promise.all(instances.map((instance) => instance.stop('SIGKILL')));
    await production.admin.close();
    await production.database.drop();
  });
  return production;
}
