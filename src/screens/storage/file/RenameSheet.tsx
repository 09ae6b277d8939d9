import type { ReactElement } from 'react';

import type { ObjectAddress } from '../../../api/storage';
import { Text } from '../../../components/Text';
import { WriteStatus } from '../../../components/WriteStatus';
import { useProject } from '../../../hooks/useProject';
import { NameSheet } from '../NameSheet';
import { getBaseName, getParentPrefix } from '../objectKey';
import { useRelocation } from './useRelocation';

export function RenameSheet({ source, onClose }: { source: ObjectAddress; onClose: () => void }): ReactElement {
  const project = useProject();
  const write = useRelocation(source, onClose);
  const prefix = getParentPrefix(source.key);

  return (
    <NameSheet
      title="Rename this file"
      subtitle={`${project.name} · ${source.bucketId}/${prefix}`}
      fieldLabel="File name"
      initialName={getBaseName(source.key)}
      submitButton={{ label: 'Rename file', isLoading: write.isPending, isDisabled: write.isDisabled }}
      footer={<WriteStatus write={write} failureTitle="Couldn't rename" />}
      onSubmit={(name) => write.run(`${prefix}${name}`)}
      onClose={onClose}
    >
      <Text variant="detail" color="onSurfaceVariant">
        Links to the old name stop working.
      </Text>
    </NameSheet>
  );
}
