import { Hono } from 'hono';
import type { ProjectEnv, StandInContext } from '../context';

/** Mounted at /v1/projects/:ref. */
export const createAuthConfigRouter: (context: StandInContext) => Hono<ProjectEnv> = () => new Hono();
