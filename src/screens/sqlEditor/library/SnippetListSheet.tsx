import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { ConnectionBanner } from '../../../components/ConnectionBanner';
import { NoMatchState } from '../../../components/EmptyState';
import { GroupedList } from '../../../components/GroupedList';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/Sheet';
import { Toolbar } from '../../../components/Toolbar';
import { matchesSearch } from '../../../format/text';
import { useProject } from '../../../hooks/useProject';
import type { SqlSnippet } from '../../../persistence/sqlSnippets';
import { STARTER_SNIPPETS, type StarterSnippet } from '../../../sql/editor/starterSnippets';
import { useIsOffline } from '../../../state/connection';
import { SnippetFormSheet } from './SnippetFormSheet';
import { SnippetSheet } from './SnippetSheet';
import { getSqlPreview } from './sqlPreview';
import { useSnippets } from './useSnippets';

type ListedSnippet = SqlSnippet | StarterSnippet;

interface SnippetListProps {
  /** Absent when there is nothing to save. */
  onCreate: (() => void) | undefined;
  onLoad: (sql: string) => void;
  onManage: (snippet: SqlSnippet) => void;
}

function SnippetList({ onCreate, onLoad, onManage }: SnippetListProps): ReactElement {
  const snippetsQuery = useSnippets();
  const isOffline = useIsOffline();
  const [searchText, setSearchText] = useState('');
  const isMatch = ({ title, sql }: ListedSnippet): boolean => matchesSearch(searchText, title, sql);

  function renderSnippet(snippet: ListedSnippet): ReactElement {
    const rowProps = { title: snippet.title, hasChevron: false, onPress: () => onLoad(snippet.sql) };
    if (!('id' in snippet))
      return <ListRow {...rowProps} icon="code-slash-outline" description={snippet.description} />;
    return (
      <View style={styles.row}>
        <View style={styles.rowMain}>
          <ListRow
            {...rowProps}
            icon="bookmark-outline"
            metadata={getSqlPreview(snippet.sql)
              .map(({ text }) => text)
              .join('')}
          />
        </View>
        <IconButton
          isPlain
          icon="ellipsis-horizontal"
          label={`Options for ${snippet.title}`}
          onPress={() => onManage(snippet)}
        />
      </View>
    );
  }

  return (
    <>
      <ConnectionBanner />
      <Toolbar>
        <SearchField label="Search snippets" value={searchText} onChangeText={setSearchText} />
        {onCreate && (
          <Button variant="secondary" icon="add" label="Save editor's SQL" isDisabled={isOffline} onPress={onCreate} />
        )}
      </Toolbar>
      <QueryView query={snippetsQuery}>
        {(snippets) => (
          <GroupedList<ListedSnippet>
            sections={[
              { key: 'saved', title: 'Saved on this phone', items: snippets.filter(isMatch) },
              { key: 'starters', title: 'Starters', items: STARTER_SNIPPETS.filter(isMatch) },
            ]}
            getKey={(snippet) => ('id' in snippet ? snippet.id : snippet.title)}
            renderItem={renderSnippet}
            onRefresh={snippetsQuery.refetch}
            empty={<NoMatchState noun="snippets" onClear={() => setSearchText('')} />}
          />
        )}
      </QueryView>
    </>
  );
}

interface SnippetListSheetProps {
  editorText: string;
  onLoad: (sql: string) => void;
  onClose: () => void;
}

export function SnippetListSheet({ editorText, onLoad, onClose }: SnippetListSheetProps): ReactElement {
  const { name } = useProject();
  const [openSnippet, setOpenSnippet] = useState<SqlSnippet | 'new' | null>(null);
  const showList = (): void => setOpenSnippet(null);

  if (openSnippet === 'new') {
    return <SnippetFormSheet snippet={{ title: '', sql: editorText }} onSaved={showList} onClose={showList} />;
  }
  if (openSnippet) return <SnippetSheet snippet={openSnippet} editorText={editorText} onClose={showList} />;
  return (
    <Sheet isTall title="Snippets" subtitle={name} onClose={onClose}>
      <SnippetList
        onCreate={editorText.trim() === '' ? undefined : () => setOpenSnippet('new')}
        onLoad={onLoad}
        onManage={setOpenSnippet}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  rowMain: { flex: 1 },
});
