import { z } from 'zod';

import type { ManagementClient } from './managementClient';
import { convertWireProject, wireProjectSchema, type Project } from './projects';

const regionSchema = z.object({
  name: z.string(),
  code: z.string(),
  /** A smart group lets the platform pick a region within an area. */
  type: z.enum(['specific', 'smartGroup']),
  /** Set only while the region takes no new projects. */
  status: z.string().nullish(),
});

const regionListSchema = z.object({
  recommendations: z.object({ smartGroup: regionSchema.nullish() }).nullish(),
  all: z.object({ smartGroup: z.array(regionSchema), specific: z.array(regionSchema) }),
});

export type Region = z.infer<typeof regionSchema>;

export interface RegionList {
  regions: Region[];
  recommendedCode?: string;
}

export async function fetchRegions(
  management: ManagementClient,
  organizationSlug: string,
  signal?: AbortSignal,
): Promise<RegionList> {
  const { all, recommendations } = await management.request(
    { path: '/v1/projects/available-regions', query: { organization_slug: organizationSlug }, signal },
    regionListSchema,
  );
  return { regions: [...all.smartGroup, ...all.specific], recommendedCode: recommendations?.smartGroup?.code };
}

export async function fetchOrganizationPlan(
  management: ManagementClient,
  organizationSlug: string,
  signal?: AbortSignal,
): Promise<string | null> {
  const { plan } = await management.request(
    { path: `/v1/organizations/${encodeURIComponent(organizationSlug)}`, signal },
    z.object({ plan: z.string().nullish() }),
  );
  return plan ?? null;
}

export interface NewProject {
  organizationSlug: string;
  name: string;
  password: string;
  region: Pick<Region, 'type' | 'code'>;
}

/** Billable, and without an idempotency key: never retry it. */
export async function createProject(management: ManagementClient, newProject: NewProject): Promise<Project> {
  const { organizationSlug, name, password, region } = newProject;
  const body = {
    name,
    organization_slug: organizationSlug,
    db_pass: password,
    region_selection: { type: region.type, code: region.code },
  };
  return convertWireProject(
    await management.request({ method: 'POST', path: '/v1/projects', body }, wireProjectSchema),
  );
}
