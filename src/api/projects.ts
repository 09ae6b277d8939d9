import { z } from 'zod';

import { HOUR_MS } from '../format/dates';
import type { ManagementClient } from './managementClient';
import type { ProjectClient } from './projectClient';

export const wireProjectSchema = z.object({
  // The ref becomes part of a host name and of secure store keys.
  ref: z.string().regex(/^[a-z0-9]+$/),
  name: z.string(),
  organization_slug: z.string(),
  region: z.string(),
  status: z.string(),
  created_at: z.string(),
  database: z.object({ version: z.string().nullish() }).nullish(),
});

export interface Project {
  ref: string;
  name: string;
  orgId: string;
  region: string;
  /** The platform's own value; `getProjectStatus` maps it. */
  wireStatus: string;
  createdAt: string;
  postgresVersion: string | null;
}

export function convertWireProject(wireProject: z.infer<typeof wireProjectSchema>): Project {
  return {
    ref: wireProject.ref,
    name: wireProject.name,
    orgId: wireProject.organization_slug,
    region: wireProject.region,
    wireStatus: wireProject.status,
    createdAt: wireProject.created_at,
    postgresVersion: wireProject.database?.version ?? null,
  };
}

export async function fetchProjects(management: ManagementClient, signal?: AbortSignal): Promise<Project[]> {
  const wireProjects = await management.request({ path: '/v1/projects', signal }, z.array(wireProjectSchema));
  return wireProjects.map(convertWireProject);
}

const organizationSchema = z.object({ slug: z.string(), name: z.string() });

export type Organization = z.infer<typeof organizationSchema>;

export function fetchOrganizations(management: ManagementClient, signal?: AbortSignal): Promise<Organization[]> {
  return management.request({ path: '/v1/organizations', signal }, z.array(organizationSchema));
}

export type LifecycleCommand = 'pause' | 'restore' | 'restart';

export function sendLifecycleCommand(client: ProjectClient, command: LifecycleCommand): Promise<unknown> {
  return client.management.request({ method: 'POST', path: `${client.path}/${command}` }, z.unknown());
}

// Wide enough for a phone whose clock is somewhat wrong.
const MAX_NEW_PROJECT_AGE_MS = HOUR_MS;

/** The platform reports a project as UNKNOWN between its creation and the start of provisioning. */
export function resolveNewProjectStatus(project: Project, nowMs: number): Project {
  const isNew = Math.abs(nowMs - Date.parse(project.createdAt)) < MAX_NEW_PROJECT_AGE_MS;
  return isNew && project.wireStatus === 'UNKNOWN' ? { ...project, wireStatus: 'COMING_UP' } : project;
}
