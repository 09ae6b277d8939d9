import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { size, space } from '../../theme';
import type { Relation, Selection } from './schemaGraph';
import { formatRelationEnds } from './schemaText';

interface RelationRowProps {
  relation: Relation;
  /** The end of the relation to which a tap moves the diagram. */
  revealedEnd: 'source' | 'target';
  onReveal: (selection: Selection) => void;
}

/** Wraps its names and never truncates them, since it is the complete statement of a foreign key. */
export function RelationRow({ relation, revealedEnd, onReveal }: RelationRowProps): ReactElement {
  const { sourceText, targetText } = formatRelationEnds(relation);
  const { columnPairs, deleteAction } = relation.foreignKey;
  const columnName = columnPairs[0]?.[revealedEnd === 'source' ? 0 : 1];

  return (
    <Touchable
      aria-label={`${sourceText} points to ${targetText}, on delete ${deleteAction}`}
      onPress={() => onReveal({ tableId: relation[revealedEnd].id, columnName })}
      style={styles.row}
    >
      <View style={styles.text}>
        <Text variant="monoName">{sourceText}</Text>
        <Text variant="monoSmall" color="accent">
          → {targetText}
        </Text>
        {deleteAction !== 'no action' && (
          <Text variant="monoSmall" color="onSurfaceMuted">
            on delete {deleteAction}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" size="inline" color="onSurfaceMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  text: { flex: 1 },
});
