import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
export const APP_DIRECTORY = path.join(REPOSITORY_ROOT, 'app');
/** The Gradle files and the Podfile expect every package to be hoisted to this directory. */
export const NODE_MODULES = path.join(REPOSITORY_ROOT, 'node_modules');
