import { Hono } from 'hono';
import type { ManagementEnv, ProjectEnv, StandInContext } from '../context';

/** Mounted at /v1/projects/:ref. */
export const createMonitoringRouter: (context: StandInContext) => Hono<ProjectEnv> = () => new Hono();

/** Mounted at /v2. */
export const createUsageMeterRouter: (context: StandInContext) => Hono<ManagementEnv> = () => new Hono();
