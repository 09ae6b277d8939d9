import { z } from 'zod';

import { isApiError, type SqlErrorFields } from '../../api/apiError';
import { fetchRoutine, type Routine } from '../../api/databaseObjects';
import type { ProjectClient } from '../../api/projectClient';
import { UserFacingError } from '../../api/userFacingError';
import type { SqlStatement } from '../../sql/statement';

const MAX_NAMED_DEPENDENT_COUNT = 3;

/** `detail` has one "<dependent> depends on <object>" line for each dependency. */
function describeDependents(detail = ''): string {
  const dependents = [...new Set(detail.match(/^.+(?= depends on )/gm))];
  const names = dependents.slice(0, MAX_NAMED_DEPENDENT_COUNT).join(', ') || 'other objects';
  const suffix = dependents.length > MAX_NAMED_DEPENDENT_COUNT ? ' and more' : '';
  return `It is still used by ${names}${suffix}. Change or drop what uses it first.`;
}

function getRefusalMessage({ sqlState, detail }: SqlErrorFields): string | undefined {
  switch (sqlState) {
    case '2BP01':
      return describeDependents(detail);
    case '42723':
      return 'A function or procedure with this name and these argument types already exists.';
    case '42710':
      return 'Something with this name already exists.';
    case '42501':
      return "This project's database role isn't allowed to do that.";
    default:
      return undefined;
  }
}

/** Runs `statement`, and rethrows the common refusals in the user's words. */
export async function executeDdl(client: ProjectClient, statement: SqlStatement): Promise<void> {
  try {
    await client.executeSql(statement, z.unknown());
  } catch (error) {
    const sqlError = isApiError(error, 'sql') ? error.details.sqlError : undefined;
    const message = sqlError && getRefusalMessage(sqlError);
    throw message === undefined ? error : new UserFacingError(message, error);
  }
}

/** CREATE OR REPLACE restates all of `routine`, so it would revert a newer change and recreate a dropped routine. */
export async function executeRoutineEdit(
  client: ProjectClient,
  routine: Routine,
  statement: SqlStatement,
  onConflict: (currentRoutine: Routine) => void,
): Promise<void> {
  const currentRoutine = await fetchRoutine(client, routine.oid);
  if (!currentRoutine) throw new UserFacingError(`This ${routine.kind} has been dropped. Nothing was changed.`);
  if (currentRoutine.definition !== routine.definition) {
    onConflict(currentRoutine);
    throw new UserFacingError(
      `Someone changed this ${routine.kind} after you opened it. Nothing was saved. Check the preview; saving again replaces the parts that you edited.`,
    );
  }
  await executeDdl(client, statement);
}
