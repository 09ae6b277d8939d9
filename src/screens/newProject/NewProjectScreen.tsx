import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { FormSkeleton } from '../../components/Skeleton';
import { useOrganizationList } from '../../hooks/useProjectList';
import { ProjectForm } from './ProjectForm';

export function NewProjectScreen(): ReactElement {
  const organizationsQuery = useOrganizationList();

  return (
    <Screen title="New project">
      <QueryView query={organizationsQuery} skeleton={<FormSkeleton />}>
        {(organizations) =>
          organizations.length > 0 ? (
            <ProjectForm organizations={organizations} />
          ) : (
            <EmptyState
              icon="business-outline"
              title="No organization yet"
              message="Every project belongs to one. Create it in the Supabase dashboard."
              action={{ label: 'Check again', onPress: () => organizationsQuery.refetch() }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
