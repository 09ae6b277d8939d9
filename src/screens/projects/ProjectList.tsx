import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import type { Project } from '../../api/projects';
import { Chip, ChipRow } from '../../components/Chip';
import { EmptyState, NoMatchState } from '../../components/EmptyState';
import { FLOATING_BUTTON_CLEARANCE } from '../../components/FloatingButton';
import { GroupedList } from '../../components/GroupedList';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ProjectStatusPill } from '../../components/ProjectStatusPill';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { Toolbar } from '../../components/Toolbar';
import { formatAge } from '../../format/dates';
import { getInitials } from '../../format/text';
import { useNow } from '../../hooks/useNow';
import { useOrganizationList } from '../../hooks/useProjectList';
import { routes } from '../../navigation/routes';
import { buildProjectSections, getProjectOrganizations } from './projectSections';

interface ProjectListProps {
  projects: Project[];
  fetchedAtMs: number;
  onRefresh: () => Promise<unknown>;
}

export function ProjectList({ projects, fetchedAtMs, onRefresh }: ProjectListProps): ReactElement {
  const nowMs = useNow();
  const organizationsQuery = useOrganizationList();
  const [searchText, setSearchText] = useState('');
  const [selectedSlug, setSelectedSlug] = useState<string | null>(null);

  const organizations = getProjectOrganizations(projects, organizationsQuery.data ?? []);
  const selectedOrganization = organizations.find(({ slug }) => slug === selectedSlug);

  function clearFilters(): void {
    setSearchText('');
    setSelectedSlug(null);
  }

  return (
    <>
      <Toolbar>
        <SearchField label="Search projects" value={searchText} onChangeText={setSearchText} />
      </Toolbar>
      {organizations.length > 1 && (
        <ChipRow>
          <Chip label="All" isSelected={!selectedOrganization} onPress={() => setSelectedSlug(null)} />
          {organizations.map(({ slug, name }) => (
            <Chip key={slug} label={name} isSelected={slug === selectedSlug} onPress={() => setSelectedSlug(slug)} />
          ))}
        </ChipRow>
      )}
      <GroupedList
        sections={buildProjectSections(
          projects,
          selectedOrganization ? [selectedOrganization] : organizations,
          searchText,
        )}
        getKey={(project) => project.ref}
        renderItem={(project) => <ProjectRow project={project} />}
        onRefresh={() => Promise.all([onRefresh(), organizationsQuery.refetch()])}
        extraBottomPadding={FLOATING_BUTTON_CLEARANCE}
        empty={
          projects.length > 0 ? (
            <NoMatchState noun="projects" onClear={clearFilters} />
          ) : (
            <EmptyState
              icon="albums-outline"
              title="No projects yet"
              message="Create one, or switch to a token that has access to yours."
            />
          )
        }
        footer={
          <Text variant="label" color="onSurfaceMuted" isCentered>
            Updated {formatAge(fetchedAtMs, nowMs)}
          </Text>
        }
      />
    </>
  );
}

function ProjectRow({ project }: { project: Project }): ReactElement {
  return (
    <ListRow
      leading={<IconTile initials={getInitials(project.name)} />}
      title={project.name}
      metadata={project.region}
      trailing={<ProjectStatusPill wireStatus={project.wireStatus} />}
      onPress={() => router.navigate(routes.workspace(project.ref))}
    />
  );
}
