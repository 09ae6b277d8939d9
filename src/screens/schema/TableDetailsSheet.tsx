import type { ReactElement } from 'react';

import { GroupedList } from '../../components/GroupedList';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { RelationRow } from './RelationRow';
import type { Column, Relation, Selection, Table, TableRelations } from './schemaGraph';
import { describeColumn, describeTable } from './schemaText';

type DetailItem = { relation: Relation; revealedEnd: 'source' | 'target' } | { column: Column };

interface TableDetailsSheetProps {
  table: Table;
  relations: TableRelations;
  onReveal: (selection: Selection) => void;
  onClose: () => void;
}

export function TableDetailsSheet({ table, relations, onReveal, onClose }: TableDetailsSheetProps): ReactElement {
  const outgoingItems = relations.outgoing.map((relation): DetailItem => ({ relation, revealedEnd: 'target' }));
  const incomingItems = relations.incoming.map((relation): DetailItem => ({ relation, revealedEnd: 'source' }));

  return (
    <Sheet isTall title={table.label} subtitle={describeTable(table)} onClose={onClose}>
      <GroupedList<DetailItem>
        sections={[
          { key: 'outgoing', title: 'Points to', items: outgoingItems },
          { key: 'incoming', title: 'Used by', items: incomingItems },
          { key: 'columns', title: 'Columns', items: table.columns.map((column) => ({ column })) },
        ]}
        getKey={(item) => ('column' in item ? item.column.name : item.relation.foreignKey.id)}
        renderItem={(item) =>
          'column' in item ? (
            <ListRow isTitleMono title={item.column.name} description={describeColumn(item.column)} />
          ) : (
            <RelationRow {...item} onReveal={onReveal} />
          )
        }
        hasIcons={false}
      />
    </Sheet>
  );
}
