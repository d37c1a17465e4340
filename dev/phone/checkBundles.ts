import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { checkNativeLibraries } from './nativeLibraries';
import { REPOSITORY_ROOT } from './paths';
import { checkReleaseBundle } from './releaseBundle';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'build/phone');
const BYTES_PER_MEGABYTE = 1_000_000;

async function checkPlatform(platform: string): Promise<void> {
  const [sizeBytes, libraryCount] = await Promise.all([
    checkReleaseBundle(platform, OUTPUT_DIRECTORY),
    checkNativeLibraries(platform, OUTPUT_DIRECTORY),
  ]);
  const megabytes = (sizeBytes / BYTES_PER_MEGABYTE).toFixed(2);
  console.log(
    `${platform}: ${megabytes} MB bundle compiled, ${libraryCount} native libraries resolved`,
  );
}

async function checkBundles(): Promise<void> {
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await Promise.all(['android', 'ios'].map(checkPlatform));
}

checkBundles().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
