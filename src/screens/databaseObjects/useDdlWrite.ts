import { useProject } from '../../hooks/useProject';
import { useWrite, type Write } from '../../hooks/useWrite';
import type { Confirmation } from '../../state/confirmation';
import type { SqlStatement } from '../../sql/statement';
import { executeDdl } from './executeDdl';

/** Runs the statement that a form previews. `confirmation` is shown with that statement. */
export function useDdlWrite(onSuccess: () => void, confirmation?: Omit<Confirmation, 'sql'>): Write<SqlStatement> {
  const { client } = useProject();
  return useWrite({
    execute: (statement: SqlStatement) => executeDdl(client, statement),
    getConfirmation: ({ query }) => (confirmation ? { ...confirmation, sql: query } : null),
    invalidates: [['catalog']],
    onSuccess,
  });
}

export interface DropRequest extends Omit<Confirmation, 'level' | 'sql'> {
  statement: SqlStatement;
}

/** Runs a DROP behind a typed confirmation that shows the statement and that no preference skips. */
export function useDropWrite(onSuccess?: () => void): Write<DropRequest> {
  const { client } = useProject();
  return useWrite({
    execute: ({ statement }: DropRequest) => executeDdl(client, statement),
    getConfirmation: ({ statement, ...confirmation }) => ({ ...confirmation, sql: statement.query, level: 'always' }),
    invalidates: [['catalog']],
    onSuccess,
  });
}
