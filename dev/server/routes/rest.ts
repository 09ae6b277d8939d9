import { Hono } from 'hono';
import type { ProjectEnv, ProjectHostEnv, StandInContext } from '../context';

/** Mounted at /v1/projects/:ref. */
export const createRestConfigRouter: (context: StandInContext) => Hono<ProjectEnv> = () => new Hono();

/** Mounted at /rest/v1 of a project host. */
export const createRestRouter: (context: StandInContext) => Hono<ProjectHostEnv> = () => new Hono();
