import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { requireAccessToken } from '../auth/middleware';
import type { ServerContext } from '../context';
import { createErrorHandler, HttpError } from './errors';
import { AUTHENTICATED_ROUTERS, PUBLIC_ROUTERS } from './routers';

export function createApp(context: ServerContext, trustProxy: number | string = 0): Express {
  const app = express();
  app.set('trust proxy', trustProxy);
  app.set('etag', false);
  app.use(helmet(), compression(), (_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  app.use(PUBLIC_ROUTERS.map((createRouter) => createRouter(context)));
  app.use(requireAccessToken(context.database));
  app.use(AUTHENTICATED_ROUTERS.map((createRouter) => createRouter(context)));
  app.use(() => {
    throw new HttpError(404, 'not_found', 'No route matches the method and path');
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
