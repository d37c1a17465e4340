import type { BrowserContext } from '@playwright/test';

const LOCAL_PROTOCOLS = ['data:', 'blob:', 'about:'];

/** Appends to `violations` each uncaught error, and each request to a host other than the preview's. */
export function guardContext(
  context: BrowserContext,
  previewUrl: string,
  violations: string[],
): void {
  function checkUrl(url: string): void {
    const { protocol, host } = new URL(url);
    if (!LOCAL_PROTOCOLS.includes(protocol) && host !== new URL(previewUrl).host) {
      violations.push(`Request to another host: ${url}`);
    }
  }
  context.on('request', (request) => checkUrl(request.url()));
  context.on('page', (page) => page.on('websocket', (socket) => checkUrl(socket.url())));
  context.on('weberror', (webError) => {
    const { stack, message } = webError.error();
    violations.push(`Uncaught page error: ${stack || message}`);
  });
}
