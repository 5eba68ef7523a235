import { once } from 'node:events';
import { createServer as createHttpServer, type RequestListener, type Server } from 'node:http';
import { createServer as createHttpsServer } from 'node:https';
import type { AddressInfo } from 'node:net';

import { generate } from 'selfsigned';

import {
  createDamagedPdf,
  createEncryptedPdf,
  createInteractivePdf,
  createSectorMapPdf,
} from './sample-pdfs';

export interface PdfServer {
  /** An https origin on loopback, with a self-signed certificate. */
  url: string;
  /** The path of every request so far. */
  requestedPaths: string[];
  stop(): void;
}

async function listenOnLoopback(server: Server): Promise<string> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** Serves good and bad PDF maps; the routes below say which. */
export async function startPdfServer(): Promise<PdfServer> {
  const { private: key, cert } = await generate([{ name: 'commonName', value: '127.0.0.1' }], {
    keyType: 'ec',
    algorithm: 'sha256',
  });
  const httpsServer = createHttpsServer({ key, cert });
  const httpServer = createHttpServer();
  const url = `https://${await listenOnLoopback(httpsServer)}`;
  const insecureUrl = `http://${await listenOnLoopback(httpServer)}`;
  const requestedPaths: string[] = [];

  const createBodies: Record<string, () => Uint8Array | string | Promise<Uint8Array>> = {
    '/Sector_B_damage_map.pdf': createSectorMapPdf,
    '/interactive.pdf': () => createInteractivePdf(`${url}/link-target`),
    '/encrypted.pdf': createEncryptedPdf,
    '/damaged.pdf': createDamagedPdf,
    '/web-page.pdf': () => '<!doctype html><title>Sign in</title>',
  };

  const handleRequest: RequestListener = async ({ url: path = '' }, response) => {
    requestedPaths.push(path);
    // The dev app downloads from a browser, which a phone's HTTP client is not.
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Content-Type', 'application/pdf');
    const createBody = createBodies[path];
    if (createBody) {
      response.end(await createBody());
    } else if (path === '/insecure-redirect.pdf') {
      response.writeHead(302, { Location: `${insecureUrl}/Sector_B_damage_map.pdf` }).end();
    } else if (path === '/stalled.pdf') {
      response.writeHead(200, { 'Content-Length': 12_400_000 });
      response.write(Buffer.alloc(4_600_000, '%PDF-1.7\n'));
    } else {
      response.writeHead(404).end();
    }
  };
  httpsServer.on('request', handleRequest);
  httpServer.on('request', handleRequest);

  return {
    url,
    requestedPaths,
    stop() {
      for (const server of [httpsServer, httpServer]) server.close().closeAllConnections();
    },
  };
}
