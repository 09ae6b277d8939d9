import { useState, type ReactElement } from 'react';

import { NoMatchState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Toolbar } from '../../components/Toolbar';
import { matchesSearch } from '../../format/text';
import packageLicenses from './licenses.generated.json';

type PackageLicense = (typeof packageLicenses)[number];

export function LicensesScreen(): ReactElement {
  const [searchText, setSearchText] = useState('');
  const [openPackage, setOpenPackage] = useState<PackageLicense | null>(null);
  const items = packageLicenses.filter(({ name, license }) => matchesSearch(searchText, name, license));

  return (
    <Screen title="Licenses">
      <Toolbar>
        <SearchField label="Search packages" value={searchText} onChangeText={setSearchText} />
      </Toolbar>
      <GroupedList
        sections={[{ key: 'packages', title: `Open source packages · ${items.length}`, items }]}
        getKey={({ name }) => name}
        hasIcons={false}
        renderItem={(item) => (
          <ListRow isTitleMono title={item.name} metadata={item.license} onPress={() => setOpenPackage(item)} />
        )}
        empty={<NoMatchState noun="packages" onClear={() => setSearchText('')} />}
      />
      {openPackage && (
        <Sheet title={openPackage.name} subtitle={openPackage.license} onClose={() => setOpenPackage(null)}>
          <Text variant="label" color="onSurfaceVariant" selectable>
            {openPackage.paragraphs.join('\n\n') ||
              `This package is under the ${openPackage.license} license, and ships no license file.`}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}
