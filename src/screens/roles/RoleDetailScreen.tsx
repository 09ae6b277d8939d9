import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../../components/FloatingButton';
import { GroupedList } from '../../components/GroupedList';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { ListSkeleton } from '../../components/Skeleton';
import { useIsWriteDisabled } from '../../hooks/useIsWriteDisabled';
import { useProject } from '../../hooks/useProject';
import { useRoles } from '../../hooks/useRoles';
import { buildProjectRoute } from '../../navigation/routes';
import { getObjectLabel, OBJECT_TYPES, type GrantObject } from '../../sql/roles/grants';
import { isManagedRole, type Role } from '../../sql/roles/roleCatalog';
import { space } from '../../theme';
import { getAttributeLabels, OBJECT_TYPE_LABELS } from './roleLabels';
import { RoleMemberships } from './RoleMemberships';
import { RoleView } from './RoleView';
import { canEditGrants, useGrantObjects } from './useGrantObjects';

export function RoleDetailScreen({ roleName }: { roleName: string }): ReactElement {
  const project = useProject();
  const isEditable = useRoles().data?.some((role) => role.name === roleName && !isManagedRole(role));
  const openEditor = (): void => router.push(buildProjectRoute(project.ref, 'roles/edit', { roleName }));

  return (
    <Screen
      title={roleName}
      subtitle={project.name}
      actions={isEditable && <IconButton icon="create-outline" label="Edit role" onPress={openEditor} />}
    >
      <RoleView roleName={roleName}>{(role) => <RoleDetail role={role} />}</RoleView>
    </Screen>
  );
}

function getQualifiedLabel(object: GrantObject): string {
  return object.type === 'schema' ? object.name : `${object.schemaName}.${getObjectLabel(object)}`;
}

function RoleDetail({ role }: { role: Role }): ReactElement {
  const project = useProject();
  const rolesQuery = useRoles();
  const grantsQuery = useGrantObjects(role.name, null);
  const isWriteDisabled = useIsWriteDisabled();

  const sections = OBJECT_TYPES.map((type) => {
    const items = grantsQuery.data?.filter((object) => object.type === type) ?? [];
    return { key: type, title: `Grants on ${OBJECT_TYPE_LABELS[type].plural.toLowerCase()} · ${items.length}`, items };
  });

  function openGrantForm(object?: GrantObject): void {
    router.push(
      buildProjectRoute(project.ref, 'roles/grant', {
        roleName: role.name,
        type: object?.type,
        schemaName: object?.schemaName,
        objectLabel: object && getObjectLabel(object),
      }),
    );
  }

  function renderEmptyGrants(): ReactElement | undefined {
    if (grantsQuery.isPending) return <ListSkeleton />;
    return (
      grantsQuery.data && (
        <EmptyState
          icon="key-outline"
          title="No grants of its own"
          message="It has only what its memberships and PUBLIC give it."
        />
      )
    );
  }

  return (
    <>
      <GroupedList
        header={
          <>
            {isManagedRole(role) && (
              <Banner
                icon="shield-checkmark-outline"
                tone="neutral"
                title="Managed by the platform"
                message="It cannot be edited or dropped."
              />
            )}
            <Card isPadded>
              <View style={styles.attributes}>
                {getAttributeLabels(role).map((label) => (
                  <Pill key={label} label={label} tone="accent" />
                ))}
              </View>
            </Card>
            <RoleMemberships role={role} />
            {grantsQuery.error && <ErrorBanner error={grantsQuery.error} onRetry={grantsQuery.refetch} />}
          </>
        }
        sections={sections}
        getKey={getQualifiedLabel}
        renderItem={(object) => (
          <ListRow
            isTitleMono
            icon={OBJECT_TYPE_LABELS[object.type].icon}
            title={getQualifiedLabel(object)}
            description={object.privileges.join(', ').toLowerCase()}
            onPress={canEditGrants(role) ? () => openGrantForm(object) : undefined}
          />
        )}
        onRefresh={() => Promise.all([rolesQuery.refetch(), grantsQuery.refetch()])}
        extraBottomPadding={FLOATING_BUTTON_CLEARANCE}
        empty={renderEmptyGrants()}
      />
      {canEditGrants(role) && (
        <FloatingButton icon="add" label="Grant" isDisabled={isWriteDisabled} onPress={() => openGrantForm()} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ attributes: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm } });
