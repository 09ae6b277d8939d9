import { deleteUser } from '../../api/authAdmin';
import type { ProjectClient } from '../../api/projectClient';
import { fetchCascadeEffects } from '../../api/rowRelations';
import { UserFacingError } from '../../api/userFacingError';
import { fetchUserReferences, type UserReference } from '../../api/users';
import { describeDeleteEffects, formatReferenceCount } from '../../format/deleteEffects';
import { formatTableName } from '../../sql/rows/tableDefinition';
import { isAuthDatabaseError, throwAuthRefusal } from './authRefusals';

/** Counts the references afresh and follows their cascades. A failed count does not prevent the delete. */
export async function fetchUserDeletionMessage(client: ProjectClient, userId: string): Promise<string> {
  const effectsText = await fetchUserReferences(client, userId)
    .then((references) => fetchCascadeEffects(client, references))
    .then((effects) => describeDeleteEffects(effects, 'public'))
    .catch(() => "Couldn't check which rows depend on this user. Rows in your tables may be deleted too.");
  return `This removes the account and its sessions at once, and can't be undone.\n${effectsText}`;
}

function formatBlockingReferences(references: UserReference[]): string {
  return references
    .filter(({ deleteAction }) => deleteAction === 'a' || deleteAction === 'r')
    .map((reference) => `${formatTableName(reference, 'public')} (${formatReferenceCount(reference.rowCount)})`)
    .join(', ');
}

/** Deletes the user. When the database refuses, the error names the tables that block the delete. */
export async function deleteUserOrExplain(client: ProjectClient, userId: string): Promise<void> {
  try {
    await deleteUser(client, userId);
  } catch (error) {
    if (!isAuthDatabaseError(error)) throwAuthRefusal(error);
    const blockers = formatBlockingReferences(await fetchUserReferences(client, userId).catch(() => []));
    throw new UserFacingError(
      blockers === ''
        ? 'A trigger, or a row that points to one of the linked rows, blocks the delete. The Postgres logs name it. You can ban the user instead.'
        : `This user is still referenced by ${blockers}. Delete or reassign those rows first, or ban the user instead.`,
      error,
    );
  }
}
