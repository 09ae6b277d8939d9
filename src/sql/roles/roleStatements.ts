import { quoteIdentifier, quoteLiteral } from '../quoting';
import type { SqlStatement } from '../statement';
import type { Role } from './roleCatalog';

const ATTRIBUTE_KEYWORDS = {
  canLogin: 'login',
  inheritsPrivileges: 'inherit',
  canCreateDatabases: 'createdb',
  canCreateRoles: 'createrole',
  bypassesRowSecurity: 'bypassrls',
  canReplicate: 'replication',
} as const;

export type RoleAttribute = keyof typeof ATTRIBUTE_KEYWORDS;
export type RoleSettings = Pick<Role, 'name' | 'connectionLimit' | RoleAttribute>;

export const ROLE_ATTRIBUTES = Object.keys(ATTRIBUTE_KEYWORDS) as RoleAttribute[];

/** What CREATE ROLE gives without options. */
export const DEFAULT_ROLE_SETTINGS: RoleSettings = {
  name: '',
  connectionLimit: -1,
  canLogin: false,
  inheritsPrivileges: true,
  canCreateDatabases: false,
  canCreateRoles: false,
  bypassesRowSecurity: false,
  canReplicate: false,
};

/** Only changes are named, because naming an attribute can need a privilege that keeping it does not. */
function formatChangedOptions(original: RoleSettings, edited: RoleSettings, passwordVerifier: string | null): string[] {
  const options = ROLE_ATTRIBUTES.filter((attribute) => edited[attribute] !== original[attribute]).map(
    (attribute) => `${edited[attribute] ? '' : 'no'}${ATTRIBUTE_KEYWORDS[attribute]}`,
  );
  if (edited.connectionLimit !== original.connectionLimit) options.push(`connection limit ${edited.connectionLimit}`);
  if (passwordVerifier !== null) options.push(`password ${quoteLiteral(passwordVerifier)}`);
  return options;
}

/** Creates the role when `original` is null. `query` is empty when nothing changed. */
export function buildSaveRole(
  original: RoleSettings | null,
  edited: RoleSettings,
  passwordVerifier: string | null,
): SqlStatement {
  const name = quoteIdentifier(edited.name);
  const options = formatChangedOptions(original ?? DEFAULT_ROLE_SETTINGS, edited, passwordVerifier);
  if (!original) return { query: `${[`create role ${name}`, ...options].join(' ')};` };

  const statements = [];
  if (edited.name !== original.name) statements.push(`alter role ${quoteIdentifier(original.name)} rename to ${name};`);
  if (options.length > 0) statements.push(`alter role ${name} ${options.join(' ')};`);
  return { query: statements.join('\n') };
}

export function buildDropRole(roleName: string): SqlStatement {
  return { query: `drop role ${quoteIdentifier(roleName)};` };
}

export function buildSetMembership(roleName: string, groupName: string, isMember: boolean): SqlStatement {
  const [role, group] = [roleName, groupName].map(quoteIdentifier);
  return { query: isMember ? `grant ${group} to ${role};` : `revoke ${group} from ${role};` };
}
