import { Fragment, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { size, space } from '../../theme';
import { getDisplayName, listAncestorPrefixes } from './objectKey';

interface BreadcrumbsProps {
  bucketId: string;
  prefix: string;
  onSelect: (ancestorPrefix: string) => void;
}

export function Breadcrumbs({ bucketId, prefix, onSelect }: BreadcrumbsProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const getLabel = (ancestorPrefix: string): string =>
    ancestorPrefix === '' ? bucketId : getDisplayName(ancestorPrefix);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {listAncestorPrefixes(prefix)
        .slice(0, -1)
        .map((ancestorPrefix) => (
          <Fragment key={ancestorPrefix}>
            <Touchable
              aria-label={`Go to ${getLabel(ancestorPrefix)}`}
              onPress={() => onSelect(ancestorPrefix)}
              style={styles.link}
            >
              <Text variant="monoSmall" color="onSurfaceMuted">
                {getLabel(ancestorPrefix)}
              </Text>
            </Touchable>
            <Icon name="chevron-forward" size="small" color="onSurfaceMuted" />
          </Fragment>
        ))}
      <Text variant="monoSmallStrong">{getLabel(prefix)}</Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  content: { minHeight: size.touchTarget, alignItems: 'center', gap: space.xs, paddingHorizontal: space.lg },
  link: { minHeight: size.touchTarget, minWidth: size.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
