import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { WEB_EXPORT_DIRECTORY } from './exportWebApp';

/** Serves the web export on a free loopback port. Every route falls back to index.html. */
export async function serveWebApp() {
  const app = new Hono().use(
    serveStatic({ root: WEB_EXPORT_DIRECTORY }),
    serveStatic({ root: WEB_EXPORT_DIRECTORY, path: 'index.html' }),
  );
  const server = serve({ fetch: app.fetch, hostname: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, close: () => server.close() };
}
