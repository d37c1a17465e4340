import { once } from 'node:events';
import { createServer } from 'node:net';
import { createTestDatabase } from '../../testing/testDatabase';
import { ensureDatabase } from '../database';

test('ensureDatabase creates a missing database and keeps an existing one', async () => {
  const database = await createTestDatabase();
  try {
    await database.drop();
    await ensureDatabase(database.url);
    await database.query('create table items as select 1 as id');
    await ensureDatabase(database.url);
    expect(await database.query('table items')).toEqual([{ id: 1 }]);
  } finally {
    await database.drop();
  }
});

test('ensureDatabase names the address, but not the password, when no server answers', async () => {
  const server = createServer((socket) => socket.destroy());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const address = `127.0.0.1:${server.address().port}`;
  const error = await ensureDatabase(`postgres://user:secret@${address}/moonwren`).catch(
    (reason) => reason,
  );
  server.close();
  expect(error.message).toContain(`Cannot connect to PostgreSQL at ${address}`);
  expect(error.message).not.toContain('secret');
});
