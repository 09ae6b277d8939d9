import { createProjectKeys } from '../projectKeys';
import type { Organization, Project } from '../state';
import { PROJECT_REFS } from './projectRefs';

export function createSeedOrganizations(): Organization[] {
  return [
    { slug: 'northwind', name: 'Northwind', plan: 'pro', activeProjectLimit: null },
    { slug: 'personal', name: 'Personal', plan: 'free', activeProjectLimit: 4 },
  ];
}

type ProjectRow = [ref: string, name: string, region: string, status: string, seedName: Project['seedName']];

const PROJECT_ROWS: Record<string, ProjectRow[]> = {
  northwind: [
    [PROJECT_REFS.storefront, 'storefront-prod', 'eu-central-1', 'ACTIVE_HEALTHY', 'shop'],
    [PROJECT_REFS.staging, 'storefront-staging', 'eu-central-1', 'ACTIVE_HEALTHY', 'shop'],
    [PROJECT_REFS.analytics, 'analytics', 'us-east-1', 'COMING_UP', 'empty'],
  ],
  personal: [
    [PROJECT_REFS.recipeBox, 'recipe-box', 'ap-southeast-2', 'ACTIVE_HEALTHY', 'recipes'],
    [PROJECT_REFS.habitTracker, 'habit-tracker', 'us-west-1', 'INACTIVE', 'empty'],
    [PROJECT_REFS.sandbox, 'sandbox', 'eu-west-2', 'ACTIVE_HEALTHY', 'empty'],
  ],
};

/** Project keys are derived from `keySecret`, so the same secret gives the same keys after a restart. */
export function createSeedProjects(keySecret: string): Project[] {
  return Object.entries(PROJECT_ROWS).flatMap(([organizationSlug, rows]) =>
    rows.map(([ref, name, region, status, seedName], index) => ({
      ref,
      name,
      organizationSlug,
      region,
      status,
      createdAt: new Date(Date.UTC(2025, 5 + index * 4, 12, 9, 30)).toISOString(),
      seedName,
      keys: {
        ...createProjectKeys(ref, keySecret),
        ...(ref === PROJECT_REFS.recipeBox && { publishable: null, secret: null }),
      },
      unhealthyServices: [],
    })),
  );
}
