import express from 'express';
import { issueSignIn } from '../../seed/seedAccount';
import { getTestLoginEmail, TEST_LOGINS } from '../../seed/testLoginList';
import { deleteTestLogins, seedTestLogins } from '../../seed/testLogins';
import type { DevServer } from '../../server/devServer';
import { DEV_ROUTES } from '../protocol';

export function createPanelRoutes(server: DevServer) {
  const routes = express();

  routes.get(DEV_ROUTES.mailbox, (_request, response) => {
    response.json(server.mailbox.listMessages());
  });

  routes.get(DEV_ROUTES.testLogins, async (_request, response) => {
    const users = await Promise.all(
      TEST_LOGINS.map(({ name }) => server.admin.findAccount(getTestLoginEmail(name))),
    );
    response.json(users.filter(Boolean));
  });

  routes.put(DEV_ROUTES.testLogins, async (_request, response) => {
    await deleteTestLogins(server);
    await seedTestLogins(server);
    response.sendStatus(204);
  });

  for (const { name } of TEST_LOGINS) {
    routes.post(`${DEV_ROUTES.testLogins}/${name}`, async (_request, response) => {
      response.json(await issueSignIn(server.admin, getTestLoginEmail(name)));
    });
  }

  return routes;
}
