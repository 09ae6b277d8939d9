import type { DeleteAction, DeleteEffects } from '../sql/deleteAction';
import { MAX_REFERENCE_COUNT } from '../sql/rows/relationQueries';
import { formatTableName } from '../sql/rows/tableDefinition';
import { formatCount, formatQuantity } from './counts';

const EFFECTS: { label: string; actions: DeleteAction[] }[] = [
  { label: 'Blocks the delete', actions: ['a', 'r'] },
  { label: 'Deleted too', actions: ['c'] },
  { label: 'Kept, with the link cleared', actions: ['n'] },
  { label: 'Kept, with the link reset to its default', actions: ['d'] },
];

export function formatReferenceCount(rowCount: number): string {
  return rowCount > MAX_REFERENCE_COUNT ? `${formatCount(MAX_REFERENCE_COUNT)}+ rows` : formatQuantity(rowCount, 'row');
}

/** One line for each kind of effect on other tables. Tables in `schemaName` are named without it. */
export function describeDeleteEffects({ references, indirectReferences }: DeleteEffects, schemaName: string): string {
  const lines = EFFECTS.flatMap(({ label, actions }) => {
    const hasEffect = ({ deleteAction }: { deleteAction: DeleteAction }): boolean => actions.includes(deleteAction);
    const subjects = [
      ...references.filter(hasEffect).map((reference) => {
        const quantity = reference.rowCount === null ? 'any linked rows' : formatReferenceCount(reference.rowCount);
        return `${quantity} in ${formatTableName(reference, schemaName)}`;
      }),
      ...indirectReferences
        .filter(hasEffect)
        .map((reference) => `any rows in ${formatTableName(reference, schemaName)} that point to a deleted row`),
    ];
    return subjects.length > 0 ? [`${label}: ${subjects.join(', ')}.`] : [];
  });
  return lines.join('\n') || 'No other rows point to it.';
}
