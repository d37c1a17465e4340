import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { APP_DIRECTORY } from './paths';

/** Runs `executable` in app/ and resolves with its standard output. */
export async function runCommand(
  executable: string,
  commandArguments: string[],
  environment: Record<string, string> = {},
): Promise<string> {
  const { stdout } = await promisify(execFile)(executable, commandArguments, {
    cwd: APP_DIRECTORY,
    env: { ...process.env, ...environment },
  });
  return stdout;
}
