import { Hono, type Context } from 'hono';
import type { ProjectEnv, StandInContext } from '../context';
import { isProjectPaused, type PlatformState, type Project } from '../state';

export const PROJECT_LIMIT_MESSAGE =
  'The organization has reached its limit of active free projects. Pause or delete one, or upgrade the plan.';

const SERVICE_NAMES = ['auth', 'db', 'db_postgres_user', 'pooler', 'realtime', 'rest', 'storage', 'pg_bouncer'];

export function isProjectRunning(project: Project): boolean {
  return project.status.startsWith('ACTIVE_');
}

export function isAtProjectLimit(state: PlatformState, organizationSlug: string): boolean {
  const limit = state.organizations.find(({ slug }) => slug === organizationSlug)?.activeProjectLimit ?? Infinity;
  const projects = state.projects.filter((project) => project.organizationSlug === organizationSlug);
  return projects.filter((project) => !isProjectPaused(project)).length >= limit;
}

/** Holds each of `transitionalStatuses` for `state.transitionMs`. Stops if other code changes the status meanwhile. */
export async function startTransition(
  context: StandInContext,
  project: Project,
  transitionalStatuses: string[],
  finalStatus: string,
): Promise<void> {
  for (const status of transitionalStatuses) {
    project.status = status;
    await context.wait(context.state.transitionMs);
    if (project.status !== status) return;
  }
  project.status = finalStatus;
}

function getServiceStatus(project: Project, serviceName: string): string {
  if (isProjectPaused(project) || project.unhealthyServices.includes(serviceName)) return 'UNHEALTHY';
  return isProjectRunning(project) ? 'ACTIVE_HEALTHY' : 'COMING_UP';
}

function refuseTransition(c: Context<ProjectEnv>, action: string): Response {
  return c.json({ message: `Cannot ${action} a project whose status is ${c.var.project.status}.` }, 400);
}

/** Mounted at /v1/projects/:ref. */
export function createProjectLifecycleRouter(context: StandInContext): Hono<ProjectEnv> {
  const router = new Hono<ProjectEnv>();

  router.post('/pause', (c) => {
    if (!isProjectRunning(c.var.project)) return refuseTransition(c, 'pause');
    void startTransition(context, c.var.project, ['PAUSING'], 'INACTIVE');
    return c.body(null, 200);
  });

  router.post('/restore', (c) => {
    const { project } = c.var;
    if (project.status !== 'INACTIVE') return refuseTransition(c, 'restore');
    if (isAtProjectLimit(context.state, project.organizationSlug))
      return c.json({ message: PROJECT_LIMIT_MESSAGE }, 402);
    void startTransition(context, project, ['RESTORING'], 'ACTIVE_HEALTHY');
    return c.body(null, 200);
  });

  router.post('/restart', (c) => {
    if (!isProjectRunning(c.var.project)) return refuseTransition(c, 'restart');
    void startTransition(context, c.var.project, ['RESTARTING'], 'ACTIVE_HEALTHY');
    return c.body(null, 200);
  });

  router.get('/health', (c) => {
    const serviceNames = c.req.queries('services')?.flatMap((value) => value.split(','));
    if (!serviceNames?.every((name) => SERVICE_NAMES.includes(name))) {
      return c.json({ message: `services: Expected a list of ${SERVICE_NAMES.join(', ')}` }, 400);
    }
    return c.json(
      serviceNames.map((name) => {
        const status = getServiceStatus(c.var.project, name);
        const error = status === 'UNHEALTHY' ? 'The service did not answer its health check.' : undefined;
        return { name, status, healthy: status === 'ACTIVE_HEALTHY', error };
      }),
    );
  });

  return router;
}
