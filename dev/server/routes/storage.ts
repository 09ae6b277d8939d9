import { Hono } from 'hono';
import type { ProjectHostEnv, StandInContext } from '../context';

/** Mounted at /storage/v1 of a project host. */
export const createStorageRouter: (context: StandInContext) => Hono<ProjectHostEnv> = () => new Hono();
