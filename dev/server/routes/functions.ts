import { Hono } from 'hono';
import type { ProjectEnv, ProjectHostEnv, StandInContext } from '../context';

/** Mounted at /v1/projects/:ref. */
export const createFunctionsManagementRouter: (context: StandInContext) => Hono<ProjectEnv> = () => new Hono();

/** Mounted at /functions/v1 of a project host. */
export const createFunctionsRouter: (context: StandInContext) => Hono<ProjectHostEnv> = () => new Hono();
