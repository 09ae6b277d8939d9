import type { IconName } from '../../components/Icon';
import type { ObjectType } from '../../sql/roles/grants';
import type { Role } from '../../sql/roles/roleCatalog';
import { ROLE_ATTRIBUTES, type RoleAttribute } from '../../sql/roles/roleStatements';

export const ATTRIBUTE_LABELS: Record<RoleAttribute, string> = {
  canLogin: 'Can log in',
  inheritsPrivileges: 'Inherits privileges',
  canCreateDatabases: 'Can create databases',
  canCreateRoles: 'Can create roles',
  bypassesRowSecurity: 'Bypasses RLS',
  canReplicate: 'Can replicate',
};

export const OBJECT_TYPE_LABELS: Record<ObjectType, { singular: string; plural: string; icon: IconName }> = {
  schema: { singular: 'Schema', plural: 'Schemas', icon: 'albums-outline' },
  table: { singular: 'Table', plural: 'Tables', icon: 'grid-outline' },
  sequence: { singular: 'Sequence', plural: 'Sequences', icon: 'list-outline' },
  routine: { singular: 'Function', plural: 'Functions', icon: 'code-working-outline' },
};

export function getAttributeLabels(role: Role): string[] {
  return [
    ...(role.isSuperuser ? ['Superuser'] : []),
    ...(role.canLogin ? [] : ['No login']),
    ...ROLE_ATTRIBUTES.filter((attribute) => role[attribute]).map((attribute) => ATTRIBUTE_LABELS[attribute]),
    ...(role.connectionLimit === -1 ? [] : [`Connection limit ${role.connectionLimit}`]),
  ];
}
