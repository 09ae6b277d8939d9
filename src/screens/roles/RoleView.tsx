import type { ReactElement, ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { useRoles } from '../../hooks/useRoles';
import type { Role } from '../../sql/roles/roleCatalog';

/** Loads one role. */
export function RoleView({
  roleName,
  children,
}: {
  roleName: string;
  children: (role: Role) => ReactNode;
}): ReactElement {
  return (
    <QueryView query={useRoles()}>
      {(roles) => {
        const role = roles.find(({ name }) => name === roleName);
        return role ? (
          children(role)
        ) : (
          <EmptyState icon="help-circle-outline" title="Role not found" message="It was dropped or renamed." />
        );
      }}
    </QueryView>
  );
}
