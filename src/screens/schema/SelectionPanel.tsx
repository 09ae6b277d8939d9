import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useProject } from '../../hooks/useProject';
import { routes } from '../../navigation/routes';
import { MAX_COMPACT_FONT_SCALE, size, space } from '../../theme';
import { getTableRelations, type SchemaGraph, type Selection, type Table } from './schemaGraph';
import { describeTable, formatTableList } from './schemaText';
import { TableDetailsSheet } from './TableDetailsSheet';

interface SelectionPanelProps {
  graph: SchemaGraph;
  table: Table;
  onReveal: (selection: Selection) => void;
}

export function SelectionPanel({ graph, table, onReveal }: SelectionPanelProps): ReactElement {
  const project = useProject();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const relations = getTableRelations(graph, table.id);
  const { outgoing, incoming } = relations;
  const lines = [
    outgoing.length > 0 && `Points to ${formatTableList(outgoing.map(({ target }) => target))}`,
    incoming.length > 0 && `Used by ${formatTableList(incoming.map(({ source }) => source))}`,
    outgoing.length + incoming.length === 0 && 'No foreign keys',
    (outgoing.length === 0 || incoming.length === 0) && describeTable(table),
  ].filter((line) => line !== false);

  return (
    <Card aria-live="polite" style={styles.panel}>
      <Touchable
        accessibilityHint="Shows its relations and columns"
        onPress={() => setIsSheetOpen(true)}
        style={styles.summary}
      >
        <View style={styles.titleRow}>
          <Text
            variant="monoName"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.title}
          >
            {table.label}
          </Text>
          <Icon name="chevron-forward" size="small" color="onSurfaceMuted" />
        </View>
        {lines.map((line) => (
          <Text
            key={line}
            variant="label"
            color="onSurfaceMuted"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {line}
          </Text>
        ))}
      </Touchable>
      <Button
        isCompact
        label="Open rows"
        onPress={() => router.push(routes.tableRows(project.ref, table))}
        style={styles.button}
      />
      {isSheetOpen && (
        <TableDetailsSheet
          table={table}
          relations={relations}
          onReveal={(selection) => {
            setIsSheetOpen(false);
            onReveal(selection);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  summary: { flex: 1, minHeight: size.touchTarget, justifyContent: 'center', gap: space.xxs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  title: { flexShrink: 1 },
  button: { maxWidth: '50%' },
});
