import { Router } from 'express';
import { getUserId } from '../auth/middleware';
import type { ServerContext } from '../context';
import { deleteAccount } from './deleteAccount';

export function createAccountRouter({ authSecret, database }: ServerContext): Router {
  return Router().delete('/account', async (_request, response) => {
    await database.runTransaction((transaction) =>
      deleteAccount(transaction, authSecret, getUserId(response)),
    );
    response.status(204).end();
  });
}
