import { once } from 'node:events';
import { Agent, createServer, request as sendRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';

/**
 * A loopback proxy between one device and the test server. `proxy.selectFault(request)` may return
 * `'dropRequest'`, `'dropReply'`, `{ status, body }` to answer in the server's place, or
 * `{ holdReply }` to delay the server's reply until that function's promise resolves.
 */
export async function startFaultProxy(serverUrl) {
  const agent = new Agent({ keepAlive: true });
  const proxy = { url: '', requests: [], selectFault: undefined, close };

  async function forwardRequest(incoming, outgoing) {
    const url = new URL(incoming.url, serverUrl);
    const body = await buffer(incoming);
    const request = { path: url.pathname, query: Object.fromEntries(url.searchParams), body };
    proxy.requests.push(request);
    const fault = proxy.selectFault?.(request);
    if (fault === 'dropRequest') {
      return outgoing.destroy();
    }
    if (fault?.status) {
      return outgoing.writeHead(fault.status).end(fault.body);
    }
    const upstream = sendRequest(url, {
      agent,
      method: incoming.method,
      headers: incoming.headers,
    });
    const abortUpstream = () => upstream.destroy();
    outgoing.once('close', abortUpstream);
    upstream.on('error', () => outgoing.destroy());
    const [reply] = await once(upstream.end(body), 'response');
    const replyBody = await buffer(reply);
    outgoing.off('close', abortUpstream);
    await fault?.holdReply?.();
    return fault === 'dropReply'
      ? outgoing.destroy()
      : outgoing.writeHead(reply.statusCode, reply.headers).end(replyBody);
  }

  const server = createServer({ keepAliveTimeout: 0 }, (incoming, outgoing) => {
    forwardRequest(incoming, outgoing).catch(() => outgoing.destroy());
  });

  function close() {
    server.close();
    server.closeAllConnections();
    agent.destroy();
  }

  await once(server.listen(0, '127.0.0.1'), 'listening');
  proxy.url = `http://127.0.0.1:${server.address().port}`;
  return proxy;
}

/** Applies `fault` to the next request for `path`. */
export function injectFaultOnce(proxy, path, fault) {
  proxy.selectFault = (request) => {
    if (request.path !== path) {
      return undefined;
    }
    proxy.selectFault = undefined;
    return fault;
  };
}

/** Resolves, once the server has answered the next request for `path`, with a release function. */
export function holdNextReply(proxy, path) {
  return new Promise((resolve) =>
    injectFaultOnce(proxy, path, { holdReply: () => new Promise((release) => resolve(release)) }),
  );
}
