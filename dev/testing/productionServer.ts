import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';

const REPOSITORY_DIRECTORY = path.join(__dirname, '../..');
const LISTENING_URL = /"url":"([^"]+)"/;
/** Shared, so that instances started by one process accept each other's sign-in codes. */
const AUTH_SECRET = randomUUID();

export interface ProductionServer {
  url: string;
  pid: number;
  /** Everything written to stdout and stderr so far. */
  getOutput(): string;
  /** Resolves with the exit code, or `null` if `signal` killed the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

interface ProductionServerOptions {
  databaseUrl: string;
  /** Overrides settings. A caller that requests sign-in codes sets `SMTP_URL`. */
  environment?: Record<string, string>;
}

/** Runs the entry point of `npm start` as a child process on a free loopback port. */
export async function startProductionServer({
  databaseUrl,
  environment,
}: ProductionServerOptions): Promise<ProductionServer> {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], {
    cwd: REPOSITORY_DIRECTORY,
    env: {
      PATH: process.env.PATH,
      DATABASE_URL: databaseUrl,
      AUTH_SECRET,
      SMTP_URL: 'smtp://smtp.invalid',
      MAIL_FROM: 'moonwren@example.com',
      PORT: '0',
      ...environment,
    },
  });
  const exit = once(child, 'close');
  let output = '';
  child.stderr.on('data', (data) => (output += data));
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', (data) => {
      output += data;
      const listeningUrl = LISTENING_URL.exec(output)?.[1];
      if (listeningUrl) {
        resolve(listeningUrl);
      }
    });
    exit.then(
      () => reject(new Error(`The server exited with code ${child.exitCode}: ${output}`)),
      reject,
    );
  });
  return {
    url,
    pid: Number(child.pid),
    getOutput: () => output,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exit;
      return child.exitCode;
    },
  };
}
