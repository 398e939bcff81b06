import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';

import {
  createProviderRoutes,
  getProviderEnvironment,
} from './provider-routes';
import { googleCalendar } from './providers/google-calendar';
import { reddit } from './providers/reddit';
import { slack } from './providers/slack';
import { spotify } from './providers/spotify';
import { youtube } from './providers/youtube';
import {
  createSuggestionRoutes,
  getSuggestionEnvironment,
} from './suggestions';
import { createSwitchRoutes, injectFaults, type Switches } from './switches';

const PROVIDERS = [spotify, youtube, googleCalendar, slack, reddit];
const MAX_RECORDED_REQUESTS = 2000;

export interface Upstream {
  url: string;
  /** The variables that point the Go server at this stand-in. */
  serverEnvironment: Record<string, string>;
  close(): Promise<void>;
}

/** An entry of `GET /requests`. */
export interface RecordedRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  headers: Record<string, string>;
}

function createApp(): Hono {
  const switches: Switches = { fault: 'none' };
  const requests: RecordedRequest[] = [];
  const app = new Hono();

  // Registered ahead of the middleware, so that control requests are never recorded.
  app.route('/switches', createSwitchRoutes(switches));
  app.get('/requests', c => c.json(requests));

  app.use(async (c, next) => {
    const { method, path } = c.req;
    requests.push({
      method,
      path,
      query: c.req.query(),
      headers: c.req.header(),
    });
    if (requests.length > MAX_RECORDED_REQUESTS) {
      requests.shift();
    }
    await next();
  });
  app.use('/suggest/*', injectFaults(switches));
  app.route('/suggest', createSuggestionRoutes(switches));
  for (const provider of PROVIDERS) {
    app.route(`/${provider.id}`, createProviderRoutes(provider, switches));
  }
  return app;
}

/** Starts the stand-in for every provider and suggestion service on loopback. Port 0 takes a free port. */
export async function startUpstream(port: number): Promise<Upstream> {
  const server = createServer(
    getRequestListener(createApp().fetch, { overrideGlobalObjects: false }),
  );
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    url,
    serverEnvironment: Object.assign(
      getSuggestionEnvironment(`${url}/suggest`),
      ...PROVIDERS.map(provider =>
        getProviderEnvironment(provider, `${url}/${provider.id}`),
      ),
    ),
    async close(): Promise<void> {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}
