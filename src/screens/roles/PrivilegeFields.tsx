import type { ReactElement } from 'react';

import { MultiSelectField } from '../../components/MultiSelectField';
import { PRIVILEGES_BY_TYPE, type GrantChange, type GrantObject, type ObjectType } from '../../sql/roles/grants';

export type PrivilegeEdits = Pick<GrantChange, 'granted' | 'revoked'>;

interface PrivilegeFieldsProps {
  type: ObjectType;
  /** The objects that the edits apply to. Not empty. */
  objects: GrantObject[];
  edits: PrivilegeEdits;
  onChange: (edits: PrivilegeEdits) => void;
}

function excludeItems(items: string[], excludedItems: string[]): string[] {
  return items.filter((item) => !excludedItems.includes(item));
}

export function PrivilegeFields({ type, objects, edits, onChange }: PrivilegeFieldsProps): ReactElement {
  const options = PRIVILEGES_BY_TYPE[type];
  const commonPrivileges = options.filter((option) => objects.every(({ privileges }) => privileges.includes(option)));
  const partialPrivileges = excludeItems(options, [...commonPrivileges, ...edits.granted]).filter((option) =>
    objects.some(({ privileges }) => privileges.includes(option)),
  );

  function selectPrivileges(selected: string[], keptPartial: string[]): void {
    onChange({
      granted: excludeItems(selected, commonPrivileges),
      revoked: excludeItems([...commonPrivileges, ...partialPrivileges], [...selected, ...keptPartial]),
    });
  }

  const selectedPrivileges = [...excludeItems(commonPrivileges, edits.revoked), ...edits.granted];
  const keptPartialPrivileges = excludeItems(partialPrivileges, edits.revoked);

  return (
    <>
      <MultiSelectField
        label="Privileges"
        help="Select to grant, clear to revoke. Privileges through PUBLIC or a membership stay."
        options={options}
        values={selectedPrivileges}
        onChange={(privileges) => selectPrivileges(privileges, keptPartialPrivileges)}
      />
      {partialPrivileges.length > 0 && (
        <MultiSelectField
          label="Granted on only some"
          help="Clear to revoke it from all of them."
          options={partialPrivileges}
          values={keptPartialPrivileges}
          onChange={(privileges) => selectPrivileges(selectedPrivileges, privileges)}
        />
      )}
    </>
  );
}
