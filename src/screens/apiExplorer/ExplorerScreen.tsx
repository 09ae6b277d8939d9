import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { isApiError } from '../../api/apiError';
import { fetchRestEndpoints, type RestEndpoint } from '../../api/restEndpoints';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { OptionSheet } from '../../components/OptionSheet';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useExposedSchemas } from '../../hooks/useExposedSchemas';
import { useProject } from '../../hooks/useProject';
import { useProjectQuery } from '../../hooks/useProjectQuery';
import { routes } from '../../navigation/routes';
import { RequestForm, type BodyDraftProps } from './RequestForm';

const DEFAULT_SCHEMA_NAME = 'public';

export function ExplorerScreen(): ReactElement {
  const project = useProject();
  const schemasQuery = useExposedSchemas();
  const [selectedSchemaName, setSelectedSchemaName] = useState<string | null>(null);
  const [isSchemaSheetOpen, setIsSchemaSheetOpen] = useState(false);
  const [body, setBody] = useState('');

  // A token that may not read the API's settings can still call the default schema.
  const namesQuery = isApiError(schemasQuery.error, 'forbidden')
    ? { data: [DEFAULT_SCHEMA_NAME], error: null, refetch: schemasQuery.refetch }
    : schemasQuery;
  const schemaNames = namesQuery.data ?? [];
  const schemaName = selectedSchemaName ?? schemaNames.find((name) => name === DEFAULT_SCHEMA_NAME) ?? schemaNames[0];

  return (
    <Screen
      title="API explorer"
      subtitle={project.name}
      actions={
        schemaName !== undefined && (
          <Chip
            label={schemaName}
            trailingIcon="chevron-down"
            accessibilityLabel={`Schema: ${schemaName}`}
            onPress={() => setIsSchemaSheetOpen(true)}
          />
        )
      }
    >
      <QueryView query={namesQuery}>
        {() =>
          schemaName === undefined ? (
            <EmptyState
              icon="compass-outline"
              title="The Data API is off"
              message="Expose a schema in the Supabase dashboard to send requests to it."
              action={{ label: 'Check again', onPress: () => void namesQuery.refetch() }}
            />
          ) : (
            <SchemaExplorer key={schemaName} schemaName={schemaName} initialBody={body} onBodyChange={setBody} />
          )
        }
      </QueryView>
      {isSchemaSheetOpen && (
        <OptionSheet
          isMono
          title="Exposed schemas"
          options={schemaNames.map((name) => ({ value: name, label: name }))}
          value={schemaName}
          onChange={setSelectedSchemaName}
          onClose={() => setIsSchemaSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

function SchemaExplorer({ schemaName, ...draftProps }: BodyDraftProps & { schemaName: string }): ReactElement {
  const { ref } = useProject();
  const endpointsQuery = useProjectQuery(['catalog', 'restEndpoints', schemaName], (client, signal) =>
    fetchRestEndpoints(client, schemaName, signal),
  );

  function renderEndpoints(endpoints: RestEndpoint[]): ReactElement {
    const [firstEndpoint] = endpoints;
    if (firstEndpoint) {
      return (
        <RequestForm
          {...draftProps}
          endpoints={endpoints}
          initialEndpoint={firstEndpoint}
          onRefresh={endpointsQuery.refetch}
        />
      );
    }
    return (
      <EmptyState
        icon="compass-outline"
        title="Nothing to call yet"
        message={`Tables, views and functions in ${schemaName} show up here.`}
        action={{ label: 'Create one with SQL', onPress: () => router.push(routes.sqlEditor(ref)) }}
      />
    );
  }

  return <QueryView query={endpointsQuery}>{renderEndpoints}</QueryView>;
}
