import { Hono } from 'hono';
import type { ManagementEnv, StandInContext } from '../context';

/** Mounted at /v1/organizations. */
export function createOrganizationsRouter({ state }: StandInContext): Hono<ManagementEnv> {
  const router = new Hono<ManagementEnv>();

  router.get('/', (c) => c.json(state.organizations.map(({ slug, name }) => ({ id: slug, slug, name }))));

  router.get('/:slug', (c) => {
    const organization = state.organizations.find(({ slug }) => slug === c.req.param('slug'));
    if (!organization) return c.json({ message: 'Organization not found' }, 404);
    const { slug, name, plan } = organization;
    return c.json({ id: slug, name, plan, opt_in_tags: [], allowed_release_channels: ['ga'] });
  });

  return router;
}
