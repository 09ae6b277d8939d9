import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { useProjectQuery } from '../../hooks/useProjectQuery';
import { arrangeGraph, type ArrangedGraph } from './diagram';
import { fetchSchemaGraph } from './fetchSchemaGraph';
import { getNeighborhood, type SchemaGraph } from './schemaGraph';

/** The layout is part of the query, so it is cached with the graph and the previous diagram stays during a refresh. */
export function useArrangedGraph(schemaName: string): UseQueryResult<ArrangedGraph> {
  return useProjectQuery(['catalog', 'schemaGraph', schemaName], async (client, signal) =>
    arrangeGraph(await fetchSchemaGraph(client, schemaName, signal), signal),
  );
}

interface ArrangedNeighborhood extends ArrangedGraph {
  tableId: string;
}

/** Lays out table `tableId` with its neighbors alone. Null without a `tableId`, and until the first layout is done. */
export function useArrangedNeighborhood(graph: SchemaGraph, tableId: string | null): ArrangedNeighborhood | null {
  const neighborhood = tableId === null ? null : getNeighborhood(graph, tableId);
  const { data } = useProjectQuery<ArrangedNeighborhood | null>(
    ['schemaNeighborhood', tableId, neighborhood],
    async (_client, signal) =>
      tableId === null || !neighborhood ? null : { ...(await arrangeGraph(neighborhood, signal)), tableId },
    { staleTime: Infinity, placeholderData: keepPreviousData },
  );
  return tableId === null ? null : (data ?? null);
}
