import { rm } from 'node:fs/promises';
import path from 'node:path';
import { buildPreview } from '../../dev/browser/server/previewServer';
import { BUILD_DIRECTORY } from '../../dev/browser/server/viteConfig';

/** Named after the runner's process, so that concurrent runs do not share a build. */
export function getTestBuildDirectory(runnerPid: number): string {
  return path.join(BUILD_DIRECTORY, `browser-tests-${runnerPid}`);
}

export default async function buildForTests() {
  const outputDirectory = getTestBuildDirectory(process.pid);
  await buildPreview(outputDirectory);
  return () => rm(outputDirectory, { recursive: true });
}
