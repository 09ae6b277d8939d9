import { Hono } from 'hono';
import { z } from 'zod';
import type { StandInContext } from '../context';
import { FAULT_EFFECT_NAMES, type Fault } from '../middleware/faults';
import type { RecordedRequest } from '../middleware/requestLog';
import { parseRequestBody } from '../requestBody';
import { createRequestRecords } from './logs/logRecords';
import { getLogStore } from './logs/logStore';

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

const logBurstSchema = z.object({
  projectName: z.string(),
  count: z.int().min(1).max(10_000),
  /** How long ago the requests were logged. A positive age makes them arrive late. */
  ageMs: z.int().nonnegative().default(0),
});

/** Mounted at /control, for clients in another process. */
export function createControlRouter(
  { state, now }: StandInContext,
  faults: Fault[],
  requests: RecordedRequest[],
): Hono {
  const router = new Hono();

  router.post('/faults', async (c) => {
    faults.push(await parseRequestBody(c, faultSchema));
    return c.body(null, 204);
  });

  router.delete('/faults', (c) => {
    faults.length = 0;
    return c.body(null, 204);
  });

  router.post('/logs', async (c) => {
    const { projectName, count, ageMs } = await parseRequestBody(c, logBurstSchema);
    const project = state.projects.find(({ name }) => name === projectName);
    if (!project) return c.json({ message: `projectName: no project is named ${projectName}` }, 404);

    const timestampMs = now() - ageMs;
    const records = Array.from({ length: count }, (_, index) =>
      createRequestRecords({ method: 'GET', path: `/rest/v1/burst/${index}`, status: 200 }, timestampMs),
    );
    getLogStore(state).addRecords(project.ref, records.flat());
    return c.body(null, 204);
  });

  router.get('/requests', (c) => c.json(requests));

  return router;
}
