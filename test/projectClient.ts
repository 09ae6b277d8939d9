import { PROJECT_REFS } from '../dev/server/seed/projectRefs';
import { startStandIn, type StandIn } from '../dev/server/standIn';
import { getStandInAddresses } from '../dev/standInAddresses';
import { createManagementClient } from '../src/api/managementClient';
import { createProjectClient, type ProjectClient } from '../src/api/projectClient';
import { systemClock } from '../src/services/clock';

export interface TestProject {
  standIn: StandIn;
  /** The app's own client, connected to the stand-in. */
  client: ProjectClient;
  /** Runs SQL as the owner role, bypassing the app. */
  executeSql: (sql: string, parameters?: string[]) => ReturnType<StandIn['executeSql']>;
}

/** Starts a stand-in for database tests and benchmarks. The caller closes `standIn`. */
export async function startTestProject(projectRef: string = PROJECT_REFS.sandbox): Promise<TestProject> {
  const standIn = await startStandIn();
  const transport = { platform: getStandInAddresses(standIn.url), fetch, clock: systemClock };
  const keyCache = { read: async () => null, write: async () => undefined };
  return {
    standIn,
    client: createProjectClient(transport, createManagementClient(transport, standIn.token), projectRef, keyCache),
    executeSql: (sql, parameters) => standIn.executeSql(projectRef, sql, parameters),
  };
}
