// Serves one copy of Metro's bundle to every page of a run, whatever is edited meanwhile. It uses HTTP
// because fulfilling a route sends all 20 MB through the DevTools protocol, which takes seconds.
import { once } from 'node:events';
import { createServer } from 'node:http';

import pMemoize from 'p-memoize';

import { LOOPBACK_HOST } from '../addresses.js';

export const BUNDLE_TIMEOUT_MS = 600_000;

async function serveCopy(route) {
  const response = await route.fetch({ timeout: BUNDLE_TIMEOUT_MS });
  const body = await response.body();
  const server = createServer((_request, serverResponse) => {
    serverResponse
      .writeHead(response.status(), { 'Content-Type': 'text/javascript; charset=utf-8' })
      .end(body);
  });
  await once(server.listen(0, LOOPBACK_HOST).unref(), 'listening');
  return `http://${LOOPBACK_HOST}:${server.address().port}`;
}

const getCopyUrl = pMemoize(serveCopy, { cacheKey: ([route]) => route.request().url() });

export function routeBundlesToCache(page) {
  return page.route(/\.bundle\?/, async (route) => route.continue({ url: await getCopyUrl(route) }));
}
