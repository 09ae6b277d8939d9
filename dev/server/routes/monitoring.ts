import { Hono } from 'hono';
import type { ManagementEnv, ProjectEnv, StandInContext } from '../context';
import { sendManagementError } from '../middleware/managementError';
import { listFindings } from './monitoring/advisorChecks';
import { formatHostMetrics, getDiskUsage } from './monitoring/hostMetrics';
import { buildMeterAttributes, buildMeterCatalog, isMeterId, listRequestCounts } from './monitoring/usageFigures';
import { isProjectRunning } from './projectLifecycle';

/** Mounted at /v1/projects/:ref. */
export function createMonitoringRouter({ databases, now }: StandInContext): Hono<ProjectEnv> {
  const router = new Hono<ProjectEnv>();

  router.get('/analytics/endpoints/usage.api-counts', (c) =>
    c.req.query('interval') === '7day'
      ? c.json({ result: listRequestCounts(c.var.project, now()) })
      : c.json({ message: 'interval: the stand-in serves only 7day' }, 400),
  );

  router.get('/analytics/metrics', (c) =>
    isProjectRunning(c.var.project)
      ? c.text(formatHostMetrics(c.var.project.ref, now()))
      : c.json({ message: 'Project must be active and healthy' }, 400),
  );

  router.get('/config/disk/util', (c) => c.json(getDiskUsage(c.var.project, now())));

  for (const category of ['security', 'performance'] as const) {
    router.get(`/advisors/${category}`, async (c) =>
      c.json({ lints: await listFindings(databases, c.var.project, category) }),
    );
  }

  return router;
}

/** Mounted at /v2. */
export function createUsageMeterRouter({ state }: StandInContext): Hono<ManagementEnv> {
  const router = new Hono<ManagementEnv>();

  router.get('/public/usage-meter-catalog', (c) => c.json({ data: buildMeterCatalog() }));

  router.get('/organizations/:slug/usage/meters/:meterId', (c) => {
    const { slug, meterId } = c.req.param();
    const { project_refs: projectRef, start_at: startAt = '', end_at: endAt = '' } = c.req.query();
    const project = state.projects.find(({ ref, organizationSlug }) => ref === projectRef && organizationSlug === slug);
    if (!project || !isMeterId(meterId)) return sendManagementError(c, 404, 'Not found');

    const [startMs, endMs] = [Date.parse(startAt), Date.parse(endAt)];
    if (!(startMs < endMs)) {
      return c.json({ error: { code: 'validation_failed', message: 'start_at must be before end_at' } }, 400);
    }
    const attributes = buildMeterAttributes(project, meterId, startMs, endMs);
    return c.json({ data: { type: 'organization_usage_meter', id: meterId, attributes } });
  });

  return router;
}
