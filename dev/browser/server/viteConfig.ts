import path from 'node:path';
import type { InlineConfig } from 'vite';
import { compilerOptions } from '../../../tsconfig.base.json';

const BROWSER_DIRECTORY = path.resolve(__dirname, '..');
const REPOSITORY_DIRECTORY = path.resolve(BROWSER_DIRECTORY, '../..');
export const BUILD_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'build');

/** Libraries ship their react-native-web renderers as `.web.js` files. */
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
/** react-native-markdown-display ships JSX in `.js` files. */
const moduleTypes = { '.js': 'jsx' } as const;

const sourceAliases = Object.entries(compilerOptions.paths).flatMap(([pattern, targets]) =>
  targets.map((target) => ({
    find: path.dirname(pattern),
    replacement: path.join(REPOSITORY_DIRECTORY, path.dirname(target)),
  })),
);

export const viteConfig: InlineConfig = {
  configFile: false,
  envDir: false,
  root: BROWSER_DIRECTORY,
  appType: 'mpa',
  logLevel: 'warn',
  clearScreen: false,
  define: { global: 'globalThis' },
  resolve: {
    extensions,
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }, ...sourceAliases],
  },
  optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions } } },
  build: {
    emptyOutDir: true,
    reportCompressedSize: false,
    // The app is one bundle, as on a phone.
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      moduleTypes,
      onLog: (level, log, handleLog) =>
        log.code === 'MODULE_LEVEL_DIRECTIVE' ? undefined : handleLog(level, log),
    },
  },
};
