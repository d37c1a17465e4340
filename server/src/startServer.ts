import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import { SECOND_MS } from '@moonwren/core';
import { createAdmin, type Admin } from './administration/operations';
import type { ServerDependencies } from './context';
import { connectDatabase, type DatabaseOptions } from './database/database';
import { migrateDatabase } from './database/migrate';
import { createApp } from './http/app';
import { createRateLimiter, type RateLimits } from './http/rateLimiter';
import { scheduleMaintenance } from './maintenance/maintenance';
import { startChangeFeed } from './sync/changeFeed';

/** Longer than the usual 60 s idle timeout of a proxy, which would otherwise reuse a closed socket. */
const KEEP_ALIVE_TIMEOUT_MS = 65 * SECOND_MS;
const SHUTDOWN_TIMEOUT_MS = 15 * SECOND_MS;
const IDLE_POLL_INTERVAL_MS = 20;

export interface ServerOptions extends ServerDependencies, DatabaseOptions {
  host: string;
  /** 0 selects a free port. */
  port: number;
  /** Express's `trust proxy`: a hop count, or a list of addresses and subnets. */
  trustProxy?: number | string;
  rateLimits?: Partial<RateLimits>;
}

export interface RunningServer {
  url: string;
  admin: Admin;
  /** Answers waiting pulls, lets other requests finish, then disconnects from the database. */
  close(): Promise<void>;
}

async function drainConnections(server: Server): Promise<void> {
  // `close` ends only the connections that are idle when it is called.
  const idlePoll = setInterval(() => server.closeIdleConnections(), IDLE_POLL_INTERVAL_MS);
  const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await new Promise((resolve) => server.close(resolve));
  clearInterval(idlePoll);
  clearTimeout(timeout);
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { databaseUrl, authSecret, host, logger } = options;
  await migrateDatabase(databaseUrl);
  const database = connectDatabase(options);
  const rateLimiter = createRateLimiter(database.pool, authSecret, options.rateLimits);
  const changeFeed = startChangeFeed(databaseUrl, logger);
  const stopMaintenance = scheduleMaintenance(database, logger);
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS });

  let closing: Promise<void> | undefined;
  function close(): Promise<void> {
    closing ??= Promise.all([drainConnections(server), changeFeed.close(), stopMaintenance()]).then(
      () => database.pool.end(),
    );
    return closing;
  }

  try {
    server.on(
      'request',
      createApp({ ...options, database, changeFeed, rateLimiter }, options.trustProxy),
    );
    await once(server.listen(options.port, host), 'listening');
  } catch (error) {
    await close();
    throw error;
  }
  const { port } = server.address() as AddressInfo;
  return {
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${port}`,
    admin: createAdmin(database),
    close,
  };
}
