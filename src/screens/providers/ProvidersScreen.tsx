import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import type { AuthConfig } from '../../api/authConfig';
import { NoMatchState } from '../../components/EmptyState';
import { GroupedList, type ListSection } from '../../components/GroupedList';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Toolbar } from '../../components/Toolbar';
import { getInitials, matchesSearch } from '../../format/text';
import { useProject } from '../../hooks/useProject';
import { buildProjectRoute } from '../../navigation/routes';
import { OAUTH_PROVIDERS } from './oauthProviders';
import { EMAIL_PAGE, SIGN_UP_PAGE } from './settingsPages';
import { useAuthConfig } from './useAuthConfig';

interface PageEntry {
  pageId: string;
  title: string;
  icon?: IconName;
  metadata?: string;
  isEnabled?: boolean;
}

function listGeneralEntries(config: AuthConfig): PageEntry[] {
  const isEmailEnabled = config.external_email_enabled === true;
  return [
    {
      pageId: EMAIL_PAGE.id,
      title: EMAIL_PAGE.title,
      icon: 'mail-outline',
      metadata: isEmailEnabled ? String(config.smtp_host || 'built-in sender') : 'off',
      isEnabled: isEmailEnabled,
    },
    {
      pageId: SIGN_UP_PAGE.id,
      title: SIGN_UP_PAGE.title,
      icon: 'person-add-outline',
      metadata: config.disable_signup ? 'closed to new users' : 'open to new users',
    },
  ];
}

function listSections(config: AuthConfig, searchText: string): ListSection<PageEntry>[] {
  const isMatch = ({ title, pageId }: PageEntry): boolean => matchesSearch(searchText, title, pageId);
  const providers = OAUTH_PROVIDERS.map(({ id, name, icon }) => ({
    pageId: id,
    title: name,
    icon,
    metadata: config[`external_${id}_client_id`] ? String(config[`external_${id}_client_id`]) : undefined,
    isEnabled: config[`external_${id}_enabled`] === true,
  })).filter(isMatch);
  const enabledProviders = providers.filter((provider) => provider.isEnabled);
  const disabledProviders = providers.filter((provider) => !provider.isEnabled);

  return [
    { key: 'general', items: listGeneralEntries(config).filter(isMatch) },
    { key: 'enabled', title: `Enabled · ${enabledProviders.length}`, items: enabledProviders },
    { key: 'disabled', title: `Available · ${disabledProviders.length}`, items: disabledProviders },
  ];
}

export function ProvidersScreen(): ReactElement {
  const project = useProject();
  const configQuery = useAuthConfig();
  const [searchText, setSearchText] = useState('');

  function renderEntry({ pageId, title, icon, metadata, isEnabled }: PageEntry): ReactElement {
    return (
      <ListRow
        leading={<IconTile icon={icon} initials={getInitials(title)} />}
        title={title}
        metadata={metadata}
        trailing={isEnabled && <Pill label="On" tone="success" icon="checkmark-circle" />}
        onPress={() => router.push(buildProjectRoute(project.ref, 'providers/settings', { pageId }))}
      />
    );
  }

  return (
    <Screen title="Providers" subtitle={project.name}>
      <Toolbar>
        <SearchField label="Search providers" value={searchText} onChangeText={setSearchText} />
      </Toolbar>
      <QueryView query={configQuery}>
        {(config) => (
          <GroupedList
            sections={listSections(config, searchText)}
            getKey={(entry) => entry.pageId}
            renderItem={renderEntry}
            onRefresh={configQuery.refetch}
            empty={<NoMatchState noun="providers" onClear={() => setSearchText('')} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
