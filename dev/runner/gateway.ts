import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';

import { createProxyServer } from 'httpxy';
import sirv from 'sirv';

interface GatewayOptions {
  /** 0 chooses a free port. */
  port: number;
  serverUrl: string;
  app: { metroUrl: string } | { exportDirectory: string };
}

export interface Gateway {
  url: string;
  stop(): void;
}

/**
 * Serves the browser preview and the API from one origin. A phone has no same-origin policy, so the
 * server sends no CORS headers.
 */
export async function startGateway({ port, serverUrl, app }: GatewayOptions): Promise<Gateway> {
  const proxy = createProxyServer({});

  function forwardTo(target: string) {
    return (request: IncomingMessage, response: ServerResponse) => {
      // A stopped server must look like a lost connection to the app, not like a 502.
      proxy.web(request, response, { target }).catch(() => response.destroy());
    };
  }

  const serveApi = forwardTo(serverUrl);
  const serveApp =
    'metroUrl' in app
      ? forwardTo(app.metroUrl)
      : sirv(app.exportDirectory, { single: true, dotfiles: true, ignores: false, etag: true });

  const server = createServer((request, response) =>
    request.url?.startsWith('/api/') ? serveApi(request, response) : serveApp(request, response),
  );
  if ('metroUrl' in app) {
    server.on('upgrade', (request, socket: Socket, head) => {
      proxy.ws(request, socket, { target: app.metroUrl }, head).catch(() => socket.destroy());
    });
  }
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
