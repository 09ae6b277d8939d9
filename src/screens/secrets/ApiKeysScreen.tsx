import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fetchApiKeySummaries, fetchApiKeyValue, type ApiKeySummary } from '../../api/apiKeyList';
import { DetailRow } from '../../components/DetailRow';
import { EmptyState } from '../../components/EmptyState';
import { Group } from '../../components/Group';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useProject } from '../../hooks/useProject';
import { useProjectQuery } from '../../hooks/useProjectQuery';
import { space } from '../../theme';
import { SecretValue } from './SecretValue';
import { useSecretReveal } from './useSecretReveal';

const KEY_GROUPS = [
  { isPublic: true, title: 'Public keys', footer: 'Safe in an app or a browser while row level security is on.' },
  { isPublic: false, title: 'Secret keys', footer: 'These skip row level security. Use them on a server only.' },
];

export function ApiKeysScreen(): ReactElement {
  const { client, name: projectName } = useProject();
  const keysQuery = useProjectQuery(['apiKeys'], fetchApiKeySummaries);
  const secretReveal = useSecretReveal();

  function renderKey(apiKey: ApiKeySummary): ReactElement {
    const { id, name, type, isPublic, isDisabled } = apiKey;
    const target = { id, label: `${type} key ${name}`, fetchValue: () => fetchApiKeyValue(client, apiKey) };
    return (
      <View key={id}>
        <ListRow
          isTitleMono
          icon={isPublic ? 'globe-outline' : 'key-outline'}
          title={name}
          metadata={type === 'legacy' ? 'legacy JWT' : type}
          trailing={isDisabled && <Pill label="Disabled" icon="ban" />}
        />
        <View style={styles.value}>
          <SecretValue target={target} secretReveal={secretReveal} />
        </View>
      </View>
    );
  }

  function renderKeys(apiKeys: ApiKeySummary[]): ReactElement {
    const legacyLastKeys = [...apiKeys].sort((a, b) => Number(a.type === 'legacy') - Number(b.type === 'legacy'));
    return (
      <ScrollBody onRefresh={keysQuery.refetch}>
        <Group>
          <DetailRow label="Project URL" value={client.host.url} isCopyable />
        </Group>
        {KEY_GROUPS.map(({ isPublic, title, footer }) => {
          const groupKeys = legacyLastKeys.filter((apiKey) => apiKey.isPublic === isPublic);
          return (
            groupKeys.length > 0 && (
              <Group key={title} title={title} footer={footer}>
                {groupKeys.map(renderKey)}
              </Group>
            )
          );
        })}
        {apiKeys.length === 0 && (
          <EmptyState
            icon="key-outline"
            title="No API keys"
            message="Keys that you create in the Supabase dashboard show up here."
            action={{ label: 'Check again', onPress: () => void keysQuery.refetch() }}
          />
        )}
      </ScrollBody>
    );
  }

  return (
    <Screen title="API keys" subtitle={projectName}>
      <QueryView query={keysQuery}>{renderKeys}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ value: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.md } });
