import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { fetchRoutine, type Routine } from '../../api/databaseObjects';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { goBack } from '../../components/Screen';
import { FormSkeleton } from '../../components/Skeleton';
import { useProjectQuery } from '../../hooks/useProjectQuery';

export function useRoutine(oid: number): UseQueryResult<Routine | null> {
  return useProjectQuery(['catalog', 'routine', oid], (client, signal) => fetchRoutine(client, oid, signal));
}

interface RoutineQueryViewProps {
  query: UseQueryResult<Routine | null>;
  children: (routine: Routine) => ReactElement;
}

export function RoutineQueryView({ query, children }: RoutineQueryViewProps): ReactElement {
  return (
    <QueryView query={query} skeleton={<FormSkeleton />}>
      {(routine) =>
        routine ? (
          children(routine)
        ) : (
          <EmptyState
            icon="code-working-outline"
            title="Function not found"
            message="It has been dropped."
            action={{ label: 'Go back', onPress: goBack }}
          />
        )
      }
    </QueryView>
  );
}
