import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { VirtualList, type VirtualListRef } from '../../../components/VirtualList';
import { ButtonRow } from '../../../components/ButtonRow';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Sheet } from '../../../components/Sheet';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { parseArrayLiteral, serializeArrayLiteral, type ArrayElement } from '../../../sql/rows/arrayLiteral';
import { space } from '../../../theme';
import { NullToggle } from './NullToggle';
import { parseInput } from './parseInput';
import { ScalarInput } from './ScalarInput';
import { getElementType, type ValueEditorProps } from './valueType';

/** Every edit goes straight to the field, so closing the sheet loses nothing. */
export function ArraySheet(props: ValueEditorProps): ReactElement {
  return (
    <Sheet isTall title={props.title} onClose={props.onClose}>
      <ElementList {...props} />
    </Sheet>
  );
}

function ElementList({ type, text, onChangeText, onClose }: ValueEditorProps): ReactElement {
  const paddingBottom = useBottomInset();
  const listRef = useRef<VirtualListRef<{ element: ArrayElement }>>(null);
  const [elements, setElements] = useState(() => parseArrayLiteral(text) ?? []);
  const elementType = getElementType(type);

  function changeElements(changedElements: ArrayElement[]): void {
    setElements(changedElements);
    onChangeText(serializeArrayLiteral(changedElements));
  }

  function addElement(): void {
    changeElements([...elements, '']);
    requestAnimationFrame(() => listRef.current?.scrollToEnd());
  }

  function renderElement(element: ArrayElement, index: number): ReactElement {
    const label = `Item ${index + 1}`;
    const changeElement = (value: ArrayElement): void => changeElements(elements.with(index, value));
    return (
      <View style={styles.element}>
        <ScalarInput
          type={elementType}
          label={label}
          value={element ?? ''}
          placeholder={element === null ? 'NULL' : 'empty'}
          error={element ? parseInput(elementType, element).error : undefined}
          onChangeText={changeElement}
          trailing={
            <>
              <NullToggle
                label={label}
                isNull={element === null}
                onChange={(isNull) => changeElement(isNull ? null : '')}
              />
              <IconButton
                isPlain
                icon="remove-circle-outline"
                label={`Remove ${label}`}
                onPress={() => changeElements(elements.toSpliced(index, 1))}
              />
            </>
          }
        />
      </View>
    );
  }

  return (
    <>
      <VirtualList
        ref={listRef}
        data={elements.map((element) => ({ element }))}
        renderItem={({ item, index }) => renderElement(item.element, index)}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<EmptyState icon="list-outline" title="No items" message="Add the first one below." />}
      />
      <View style={[styles.footer, { paddingBottom }]}>
        <ButtonRow
          secondary={{ label: 'Add item', icon: 'add', onPress: addElement }}
          primary={{ label: 'Done', onPress: onClose }}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  element: { paddingHorizontal: space.lg, paddingBottom: space.md },
  footer: { paddingHorizontal: space.lg, paddingTop: space.sm },
});
