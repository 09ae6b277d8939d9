import { quoteQualifiedName } from '../quoting';
import type { TableName } from '../statement';

/** The statement that the explorer suggests after a refusal. The app never runs it. */
export function buildGrantHint(
  privileges: ('select' | 'insert' | 'update' | 'delete')[],
  { schemaName, tableName }: TableName,
  roleName: 'anon' | 'service_role',
): string {
  return `grant ${privileges.join(', ')} on ${quoteQualifiedName(schemaName, tableName)} to ${roleName};`;
}
