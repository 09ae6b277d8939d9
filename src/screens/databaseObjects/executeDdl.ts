import { z } from 'zod';

import { ApiError, isApiError } from '../../api/apiError';
import { fetchRoutine, type Routine } from '../../api/databaseObjects';
import type { ProjectClient } from '../../api/projectClient';
import { UserFacingError } from '../../api/userFacingError';
import type { SqlStatement } from '../../sql/statement';

const MAX_NAMED_DEPENDENT_COUNT = 5;
const DEPENDENT_OBJECTS_SQLSTATE = '2BP01';

const MESSAGES_BY_SQLSTATE = new Map([
  ['42723', 'A function or procedure with this name and these argument types already exists.'],
  ['42710', 'Something with this name already exists.'],
  ['42501', "This project's database role isn't allowed to do that."],
]);

/** `detail` has one "<dependent> depends on <object>" line for each dependency. */
function describeDependents(detail = ''): string {
  const dependents = [...new Set(detail.match(/^.+(?= depends on )/gm))];
  const names = dependents.slice(0, MAX_NAMED_DEPENDENT_COUNT).join(', ') || 'other objects';
  const suffix = dependents.length > MAX_NAMED_DEPENDENT_COUNT ? ' and more' : '';
  return `It is still used by ${names}${suffix}. Change or drop what uses it first.`;
}

/** Runs `statement`, and rethrows the common refusals in the user's words. */
export async function executeDdl(client: ProjectClient, statement: SqlStatement): Promise<void> {
  try {
    await client.executeSql(statement, z.unknown());
  } catch (error) {
    if (!isApiError(error, 'sql')) throw error;
    const { code = '', sqlError } = error.details;
    if (code === DEPENDENT_OBJECTS_SQLSTATE) {
      // The cause omits PostgreSQL's detail, which repeats the dependents, and its hint, which recommends CASCADE.
      throw new UserFacingError(describeDependents(sqlError?.detail), new ApiError('sql', error.message, { code }));
    }
    const message = MESSAGES_BY_SQLSTATE.get(code);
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
