import { useState, type ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Toolbar } from '../../components/Toolbar';
import { useProject } from '../../hooks/useProject';
import { EdgeSecretList } from './EdgeSecretList';
import { VaultList } from './VaultList';

const STORE_OPTIONS = [
  { value: 'vault', label: 'Vault' },
  { value: 'edge', label: 'Edge functions' },
] as const;

export function SecretsScreen(): ReactElement {
  const [store, setStore] = useState<'vault' | 'edge'>('vault');
  const [searchText, setSearchText] = useState('');
  const SecretList = store === 'vault' ? VaultList : EdgeSecretList;

  return (
    <Screen title="Secrets" subtitle={useProject().name}>
      <Toolbar>
        <SegmentedControl options={STORE_OPTIONS} value={store} onChange={setStore} />
        <SearchField label="Search secrets" value={searchText} onChangeText={setSearchText} />
      </Toolbar>
      <SecretList searchText={searchText} onClearSearch={() => setSearchText('')} />
    </Screen>
  );
}
