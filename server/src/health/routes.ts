import { Router } from 'express';
import type { ServerContext } from '../context';

export function createHealthRouter({ database }: ServerContext): Router {
  return Router().get('/health', async (_request, response) => {
    await database.pool.query('select 1');
    response.json({ status: 'ok' });
  });
}
