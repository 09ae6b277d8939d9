import { useState, type ReactElement } from 'react';

import { CodeBox } from '../../../components/CodeBox';
import { Group } from '../../../components/Group';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { WriteStatus } from '../../../components/WriteStatus';
import { formatDateTime } from '../../../format/dates';
import type { SqlSnippet } from '../../../persistence/sqlSnippets';
import { SnippetFormSheet } from './SnippetFormSheet';
import { useDeleteSnippet, useSaveSnippet } from './useSnippets';

interface SnippetSheetProps {
  snippet: SqlSnippet;
  editorText: string;
  onClose: () => void;
}

/** One stored snippet, with the actions that change it. */
export function SnippetSheet({ snippet, editorText, onClose }: SnippetSheetProps): ReactElement {
  const [isRenaming, setIsRenaming] = useState(false);
  const saving = useSaveSnippet(onClose);
  const deletion = useDeleteSnippet(onClose);
  const { isDisabled } = deletion;

  if (isRenaming) return <SnippetFormSheet snippet={snippet} onSaved={onClose} onClose={onClose} />;
  return (
    <Sheet
      title={snippet.title}
      subtitle={formatDateTime(Date.parse(snippet.updatedAt))}
      icon="bookmark-outline"
      onClose={onClose}
      footer={
        <>
          <WriteStatus write={saving} failureTitle="Couldn't save" />
          <WriteStatus write={deletion} failureTitle="Couldn't delete" />
          <Group hasIcons>
            <ListRow
              icon="pencil-outline"
              title="Rename"
              hasChevron={false}
              isDisabled={isDisabled}
              onPress={() => setIsRenaming(true)}
            />
            {editorText.trim() !== '' && editorText !== snippet.sql && (
              <ListRow
                icon="swap-horizontal-outline"
                title="Replace with editor's SQL"
                hasChevron={false}
                isDisabled={isDisabled}
                onPress={() => saving.run({ ...snippet, sql: editorText })}
              />
            )}
            <ListRow
              isDestructive
              icon="trash-outline"
              title="Delete"
              hasChevron={false}
              isDisabled={isDisabled}
              onPress={() => deletion.run(snippet)}
            />
          </Group>
        </>
      }
    >
      <CodeBox code={snippet.sql} />
    </Sheet>
  );
}
