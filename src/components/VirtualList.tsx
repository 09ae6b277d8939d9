// eslint-disable-next-line no-restricted-imports -- The one wrapper that the rule points to.
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

export type VirtualListRef<Item> = FlashListRef<Item>;

/** A layout event can arrive after its row has left the data, and FlashList then throws "not enough layouts". */
function Cell({ onLayout, style, children, ref }: ViewProps & { ref: Ref<View> }): ReactElement {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);

  return (
    <View ref={ref} style={style} onLayout={(event) => onLayoutRef.current?.(event)}>
      {children}
    </View>
  );
}

export function VirtualList<Item>(props: FlashListProps<Item> & { ref?: Ref<VirtualListRef<Item>> }): ReactElement {
  return <FlashList {...props} CellRendererComponent={Cell} />;
}
