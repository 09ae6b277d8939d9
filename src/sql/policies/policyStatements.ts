import { quoteIdentifier, quoteLiteral, quoteQualifiedName } from '../quoting';
import { wrapExpression } from '../sqlFragment';
import type { SqlStatement, TableName } from '../statement';
import type { Policy, PolicyCommand } from './policyCatalog';

export function allowsUsing(command: PolicyCommand): boolean {
  return command !== 'INSERT';
}

export function allowsCheck(command: PolicyCommand): boolean {
  return command !== 'SELECT' && command !== 'DELETE';
}

function formatTarget({ schemaName, tableName }: TableName, policyName: string): string {
  return `policy ${quoteIdentifier(policyName)} on ${quoteQualifiedName(schemaName, tableName)}`;
}

function formatClauses({ roles, using, check }: Policy): Record<'roles' | 'using' | 'check', string | null> {
  return {
    roles: `to ${roles.length > 0 ? roles.map(quoteIdentifier).join(', ') : 'public'}`,
    using: using === null ? null : `using ${wrapExpression(using)}`,
    check: check === null ? null : `with check ${wrapExpression(check)}`,
  };
}

function joinLines(lines: (string | null)[]): string {
  return lines.filter((line) => line !== null).join('\n');
}

export function buildCreatePolicy(table: TableName, policy: Policy): SqlStatement {
  const target = formatTarget(table, policy.name);
  const { roles, using, check } = formatClauses(policy);
  const scope = `as ${policy.isPermissive ? 'permissive' : 'restrictive'} for ${policy.command.toLowerCase()}`;
  const comment = policy.comment === null ? null : `comment on ${target} is ${quoteLiteral(policy.comment)};`;
  return { query: joinLines([`${joinLines([`create ${target}`, scope, roles, using, check])};`, comment]) };
}

export function buildDropPolicy(table: TableName, policyName: string): SqlStatement {
  return { query: `drop ${formatTarget(table, policyName)};` };
}

/** ALTER POLICY cannot change the command or the kind, nor remove an expression. */
export function requiresReplacement(original: Policy, edited: Policy): boolean {
  return (
    original.command !== edited.command ||
    original.isPermissive !== edited.isPermissive ||
    (original.using !== null && edited.using === null) ||
    (original.check !== null && edited.check === null)
  );
}

/** One batch, and so one transaction. `query` is empty when nothing changed. */
export function buildEditPolicy(table: TableName, original: Policy, edited: Policy): SqlStatement {
  if (requiresReplacement(original, edited)) {
    return { query: joinLines([buildDropPolicy(table, original.name).query, buildCreatePolicy(table, edited).query]) };
  }

  const target = formatTarget(table, original.name);
  const originalClauses = Object.values(formatClauses(original));
  const changedClauses = Object.values(formatClauses(edited)).filter((clause) => !originalClauses.includes(clause));
  return {
    query: joinLines([
      changedClauses.length > 0 ? `${joinLines([`alter ${target}`, ...changedClauses])};` : null,
      edited.name === original.name ? null : `alter ${target}\nrename to ${quoteIdentifier(edited.name)};`,
    ]),
  };
}

export function buildSetRowSecurity({ schemaName, tableName }: TableName, isEnabled: boolean): SqlStatement {
  return {
    query: `alter table ${quoteQualifiedName(schemaName, tableName)}\n${isEnabled ? 'enable' : 'disable'} row level security;`,
  };
}
