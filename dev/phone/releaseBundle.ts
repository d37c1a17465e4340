import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { NODE_MODULES, REPOSITORY_ROOT } from './paths';
import { runCommand } from './runCommand';

const MAX_BUNDLE_BYTES = 4_500_000;
/** Constant, since the URL is part of Metro's cache key. */
const API_URL = 'https://api.moonwren.invalid';
/** Two platforms are bundled at once. */
const WORKER_COUNT = Math.ceil(availableParallelism() / 2);

const HERMESC_FILES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function assertReleaseModules(modulePaths: string[]): void {
  const relativePaths = modulePaths.map((modulePath) =>
    path.relative(REPOSITORY_ROOT, modulePath).replaceAll(path.sep, '/'),
  );
  assert(relativePaths.includes('app/index.js'), 'The source map does not list app/index.js');

  const devModules = relativePaths.filter((modulePath) => modulePath.startsWith('dev/'));
  assert(devModules.length === 0, `The release bundle contains ${devModules.join(', ')}`);

  // With a second copy of React, every hook throws at run time.
  const reactCopies = relativePaths.filter((modulePath) =>
    modulePath.endsWith('node_modules/react/index.js'),
  );
  assert(reactCopies.length === 1, `Expected one copy of React; found ${reactCopies.join(', ')}`);
}

/** Builds, inspects and compiles the release bundle. Resolves with its size in bytes. */
export async function checkReleaseBundle(
  platform: string,
  outputDirectory: string,
): Promise<number> {
  const bundleFile = path.join(outputDirectory, `${platform}.bundle`);
  const sourceMapFile = `${bundleFile}.map`;
  await runCommand(
    process.execPath,
    [
      path.join(NODE_MODULES, 'react-native/cli.js'),
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--entry-file=index.js',
      `--max-workers=${WORKER_COUNT}`,
      `--bundle-output=${bundleFile}`,
      `--sourcemap-output=${sourceMapFile}`,
    ],
    { MOONWREN_API_URL: API_URL },
  );

  assertReleaseModules(JSON.parse(await readFile(sourceMapFile, 'utf8')).sources);
  const bundle = await readFile(bundleFile);
  assert(bundle.includes(API_URL), `The ${platform} bundle does not contain MOONWREN_API_URL`);
  assert(
    bundle.length <= MAX_BUNDLE_BYTES,
    `The ${platform} bundle has ${bundle.length} bytes; the limit is ${MAX_BUNDLE_BYTES}`,
  );

  const hermesc = path.join(
    NODE_MODULES,
    `hermes-compiler/hermesc/${HERMESC_FILES[process.platform]}`,
  );
  // Optimization takes six times as long, and this bytecode is never run.
  await runCommand(hermesc, ['-emit-binary', '-w', '-O0', '-out', `${bundleFile}.hbc`, bundleFile]);
  return bundle.length;
}
