import { Agent } from 'node:http';
import path from 'node:path';
import {
  build,
  createServer,
  mergeConfig,
  preview,
  type Connect,
  type InlineConfig,
  type PreviewServer,
  type ViteDevServer,
} from 'vite';
import { API_PATH } from '../protocol';
import { createOfflineSwitch } from './offlineSwitch';
import { BUILD_DIRECTORY, viteConfig } from './viteConfig';

/** Below the 5 s after which a Node server closes an idle connection by default. */
const IDLE_SOCKET_TIMEOUT_MS = 4000;

interface PreviewOptions {
  apiUrl: string;
  /** Default: a free port. */
  port?: number;
  middlewares?: Connect.NextHandleFunction[];
}

export interface RunningPreview {
  url: string;
  close(): Promise<void>;
}

function createServerConfig({ apiUrl, port = 0, middlewares = [] }: PreviewOptions): InlineConfig {
  const serverOptions = {
    host: '127.0.0.1',
    port,
    strictPort: true,
    cors: false,
    proxy: {
      [`${API_PATH}/`]: {
        target: apiUrl,
        agent: new Agent({ keepAlive: true, timeout: IDLE_SOCKET_TIMEOUT_MS }),
        rewrite: (requestPath: string) => requestPath.slice(API_PATH.length),
      },
    },
  };
  function addMiddlewares(server: ViteDevServer | PreviewServer): void {
    for (const middleware of [createOfflineSwitch(), ...middlewares]) {
      server.middlewares.use(middleware);
    }
  }
  return {
    ...viteConfig,
    // A test's server must not replace the dependency cache of a running preview.
    cacheDir: path.join(BUILD_DIRECTORY, `vite-cache-${port}`),
    server: serverOptions,
    preview: serverOptions,
    plugins: [
      {
        name: 'moonwren-dev-routes',
        configureServer: addMiddlewares,
        configurePreviewServer: addMiddlewares,
      },
    ],
  };
}

function toRunningPreview(server: ViteDevServer | PreviewServer): RunningPreview {
  const url = server.resolvedUrls?.local[0];
  if (!url) {
    throw new Error('The preview server has no loopback address');
  }
  return { url: new URL(url).origin, close: () => server.close() };
}

/** Serves the app and the dev panel from source, and reloads them when a file changes. */
export async function serveSource(options: PreviewOptions): Promise<RunningPreview> {
  const server = await createServer(createServerConfig(options));
  return toRunningPreview(await server.listen());
}

/** Writes a production build of the app, without the dev panel, to `outputDirectory`. */
export async function buildPreview(outputDirectory: string): Promise<void> {
  await build(mergeConfig(viteConfig, { build: { outDir: outputDirectory } }));
}

/** Asset names hold a content hash. A revalidation would make Chromium discard its compiled code. */
const cacheAssets: Connect.NextHandleFunction = (request, response, next) => {
  if (request.url?.startsWith('/assets/')) {
    response.setHeader('Cache-Control', 'max-age=31536000, immutable');
  }
  next();
};

export async function serveBuild(
  outputDirectory: string,
  options: Omit<PreviewOptions, 'middlewares'>,
): Promise<RunningPreview> {
  const config = mergeConfig(createServerConfig({ ...options, middlewares: [cacheAssets] }), {
    build: { outDir: outputDirectory },
  });
  return toRunningPreview(await preview(config));
}
