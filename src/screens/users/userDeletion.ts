import { deleteUser } from '../../api/authAdmin';
import type { ProjectClient } from '../../api/projectClient';
import { UserFacingError } from '../../api/userFacingError';
import { fetchUserReferences, type UserReference } from '../../api/users';
import { isAuthDatabaseError, throwAuthRefusal } from './authRefusals';
import { formatReferenceCount, getReferenceTableLabel } from './userLabels';

function listReferences(references: UserReference[], deleteEffect: UserReference['deleteEffect']): string {
  return references
    .filter((reference) => reference.deleteEffect === deleteEffect)
    .map((reference) => `${getReferenceTableLabel(reference)} (${formatReferenceCount(reference)})`)
    .join(', ');
}

/** `references` is undefined when they could not be counted. */
export function describeUserDeletion(references: UserReference[] | undefined): string {
  const summary = "This removes the account and its sessions at once, and can't be undone.";
  if (!references) return `${summary} Rows in your tables that point to this user may be deleted too.`;

  const effects = [
    ['Deleted with it', listReferences(references, 'cascade')],
    ['Kept, but unlinked', listReferences(references, 'unlink')],
    ['Blocking the delete', listReferences(references, 'block')],
  ];
  return [summary, ...effects.filter(([, list]) => list !== '').map(([label, list]) => `${label}: ${list}.`)].join(
    '\n',
  );
}

/** Deletes the user. When the database refuses, the error names the tables that block the delete. */
export async function deleteUserOrExplain(client: ProjectClient, userId: string): Promise<void> {
  try {
    await deleteUser(client, userId);
  } catch (error) {
    if (!isAuthDatabaseError(error)) throwAuthRefusal(error);
    const blockers = listReferences(await fetchUserReferences(client, userId).catch(() => []), 'block');
    throw new UserFacingError(
      blockers === ''
        ? 'A trigger, or a row that points to one of the linked rows, blocks the delete. The Postgres logs name it. You can ban the user instead.'
        : `This user is still referenced by ${blockers}. Delete or reassign those rows first, or ban the user instead.`,
      error,
    );
  }
}
