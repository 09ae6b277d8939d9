import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Group } from '../../../components/Group';
import { Sheet } from '../../../components/Sheet';
import { SwitchRow } from '../../../components/SwitchRow';
import { Text } from '../../../components/Text';
import { formatQuantity } from '../../../format/counts';
import { useProject } from '../../../hooks/useProject';
import { useServices } from '../../../services/ServicesContext';
import { NameSheet } from '../NameSheet';
import { findNameError } from '../objectKey';
import { removeUploads, resolveConflict, resumeUploads } from './uploadQueue';
import { needsAnswer, updateUploads, useProjectUploads, type Upload } from './uploadStore';

/** Asks the upload queue's questions, one at a time. */
export function UploadPrompt(): ReactElement | null {
  const services = useServices();
  const project = useProject();
  const uploads = useProjectUploads(project.ref);
  const askingUploads = uploads.filter((upload) => needsAnswer(upload) && !upload.isPromptDeferred);
  const [currentId, setCurrentId] = useState<string>();
  // A question that arises later must not take the place of the one under the user's finger.
  const upload = askingUploads.find(({ id }) => id === currentId) ?? askingUploads[0];
  if (upload?.id !== currentId) setCurrentId(upload?.id);
  if (!upload) return null;

  const props: PromptProps = {
    upload,
    otherUploads: uploads.filter(({ id, batchId }) => batchId === upload.batchId && id !== upload.id),
    subtitle: `${project.name} · ${upload.bucketId}/${upload.prefix}`,
    onClose: () => updateUploads(services, askingUploads, { isPromptDeferred: true }),
  };
  return upload.status === 'conflict' ? (
    <ConflictPrompt key={upload.id} {...props} />
  ) : (
    <NamePrompt key={upload.id} {...props} />
  );
}

interface PromptProps {
  upload: Upload;
  /** The other files of the same pick. */
  otherUploads: Upload[];
  subtitle: string;
  onClose: () => void;
}

function NamePrompt({ upload, otherUploads, subtitle, onClose }: PromptProps): ReactElement {
  const services = useServices();
  const [appliesToAll, setAppliesToAll] = useState(false);
  const otherInvalidUploads = otherUploads.filter(({ status }) => status === 'invalid_name');
  const includedUploads = appliesToAll ? otherInvalidUploads : [];

  function acceptName(name: string): void {
    resumeUploads(services, [upload], { name });
    resumeUploads(services, includedUploads);
  }

  return (
    <NameSheet
      title="This file needs a new name"
      subtitle={subtitle}
      fieldLabel="Upload as"
      initialName={upload.name}
      autoFocus={false}
      submitButton={{ label: 'Use this name' }}
      secondaryButton={{ label: 'Skip', onPress: () => removeUploads(services, [upload, ...includedUploads]) }}
      onSubmit={acceptName}
      onClose={onClose}
    >
      <Text variant="monoName">{upload.file.name}</Text>
      <Text variant="detail" color="onSurfaceVariant">
        {findNameError(upload.file.name)}
      </Text>
      {otherInvalidUploads.length > 0 && (
        <Group>
          <SwitchRow
            title="Apply to all"
            description={`Use the suggested name for ${formatQuantity(otherInvalidUploads.length, 'other file')}`}
            value={appliesToAll}
            onChange={setAppliesToAll}
          />
        </Group>
      )}
    </NameSheet>
  );
}

function ConflictPrompt({ upload, otherUploads, subtitle, onClose }: PromptProps): ReactElement {
  const services = useServices();
  const [appliesToAll, setAppliesToAll] = useState(false);
  const hasUnfinishedOthers = otherUploads.some(({ status }) => status !== 'done' && status !== 'rejected');
  const includedUploads = otherUploads.filter(({ status }) => appliesToAll && status === 'conflict');
  const resolveWith = (action: 'replace' | 'rename'): void => resolveConflict(services, upload, action, appliesToAll);

  return (
    <Sheet
      title="This name is taken"
      subtitle={subtitle}
      icon="copy-outline"
      tone="warning"
      onClose={onClose}
      footer={
        <>
          <ButtonRow
            secondary={{ label: 'Replace', variant: 'destructive', onPress: () => resolveWith('replace') }}
            primary={{ label: 'Rename', onPress: () => resolveWith('rename') }}
          />
          <Button
            isCompact
            variant="link"
            label="Skip"
            onPress={() => removeUploads(services, [upload, ...includedUploads])}
          />
        </>
      }
    >
      <Text variant="monoName">{upload.name}</Text>
      <Text variant="detail" color="onSurfaceVariant">
        Replace overwrites the file that is there, for good. Rename keeps both and adds a number to the new one.
      </Text>
      {hasUnfinishedOthers && (
        <Group>
          <SwitchRow
            title="Apply to all"
            description="Do the same for the other files you picked"
            value={appliesToAll}
            onChange={setAppliesToAll}
          />
        </Group>
      )}
    </Sheet>
  );
}
