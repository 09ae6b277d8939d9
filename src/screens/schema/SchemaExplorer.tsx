import { useIsFocused } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { useBackButton } from '../../hooks/useBackButton';
import { useServices } from '../../services/ServicesContext';
import { isFoldedAway } from './cardContent';
import { buildDiagram, findCard, type ArrangedGraph } from './diagram';
import { DiagramCanvas } from './DiagramCanvas';
import type { Size } from './geometry';
import { RelationListSheet } from './RelationListSheet';
import type { Selection } from './schemaGraph';
import { SchemaSearchSheet } from './SchemaSearchSheet';
import { SelectionPanel } from './SelectionPanel';
import { useArrangedNeighborhood } from './useArrangedGraph';

interface SchemaExplorerProps {
  arrangedGraph: ArrangedGraph;
  schemaPicker: ReactNode;
  isSearchOpen: boolean;
  onCloseSearch: () => void;
}

/** The diagram of one schema, with its selection, focus mode and sheets. */
export function SchemaExplorer({
  arrangedGraph,
  schemaPicker,
  isSearchOpen,
  onCloseSearch,
}: SchemaExplorerProps): ReactElement {
  const { graph } = arrangedGraph;
  const { haptics } = useServices();
  const [canvasSize, setCanvasSize] = useState<Size | null>(null);
  const [selection, setSelection] = useState<Selection | null>(null);
  const [revealRequest, setRevealRequest] = useState<Selection | null>(null);
  const [focusedId, setFocusedId] = useState<string | null>(null);
  const [expandedIds, setExpandedIds] = useState<string[]>([]);
  const [isRelationListOpen, setIsRelationListOpen] = useState(false);

  // A refresh may have dropped either table.
  const selectedTable = graph.tables.find(({ id }) => id === selection?.tableId);
  const focusedTable = graph.tables.find(({ id }) => id === focusedId);
  const neighborhood = useArrangedNeighborhood(graph, focusedTable?.id ?? null);
  const diagram = buildDiagram(neighborhood ?? arrangedGraph, expandedIds);

  function leaveFocusMode(): void {
    if (!selectedTable && focusedTable) setSelection({ tableId: focusedTable.id });
    setFocusedId(null);
  }

  const isScreenFocused = useIsFocused();
  useBackButton(leaveFocusMode, isScreenFocused && focusedTable !== undefined);

  function selectTable(tableId: string | null): void {
    if (tableId !== null) haptics.play('selection');
    setSelection(tableId === null ? null : { tableId });
  }

  function toggleExpanded(tableId: string): void {
    setExpandedIds(
      expandedIds.includes(tableId) ? expandedIds.filter((id) => id !== tableId) : [...expandedIds, tableId],
    );
  }

  function reveal(target: Selection): void {
    const { tableId, columnName } = target;
    const table = graph.tables.find(({ id }) => id === tableId);
    if (table && columnName !== undefined && isFoldedAway(table, columnName)) setExpandedIds([...expandedIds, tableId]);
    if (!findCard(diagram, tableId)) setFocusedId(null);
    setSelection(target);
    setRevealRequest(target);
    setIsRelationListOpen(false);
    onCloseSearch();
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another one covers may measure as empty. Ignoring that keeps the camera for the way back.
    if (layout.width > 0 && layout.height > 0) setCanvasSize({ width: layout.width, height: layout.height });
  }

  function renderModeControl(): ReactNode {
    if (selectedTable && selectedTable !== focusedTable) {
      return <Chip label="Focus" icon="locate-outline" onPress={() => setFocusedId(selectedTable.id)} />;
    }
    return focusedTable ? <Chip label="Show all" icon="close" onPress={leaveFocusMode} /> : schemaPicker;
  }

  return (
    <View testID="diagram-container" onLayout={handleLayout} style={styles.container}>
      {canvasSize && (
        <DiagramCanvas
          key={neighborhood?.tableId}
          diagram={diagram}
          canvasSize={canvasSize}
          selection={selectedTable ? selection : null}
          revealRequest={revealRequest}
          onSelect={selectTable}
          onToggleExpanded={toggleExpanded}
          leadingControl={renderModeControl()}
          trailingControl={
            <IconButton icon="list" label="List relations" onPress={() => setIsRelationListOpen(true)} />
          }
          panel={selectedTable && <SelectionPanel graph={graph} table={selectedTable} onReveal={reveal} />}
        />
      )}
      {isSearchOpen && <SchemaSearchSheet tables={graph.tables} onReveal={reveal} onClose={onCloseSearch} />}
      {isRelationListOpen && (
        <RelationListSheet
          graph={neighborhood?.graph ?? graph}
          onReveal={reveal}
          onClose={() => setIsRelationListOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
