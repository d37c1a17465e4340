import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { APP_DIRECTORY, NODE_MODULES } from './paths';
import { runCommand } from './runCommand';

interface PackageManifest {
  name: string;
  dependencies?: Record<string, string>;
  codegenConfig?: { name: string; includesGeneratedCode?: boolean };
}

function readManifest(packageDirectory: string): PackageManifest {
  return JSON.parse(readFileSync(path.join(packageDirectory, 'package.json'), 'utf8'));
}

function listNativeLibraries(): PackageManifest[] {
  return Object.keys(readManifest(APP_DIRECTORY).dependencies ?? {})
    .map((name) => path.join(NODE_MODULES, name))
    .filter((directory) => existsSync(path.join(directory, 'android/src')))
    .map(readManifest);
}

async function runAutolinking(command: string, platform: string) {
  const script = path.join(NODE_MODULES, 'expo/bin/autolinking');
  return JSON.parse(
    await runCommand(process.execPath, [script, command, '--json', `--platform=${platform}`]),
  );
}

async function listLinkedLibraries(platform: string): Promise<string[]> {
  const [reactNativeConfig, expoConfig] = await Promise.all([
    runAutolinking('react-native-config', platform),
    runAutolinking('resolve', platform === 'ios' ? 'apple' : platform),
  ]);
  return [
    ...Object.keys(reactNativeConfig.dependencies),
    ...expoConfig.modules.map(({ packageName }: { packageName: string }) => packageName),
  ];
}

/** Resolves with the names of the generated files and directories, without extensions. */
async function runCodegen(platform: string, outputDirectory: string): Promise<string[]> {
  await runCommand(process.execPath, [
    path.join(NODE_MODULES, 'react-native/scripts/generate-codegen-artifacts.js'),
    `--path=${APP_DIRECTORY}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' }).map(
    (file) => path.parse(file).name,
  );
}

/** Checks autolinking and codegen for each native dependency. Resolves with their count. */
export async function checkNativeLibraries(
  platform: string,
  outputDirectory: string,
): Promise<number> {
  const [linkedNames, generatedNames] = await Promise.all([
    listLinkedLibraries(platform),
    runCodegen(platform, path.join(outputDirectory, `codegen-${platform}`)),
  ]);
  const libraries = listNativeLibraries();
  for (const { name, codegenConfig } of libraries) {
    assert(linkedNames.includes(name), `Autolinking does not resolve ${name} on ${platform}`);
    if (codegenConfig && !codegenConfig.includesGeneratedCode) {
      assert(generatedNames.includes(codegenConfig.name), `Codegen skipped ${name} on ${platform}`);
    }
  }
  return libraries.length;
}
