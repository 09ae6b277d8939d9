import type { UseQueryResult } from '@tanstack/react-query';

import { UserFacingError } from '../../../api/userFacingError';
import { useProject } from '../../../hooks/useProject';
import { useProjectQuery } from '../../../hooks/useProjectQuery';
import { useWrite, type Write } from '../../../hooks/useWrite';
import { deleteSqlSnippet, listSqlSnippets, writeSqlSnippet, type SqlSnippet } from '../../../persistence/sqlSnippets';
import { useServices } from '../../../services/ServicesContext';
import { containsSecret } from '../../../sql/editor/secretRedaction';

const SNIPPETS_KEY = ['sqlSnippets'];

/** Without an `id`, a snippet that is not stored yet. */
export type SnippetInput = Pick<SqlSnippet, 'title' | 'sql'> & { id?: string };

export function useSnippets(): UseQueryResult<SqlSnippet[]> {
  const { database } = useServices();
  const project = useProject();
  return useProjectQuery(SNIPPETS_KEY, () => listSqlSnippets(database, project));
}

export function useSaveSnippet(onSuccess: () => void): Write<SnippetInput> {
  const { clock, database, hashing } = useServices();
  const project = useProject();

  async function saveSnippet({ id, title, sql }: SnippetInput): Promise<void> {
    if (containsSecret(sql)) throw new UserFacingError('This SQL holds a password or secret. Remove it first.');
    const updatedAt = new Date(clock.now()).toISOString();
    await writeSqlSnippet(database, project, { id: id ?? hashing.createUuid(), title, sql, updatedAt });
  }
  return useWrite({ isAllowedWhenReadOnly: true, invalidates: [SNIPPETS_KEY], execute: saveSnippet, onSuccess });
}

export function useDeleteSnippet(onSuccess: () => void): Write<SqlSnippet> {
  const { database } = useServices();
  return useWrite({
    isAllowedWhenReadOnly: true,
    invalidates: [SNIPPETS_KEY],
    getConfirmation: ({ title }: SqlSnippet) => ({
      level: 'if_enabled',
      title: 'Delete this snippet?',
      subject: title,
      objectName: title,
      message: 'It is removed from this phone. The database does not change.',
      actionLabel: 'Delete snippet',
    }),
    execute: ({ id }) => deleteSqlSnippet(database, id),
    onSuccess,
  });
}
