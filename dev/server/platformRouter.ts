import { Hono } from 'hono';
import type { ManagementEnv, StandInContext } from './context';
import { requireToken } from './middleware/authorization';
import { createGateway } from './middleware/gateway';
import { enforceRateLimits } from './middleware/rateLimits';
import { createApiKeysRouter } from './routes/apiKeys';
import { createAuthRouter } from './routes/auth/authRouter';
import { createAuthConfigRouter } from './routes/authConfig';
import { createDatabaseQueryRouter } from './routes/databaseQuery';
import { createFunctionsManagementRouter, createFunctionsRouter } from './routes/functions';
import { createLogsRouter } from './routes/logs';
import { createMonitoringRouter, createUsageMeterRouter } from './routes/monitoring';
import { createOrganizationsRouter } from './routes/organizations';
import { createProjectLifecycleRouter } from './routes/projectLifecycle';
import { createProjectsRouter } from './routes/projects';
import { createRestConfigRouter, createRestRouter } from './routes/rest';
import { createStorageRouter } from './routes/storage';
import { createStorageConfigRouter } from './routes/storageConfig';

const PROJECT_ROUTER_FACTORIES = [
  createProjectLifecycleRouter,
  createApiKeysRouter,
  createDatabaseQueryRouter,
  createAuthConfigRouter,
  createStorageConfigRouter,
  createRestConfigRouter,
  createFunctionsManagementRouter,
  createLogsRouter,
  createMonitoringRouter,
];

const SERVICE_ROUTER_FACTORIES = [
  ['auth', createAuthRouter],
  ['storage', createStorageRouter],
  ['rest', createRestRouter],
  ['functions', createFunctionsRouter],
] as const;

/** Serves the Management API at /v1 and /v2, and each project's host at /hosts/:ref. */
export function createPlatformRouter(context: StandInContext): Hono<ManagementEnv> {
  const router = new Hono<ManagementEnv>();

  const managementMiddleware = [requireToken(context), enforceRateLimits(context)];
  router.use('/v1/*', ...managementMiddleware);
  router.use('/v2/*', ...managementMiddleware);
  router.route('/v1/organizations', createOrganizationsRouter(context));
  router.route('/v1/projects', createProjectsRouter(context));
  for (const createRouter of PROJECT_ROUTER_FACTORIES) router.route('/v1/projects/:ref', createRouter(context));
  router.route('/v2', createUsageMeterRouter(context));

  for (const [serviceName, createRouter] of SERVICE_ROUTER_FACTORIES) {
    router.use(`/hosts/:ref/${serviceName}/v1/*`, createGateway(context, serviceName));
    router.route(`/hosts/:ref/${serviceName}/v1`, createRouter(context));
  }

  return router;
}
