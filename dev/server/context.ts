import type { EventEmitter } from 'node:events';
import type { HttpBindings } from '@hono/node-server';
import type { ProjectDatabases } from './database/ProjectDatabases';
import type { ApiRole, JwtClaims } from './jwt';
import type { PlatformState, Project, StandInMode } from './state';

export interface PlatformEvents {
  /** A request to a project host was answered. `path` starts at the service, as in /rest/v1/orders, without a query. */
  request: [{ projectRef: string; method: string; path: string; status: number }];
  /** A statement sent to the query endpoint failed. */
  sqlError: [{ projectRef: string; query: string; severity: string; code: string; message: string }];
}

/** What every router factory receives. */
export interface StandInContext {
  mode: StandInMode;
  state: PlatformState;
  databases: ProjectDatabases;
  events: EventEmitter<PlatformEvents>;
  now: () => number;
  /** Resolves after `durationMs` of real time, or at once when the stand-in closes. */
  wait: (durationMs: number) => Promise<void>;
  /** Registers work for when the stand-in closes. */
  addCleanup: (cleanup: () => void | Promise<void>) => void;
}

/** Management API routes, after the token check. */
export interface ManagementEnv {
  Bindings: HttpBindings;
  Variables: { token: string };
}

/** Management API routes under /v1/projects/:ref. */
export interface ProjectEnv {
  Bindings: HttpBindings;
  Variables: { token: string; project: Project };
}

/** Project host routes, after the gateway. */
export interface ProjectHostEnv {
  Bindings: HttpBindings;
  Variables: {
    project: Project;
    /** Null when the request has no verified key or JWT, which only storage and functions let through. */
    keyRole: ApiRole | null;
    claims: JwtClaims | null;
  };
}
