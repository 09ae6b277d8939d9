import { Hono } from 'hono';
import { z } from 'zod';
import { FAULT_EFFECT_NAMES, type Fault } from '../middleware/faults';
import type { RecordedRequest } from '../middleware/requestLog';
import { parseRequestBody } from '../requestBody';

const faultSchema = z.object({
  path: z.union([z.string(), z.object({ pattern: z.string() }).transform(({ pattern }) => new RegExp(pattern))]),
  method: z.string().optional(),
  bodyIncludes: z.string().optional(),
  count: z.int().positive().optional(),
  effect: z.union([
    z.enum(FAULT_EFFECT_NAMES),
    z.object({ delayMs: z.number().nonnegative() }),
    z.object({
      status: z.int().min(200).max(599),
      body: z.unknown(),
      headers: z.record(z.string(), z.string()).optional(),
    }),
  ]),
});

/** Mounted at /control, for clients in another process. */
export function createControlRouter(faults: Fault[], requests: RecordedRequest[]): Hono {
  const router = new Hono();

  router.post('/faults', async (c) => {
    faults.push(await parseRequestBody(c, faultSchema));
    return c.body(null, 204);
  });

  router.delete('/faults', (c) => {
    faults.length = 0;
    return c.body(null, 204);
  });

  router.get('/requests', (c) => c.json(requests));

  return router;
}
