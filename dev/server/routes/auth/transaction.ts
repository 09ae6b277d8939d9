import { DatabaseError, type Client } from 'pg';
import type { StandInContext } from '../../context';
import type { Project } from '../../state';
import { AuthError } from './AuthError';

/** The service hides the cause of a database failure: it answers 500 "Database error <activity>". */
export async function runAuthTransaction<T>(
  { databases }: StandInContext,
  project: Project,
  activity: string,
  action: (client: Client) => Promise<T>,
): Promise<T> {
  try {
    return await databases.withClient(project, 'serviceAdmin', async (client) => {
      await client.query('begin');
      const result = await action(client);
      await client.query('commit');
      return result;
    });
  } catch (error) {
    throw error instanceof DatabaseError
      ? new AuthError(500, 'unexpected_failure', `Database error ${activity}`)
      : error;
  }
}
