import type { ProjectKeys } from './projectKeys';
import { createSeedAuthConfig, type AuthConfig } from './seed/authConfig';
import type { SeedName } from './seed/loadSeed';
import { createSeedOrganizations, createSeedProjects } from './seed/projects';

export type StandInMode = 'test' | 'dev';

export interface Organization {
  slug: string;
  name: string;
  plan: 'free' | 'pro' | 'team' | 'enterprise' | 'platform';
  /** Creating or restoring a project is refused at this many unpaused projects. */
  activeProjectLimit: number | null;
}

export interface Project {
  ref: string;
  name: string;
  organizationSlug: string;
  region: string;
  /** The wire value, such as ACTIVE_HEALTHY or INACTIVE. Any string is served as it is. */
  status: string;
  createdAt: string;
  /** What the database holds when it is first used. */
  seedName: SeedName;
  keys: ProjectKeys;
  /** Names that the health endpoint reports as UNHEALTHY. */
  unhealthyServices: string[];
}

export interface SentMail {
  projectRef: string;
  type: 'recovery' | 'invite';
  email: string;
  sentAtMs: number;
}

/** Read on every request, so a test can change any field at any time. */
export interface PlatformState {
  organizations: Organization[];
  projects: Project[];
  validTokens: Set<string>;
  /** By token, for example `{ good: ['api_gateway_keys_secret_read'] }`. */
  missingPermissions: Record<string, string[]>;
  /** Which Management API endpoints enforce their rate limit and send X-RateLimit headers. */
  rateLimitScope: 'none' | 'analytics' | 'all';
  /** How long each transitional project status lasts. */
  transitionMs: number;
  /** By project ref, the auth settings that differ from the project's seed. They also select its mail sender. */
  authConfigChanges: Record<string, AuthConfig>;
  /** The only recipients of the built-in sender, which a project without `smtp_host` uses. */
  memberEmails: string[];
  sentMails: SentMail[];
  /** The secret from which project keys are derived. */
  keySecret: string;
}

export function createPlatformState(mode: StandInMode, token: string): PlatformState {
  return {
    organizations: createSeedOrganizations(),
    projects: createSeedProjects(token),
    validTokens: new Set([token]),
    missingPermissions: {},
    rateLimitScope: mode === 'dev' ? 'analytics' : 'none',
    transitionMs: mode === 'dev' ? 4000 : 50,
    authConfigChanges: {},
    memberEmails: ['mara@example.com'],
    sentMails: [],
    keySecret: token,
  };
}

export function getAuthConfig(state: PlatformState, project: Project): AuthConfig {
  return { ...createSeedAuthConfig(project), ...state.authConfigChanges[project.ref] };
}

export function isProjectPaused(project: Project): boolean {
  return project.status === 'INACTIVE' || project.status === 'PAUSING';
}
