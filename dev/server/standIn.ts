import { randomBytes } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import type { QueryResultRow } from 'pg';
import { createApp } from './app';
import type { PlatformEvents, StandInContext } from './context';
import { ProjectDatabases } from './database/ProjectDatabases';
import type { Fault } from './middleware/faults';
import type { RecordedRequest } from './middleware/requestLog';
import { rotateProjectKeys } from './projectKeys';
import { createPlatformState, type PlatformState, type Project, type StandInMode } from './state';
import { createTimers } from './timers';

export { prepareTestTemplates } from './database/testDatabases';
export type { Fault, FaultEffect } from './middleware/faults';

export interface StandInOptions {
  /** The default is a free port. */
  port?: number;
  mode?: StandInMode;
  /** Listens on every interface, with a random token and random keys, and without the control endpoint. */
  isLan?: boolean;
  /** The clock for rate limits and logs. */
  now?: () => number;
}

type SqlExecutor = <Row extends QueryResultRow = QueryResultRow>(
  projectRef: string,
  sql: string,
  parameters?: unknown[],
) => Promise<Row[]>;

export interface StandIn {
  /** The Management host. A project's host is `${url}/hosts/${projectRef}`. */
  url: string;
  token: string;
  state: PlatformState;
  requests: RecordedRequest[];
  addFault: (fault: Fault) => void;
  clearFaults: () => void;
  /** Runs as the project's owner role. */
  executeSql: SqlExecutor;
  /** Runs as the superuser. */
  executeAdminSql: SqlExecutor;
  getProject: (projectRef: string) => Project;
  rotateKeys: (projectRef: string) => void;
  close: () => Promise<void>;
}

export async function startStandIn(options: StandInOptions = {}): Promise<StandIn> {
  const { port = 0, mode = 'test', isLan = false, now = () => Date.now() } = options;
  const token = isLan ? `sbp_${randomBytes(20).toString('hex')}` : 'good';
  const state = createPlatformState(mode, token);
  const databases = new ProjectDatabases(mode);
  const timers = createTimers();
  const cleanups: (() => void | Promise<void>)[] = [];
  const faults: Fault[] = [];
  const requests: RecordedRequest[] = [];
  const context: StandInContext = {
    mode,
    state,
    databases,
    now,
    events: new EventEmitter<PlatformEvents>(),
    wait: timers.wait,
    addCleanup: (cleanup) => cleanups.push(cleanup),
  };

  const app = createApp(context, { isLan, faults, requests });
  // In Jest the app under test shares this process, so the global Request and Response must stay as they are.
  const server = createServer(getRequestListener(app.fetch, { overrideGlobalObjects: false }));
  await once(server.listen(port, isLan ? '0.0.0.0' : '127.0.0.1'), 'listening');

  function getProject(projectRef: string): Project {
    const project = state.projects.find(({ ref }) => ref === projectRef);
    if (!project) throw new Error(`No project has the ref "${projectRef}".`);
    return project;
  }

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    token,
    state,
    requests,
    getProject,
    addFault: (fault) => void faults.push({ ...fault }),
    clearFaults: () => void faults.splice(0),
    executeSql: (projectRef, sql, parameters) => databases.executeSql(getProject(projectRef), 'owner', sql, parameters),
    executeAdminSql: (projectRef, sql, parameters) =>
      databases.executeSql(getProject(projectRef), 'admin', sql, parameters),
    rotateKeys(projectRef) {
      const project = getProject(projectRef);
      project.keys = rotateProjectKeys(projectRef, project.keys);
    },
    async close() {
      server.close();
      server.closeAllConnections();
      timers.close();
      for (const cleanup of cleanups.splice(0)) await cleanup();
      await databases.close();
    },
  };
}
