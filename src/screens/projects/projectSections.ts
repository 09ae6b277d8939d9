import type { Organization, Project } from '../../api/projects';
import type { ListSection } from '../../components/GroupedList';
import { matchesSearch } from '../../format/text';

/** The organizations that have projects. A token that may not list organizations gets their slugs as names. */
export function getProjectOrganizations(projects: Project[], organizations: Organization[]): Organization[] {
  return [...new Set(projects.map(({ orgId }) => orgId))]
    .map((slug) => organizations.find((organization) => organization.slug === slug) ?? { slug, name: slug })
    .sort((a, b) => a.name.localeCompare(b.name));
}

export function buildProjectSections(
  projects: Project[],
  organizations: Organization[],
  searchText: string,
): ListSection<Project>[] {
  return organizations.map(({ slug, name }) => {
    const items = projects.filter(
      (project) => project.orgId === slug && matchesSearch(searchText, project.name, project.region, project.ref),
    );
    return { key: slug, title: `${name} · ${items.length}`, items };
  });
}
