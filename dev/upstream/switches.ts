import { setTimeout as sleep } from 'node:timers/promises';

import { Hono, type MiddlewareHandler } from 'hono';
import { cors } from 'hono/cors';
import { z } from 'zod';

/** Longer than both the 4 s suggestion timeout and the 15 s sync timeout. */
const DEFAULT_DELAY_MS = 20_000;

const switchesSchema = z.object({
  fault: z.enum(['none', 'delay', '401', '500']),
  delayMs: z.int().min(0).max(120_000).optional(),
});

export type Switches = z.infer<typeof switchesSchema>;

/** Serves `GET` and `PUT` for `switches`, which it mutates in place. */
export function createSwitchRoutes(switches: Switches): Hono {
  return new Hono()
    .use(cors())
    .get('/', c => c.json(switches))
    .put('/', async c => {
      const result = switchesSchema.safeParse(
        await c.req.json().catch(() => undefined),
      );
      if (!result.success) {
        return c.json({ error: z.prettifyError(result.error) }, 400);
      }
      switches.fault = result.data.fault;
      switches.delayMs = result.data.delayMs;
      return c.json(switches);
    });
}

/** Applies the delay and 500 faults. The 401 fault is left to each route, since its shape differs by vendor. */
export function injectFaults(switches: Switches): MiddlewareHandler {
  return async (c, next) => {
    if (switches.fault === '500') {
      return c.text('Internal Server Error', 500);
    }
    if (switches.fault === 'delay') {
      // An unreferenced timer lets the process exit while a response is pending.
      await sleep(switches.delayMs ?? DEFAULT_DELAY_MS, undefined, {
        ref: false,
      });
    }
    return next();
  };
}
