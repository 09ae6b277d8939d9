import { useState, type ReactElement } from 'react';

import { fetchExtensions, type Extension } from '../../api/databaseObjects';
import { NoMatchState } from '../../components/EmptyState';
import { GroupedList, type ListSection } from '../../components/GroupedList';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Toolbar } from '../../components/Toolbar';
import { matchesSearch } from '../../format/text';
import { useProject } from '../../hooks/useProject';
import { useProjectQuery } from '../../hooks/useProjectQuery';
import { ExtensionSheet } from './ExtensionSheet';

function listSections(extensions: Extension[], searchText: string): ListSection<Extension>[] {
  const matches = extensions.filter(({ name, description }) => matchesSearch(searchText, name, description));
  const installed = matches.filter(({ installedSchemaName }) => installedSchemaName !== null);
  const available = matches.filter(({ installedSchemaName }) => installedSchemaName === null);
  return [
    { key: 'installed', title: `Installed · ${installed.length}`, items: installed },
    { key: 'available', title: `Available · ${available.length}`, items: available },
  ];
}

export function ExtensionsScreen(): ReactElement {
  const project = useProject();
  const [searchText, setSearchText] = useState('');
  const [openExtension, setOpenExtension] = useState<Extension | null>(null);
  const extensionsQuery = useProjectQuery(['catalog', 'extensions'], fetchExtensions);

  function renderExtension(extension: Extension): ReactElement {
    const { name, version, description, installedSchemaName } = extension;
    return (
      <ListRow
        isTitleMono
        icon="extension-puzzle-outline"
        title={name}
        metadata={[version, installedSchemaName].filter(Boolean).join(' · ')}
        description={description ?? undefined}
        trailing={installedSchemaName !== null && <Pill label="On" tone="success" icon="checkmark-circle" />}
        onPress={() => setOpenExtension(extension)}
      />
    );
  }

  return (
    <Screen title="Extensions" subtitle={project.name}>
      <Toolbar>
        <SearchField label="Search extensions" value={searchText} onChangeText={setSearchText} />
      </Toolbar>
      <QueryView query={extensionsQuery}>
        {(extensions) => (
          <GroupedList
            sections={listSections(extensions, searchText)}
            getKey={(extension) => extension.name}
            renderItem={renderExtension}
            onRefresh={extensionsQuery.refetch}
            empty={<NoMatchState noun="extensions" onClear={() => setSearchText('')} />}
          />
        )}
      </QueryView>
      {openExtension && <ExtensionSheet extension={openExtension} onClose={() => setOpenExtension(null)} />}
    </Screen>
  );
}
