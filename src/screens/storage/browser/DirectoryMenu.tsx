import { useState, type ReactElement } from 'react';

import type { Bucket } from '../../../api/storage';
import { ActionSheet, type SheetAction } from '../../../components/ActionSheet';
import { IconButton } from '../../../components/IconButton';
import { OptionSheet } from '../../../components/OptionSheet';
import { ProLabel } from '../../../components/ToolTile';
import { WriteStatus } from '../../../components/WriteStatus';
import { useIsWriteDisabled } from '../../../hooks/useIsWriteDisabled';
import { useProject } from '../../../hooks/useProject';
import { useWrite } from '../../../hooks/useWrite';
import { useProAction } from '../../../navigation/proAction';
import { useCloseScreen } from '../../../navigation/useCloseScreen';
import { describeLimits } from '../bucketLabels';
import { useDeletion } from '../deletion/useDeletion';
import { NameSheet } from '../NameSheet';
import { createDirectory } from '../objectCommands';
import { getDisplayName } from '../objectKey';
import { OBJECTS_QUERY_KEY } from '../storageQueries';
import { SORT_OPTIONS, type SortName } from './sortOptions';

interface DirectoryMenuProps {
  bucket: Bucket;
  prefix: string;
  sortName: SortName;
  onSortChange: (sortName: SortName) => void;
  onSelect: () => void;
}

/** The header button of the file browser, with the sheets that it opens. */
export function DirectoryMenu({ bucket, prefix, sortName, onSortChange, onSelect }: DirectoryMenuProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'menu' | 'sort' | 'newDirectory' | null>(null);
  const runProAction = useProAction();
  const isWriteDisabled = useIsWriteDisabled();
  const deletion = useDeletion();
  const closeScreen = useCloseScreen();
  const closeSheet = (): void => setOpenSheet(null);

  const commonActions: SheetAction[] = [
    {
      icon: 'swap-vertical-outline',
      title: 'Sort',
      description: SORT_OPTIONS[sortName].label,
      onPress: () => setOpenSheet('sort'),
    },
    { icon: 'checkmark-circle-outline', title: 'Select', onPress: onSelect },
    {
      icon: 'folder-open-outline',
      title: 'New folder',
      trailing: <ProLabel />,
      isDisabled: isWriteDisabled,
      onPress: () => runProAction(() => setOpenSheet('newDirectory')),
    },
  ];
  const deleteAction: SheetAction = {
    icon: 'trash-outline',
    title: 'Delete this folder',
    trailing: <ProLabel />,
    isDestructive: true,
    isDisabled: deletion.isDisabled,
    onPress: () => deletion.start({ bucketId: bucket.id, entries: [{ type: 'directory', key: prefix }] }, closeScreen),
  };

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="Folder menu" onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <ActionSheet
          title={prefix === '' ? bucket.id : getDisplayName(prefix)}
          subtitle={describeLimits(bucket)}
          actions={prefix === '' ? commonActions : [...commonActions, deleteAction]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'sort' && (
        <OptionSheet
          title="Sort"
          options={Object.entries(SORT_OPTIONS).map(([value, { label }]) => ({ value: value as SortName, label }))}
          value={sortName}
          onChange={onSortChange}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'newDirectory' && <NewDirectorySheet bucketId={bucket.id} prefix={prefix} onClose={closeSheet} />}
    </>
  );
}

interface NewDirectorySheetProps {
  bucketId: string;
  prefix: string;
  onClose: () => void;
}

function NewDirectorySheet({ bucketId, prefix, onClose }: NewDirectorySheetProps): ReactElement {
  const project = useProject();
  const write = useWrite({
    requiresPro: true,
    execute: (name: string) => createDirectory(project.client, bucketId, `${prefix}${name}/`),
    invalidates: [OBJECTS_QUERY_KEY],
    onSuccess: onClose,
  });

  return (
    <NameSheet
      title="New folder"
      subtitle={`${project.name} · ${bucketId}/${prefix}`}
      fieldLabel="Folder name"
      submitButton={{ label: 'Create folder', isLoading: write.isPending, isDisabled: write.isDisabled }}
      footer={<WriteStatus write={write} failureTitle="Couldn't create the folder" />}
      onSubmit={write.run}
      onClose={onClose}
    />
  );
}
