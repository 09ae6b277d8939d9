import { randomInt } from 'node:crypto';
import { Hono } from 'hono';
import { z } from 'zod';
import type { ProjectEnv, StandInContext } from '../context';
import { createProjectKeys } from '../projectKeys';
import { parseRequestBody } from '../requestBody';
import type { Project } from '../state';
import { isAtProjectLimit, PROJECT_LIMIT_MESSAGE, startTransition } from './projectLifecycle';
import { describeAvailableRegions, REGION_AT_CAPACITY, REGION_NAMES, SMART_GROUPS } from './regions';

const DATABASE_VERSION = { version: '17.6.1.111', postgres_engine: '17', release_channel: 'ga' };

const createProjectSchema = z.object({
  name: z.string().min(1).max(256),
  organization_slug: z.string(),
  db_pass: z.string().min(1),
  region_selection: z.discriminatedUnion('type', [
    z.object({ type: z.literal('specific'), code: z.enum(Object.keys(REGION_NAMES)) }),
    z.object({ type: z.literal('smartGroup'), code: z.enum(['americas', 'emea', 'apac']) }),
  ]),
  region: z.never({ error: 'Cannot be combined with region_selection' }).optional(),
});

function serializeProjectSummary(project: Project): object {
  const { ref, name, organizationSlug, region, status, createdAt } = project;
  const organization = { organization_id: organizationSlug, organization_slug: organizationSlug };
  return { id: ref, ref, ...organization, name, region, status, created_at: createdAt };
}

function serializeProject(project: Project): object {
  return {
    ...serializeProjectSummary(project),
    database: { host: `db.${project.ref}.supabase.co`, ...DATABASE_VERSION },
  };
}

function generateProjectRef(): string {
  return Array.from({ length: 20 }, () => 'abcdefghijklmnopqrstuvwxyz'[randomInt(26)]).join('');
}

/** Mounted at /v1/projects. Also resolves `project` for every router that is mounted at /v1/projects/:ref after it. */
export function createProjectsRouter(context: StandInContext): Hono<ProjectEnv> {
  const { state } = context;
  const router = new Hono<ProjectEnv>();

  router.get('/', (c) => c.json(state.projects.map(serializeProject)));

  router.get('/available-regions', (c) => {
    if (!c.req.query('organization_slug')) return c.json({ message: 'organization_slug: Required' }, 400);
    return c.json(describeAvailableRegions());
  });

  router.post('/', async (c) => {
    const body = await parseRequestBody(c, createProjectSchema);
    const { name, organization_slug: organizationSlug, region_selection: selection } = body;
    const region = selection.type === 'specific' ? selection.code : SMART_GROUPS[selection.code].regionCode;

    if (!state.organizations.some(({ slug }) => slug === organizationSlug)) {
      return c.json({ message: 'Organization not found' }, 404);
    }
    if (state.projects.some((project) => project.organizationSlug === organizationSlug && project.name === name)) {
      return c.json({ message: `Project with name "${name}" already exists in your organization.` }, 400);
    }
    if (region === REGION_AT_CAPACITY) return c.json({ message: `Region ${region} is at capacity.` }, 400);
    if (isAtProjectLimit(state, organizationSlug)) return c.json({ message: PROJECT_LIMIT_MESSAGE }, 400);

    const ref = generateProjectRef();
    const project: Project = {
      ref,
      name,
      organizationSlug,
      region,
      status: 'UNKNOWN',
      createdAt: new Date(context.now()).toISOString(),
      seedName: 'empty',
      keys: createProjectKeys(ref, state.keySecret),
      unhealthyServices: [],
    };
    state.projects.push(project);
    void startTransition(context, project, ['UNKNOWN', 'COMING_UP'], 'ACTIVE_HEALTHY');
    return c.json(serializeProjectSummary(project), 201);
  });

  router.use('/:ref/*', async (c, next) => {
    const project = state.projects.find(({ ref }) => ref === c.req.param('ref'));
    if (!project) return c.json({ message: 'Project not found' }, 404);
    c.set('project', project);
    return next();
  });

  router.get('/:ref', (c) => c.json(serializeProject(c.var.project)));

  return router;
}
