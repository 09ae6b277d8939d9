import { useState, type ReactElement } from 'react';

import { matchesSearch } from '../format/text';
import { useServices } from '../services/ServicesContext';
import { NoMatchState } from './EmptyState';
import { Group } from './Group';
import { GroupedList } from './GroupedList';
import { ListRow, type ListRowProps } from './ListRow';
import { Toolbar } from './Toolbar';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 10;

export interface Option<Value> extends Pick<ListRowProps, 'metadata' | 'description' | 'trailing' | 'isDisabled'> {
  value: Value;
  label: string;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value?: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
  isMono?: boolean;
}

/** Picks one option. A long list is virtualized and searchable. */
export function OptionSheet<Value extends string | number>({
  title,
  options,
  value,
  onChange,
  onClose,
  isMono,
}: OptionSheetProps<Value>): ReactElement {
  const { haptics } = useServices();
  const isSearchable = options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH;

  function renderOption({ value: optionValue, label, ...rowProps }: Option<Value>, key?: Value): ReactElement {
    return (
      <ListRow
        key={key}
        {...rowProps}
        title={label}
        isTitleMono={isMono}
        isChecked={optionValue === value}
        onPress={() => {
          haptics.play('selection');
          onClose();
          onChange(optionValue);
        }}
      />
    );
  }

  return (
    <Sheet title={title} onClose={onClose} isTall={isSearchable}>
      {isSearchable ? (
        <SearchableOptions options={options} renderOption={renderOption} />
      ) : (
        <Group>{options.map((option) => renderOption(option, option.value))}</Group>
      )}
    </Sheet>
  );
}

interface SearchableOptionsProps<Value> {
  options: readonly Option<Value>[];
  renderOption: (option: Option<Value>) => ReactElement;
}

function SearchableOptions<Value>({ options, renderOption }: SearchableOptionsProps<Value>): ReactElement {
  const [searchText, setSearchText] = useState('');
  const items = options.filter((option) => matchesSearch(searchText, option.label, option.metadata));

  return (
    <>
      <Toolbar>
        <SearchField label="Search options" value={searchText} onChangeText={setSearchText} />
      </Toolbar>
      <GroupedList
        sections={[{ key: 'options', items }]}
        getKey={(option) => String(option.value)}
        renderItem={renderOption}
        hasIcons={false}
        empty={<NoMatchState noun="options" onClear={() => setSearchText('')} />}
      />
    </>
  );
}
