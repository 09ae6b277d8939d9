import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { Sheet } from '../../components/Sheet';
import { formatQuantity } from '../../format/counts';
import { DiagramLegend } from './DiagramLegend';
import { RelationRow } from './RelationRow';
import { listRelations, type SchemaGraph, type Selection } from './schemaGraph';

interface RelationListSheetProps {
  graph: SchemaGraph;
  onReveal: (selection: Selection) => void;
  onClose: () => void;
}

/** Every link of the diagram as text, which is how a screen reader gets at it. */
export function RelationListSheet({ graph, onReveal, onClose }: RelationListSheetProps): ReactElement {
  const relations = listRelations(graph);
  return (
    <Sheet isTall title="Relations" subtitle={formatQuantity(relations.length, 'foreign key')} onClose={onClose}>
      <GroupedList
        sections={[{ key: 'relations', items: relations }]}
        getKey={({ foreignKey }) => foreignKey.id}
        renderItem={(relation) => <RelationRow relation={relation} revealedEnd="source" onReveal={onReveal} />}
        hasIcons={false}
        header={<DiagramLegend />}
        empty={
          <EmptyState
            icon="git-network-outline"
            title="No relations"
            message="Add a foreign key, and it shows up here and as a line in the diagram."
          />
        }
      />
    </Sheet>
  );
}
