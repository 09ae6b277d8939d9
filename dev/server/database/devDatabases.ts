import type { Project } from '../state';
import { hasDatabase, withSetupLock } from './connection';
import { createRoles, getRoleNames } from './roles';
import { createSeededDatabase } from './seededDatabase';

const ROLE_NAMES = getRoleNames('dev');

/** Returns the name of the project's database, which is seeded on first use and kept between runs. */
export function openDevDatabase(project: Project): Promise<string> {
  const databaseName = `rowdeck_dev_${project.ref}`;
  return withSetupLock(async (client) => {
    await createRoles(client, ROLE_NAMES);
    if (!(await hasDatabase(client, databaseName))) {
      await createSeededDatabase(client, databaseName, project.seedName, ROLE_NAMES);
    }
    return databaseName;
  });
}
