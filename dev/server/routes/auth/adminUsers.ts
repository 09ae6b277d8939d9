import { Hono } from 'hono';
import { z } from 'zod';
import type { ProjectHostEnv, StandInContext } from '../../context';
import { AuthError, parseAuthBody } from './AuthError';
import { parseBanDuration } from './banDuration';
import { runAuthTransaction } from './transaction';
import { emailSchema, insertUser, listUsers, requireUser, softDeleteUser } from './userStore';

const MIN_PASSWORD_LENGTH = 6;

const userBodySchema = z.object({
  email: emailSchema.optional(),
  phone: z
    .string()
    .regex(/^\+?[1-9]\d{1,14}$/, 'Invalid phone number format (E.164 required)')
    .transform((phone) => phone.replace('+', ''))
    .optional(),
  password: z.string().optional(),
  email_confirm: z.boolean().optional(),
  phone_confirm: z.boolean().optional(),
  user_metadata: z.record(z.string(), z.unknown()).optional(),
  ban_duration: z.string().optional(),
});

function checkPassword(password: string | undefined): void {
  if (password && password.length < MIN_PASSWORD_LENGTH) {
    throw new AuthError(422, 'weak_password', `Password should be at least ${MIN_PASSWORD_LENGTH} characters.`);
  }
}

function buildLinkHeader(page: number, lastPage: number, pageSize: number): string {
  const buildLink = (target: number, relation: string): string =>
    `</admin/users?page=${target}&per_page=${pageSize}>; rel="${relation}"`;
  return [...(page < lastPage ? [buildLink(page + 1, 'next')] : []), buildLink(lastPage, 'last')].join(', ');
}

/** Mounted at /auth/v1/admin/users of a project host. */
export function createAdminUsersRouter(context: StandInContext): Hono<ProjectHostEnv> {
  const router = new Hono<ProjectHostEnv>();

  router.get('/', async (c) => {
    const page = Number(c.req.query('page')) || 1;
    const pageSize = Number(c.req.query('per_page')) || 50;
    const { users, totalCount } = await runAuthTransaction(context, c.var.project, 'finding users', (client) =>
      listUsers(client, c.req.query('filter') ?? '', pageSize, (page - 1) * pageSize),
    );
    c.header('X-Total-Count', String(totalCount));
    c.header('Link', buildLinkHeader(page, Math.ceil(totalCount / pageSize), pageSize));
    return c.json({ users, aud: 'authenticated' });
  });

  router.post('/', async (c) => {
    const body = await parseAuthBody(c, userBodySchema);
    if (!body.email && !body.phone) {
      throw new AuthError(400, 'validation_failed', 'Cannot create a user without either an email or phone');
    }
    checkPassword(body.password);
    return runAuthTransaction(context, c.var.project, 'creating new user', async (client) =>
      c.json(await insertUser(client, body)),
    );
  });

  router.get('/:id', (c) =>
    runAuthTransaction(context, c.var.project, 'loading user', async (client) =>
      c.json(await requireUser(client, c.req.param('id'))),
    ),
  );

  router.put('/:id', async (c) => {
    const body = await parseAuthBody(c, userBodySchema);
    checkPassword(body.password);
    const banSeconds = body.ban_duration ? parseBanDuration(body.ban_duration) : undefined;
    return runAuthTransaction(context, c.var.project, 'updating user', async (client) => {
      const { id } = await requireUser(client, c.req.param('id'));
      await client.query(
        `update auth.users set updated_at = now(), email = coalesce($2, email), phone = coalesce($3, phone),
           encrypted_password = coalesce(crypt($4, gen_salt('bf')), encrypted_password),
           email_confirmed_at = case when $5 then now() else email_confirmed_at end,
           phone_confirmed_at = case when $6 then now() else phone_confirmed_at end,
           raw_user_meta_data = coalesce(raw_user_meta_data, '{}') || $7
         where id = $1`,
        [id, body.email, body.phone, body.password, body.email_confirm, body.phone_confirm, body.user_metadata ?? {}],
      );
      if (banSeconds !== undefined) {
        const banSql = 'update auth.users set banned_until = now() + make_interval(secs => $2) where id = $1';
        await client.query(banSql, [id, banSeconds]);
      }
      return c.json(await requireUser(client, id));
    });
  });

  router.delete('/:id', async (c) => {
    const body = await parseAuthBody(c, z.object({ should_soft_delete: z.boolean().optional() }));
    await runAuthTransaction(context, c.var.project, 'deleting user', async (client) => {
      const { id } = await requireUser(client, c.req.param('id'));
      if (body.should_soft_delete) await softDeleteUser(client, id);
      else await client.query('delete from auth.users where id = $1', [id]);
    });
    return c.json({});
  });

  router.get('/:id/factors', (c) =>
    runAuthTransaction(context, c.var.project, 'loading factors', async (client) =>
      c.json((await requireUser(client, c.req.param('id'))).factors ?? []),
    ),
  );

  router.delete('/:id/factors/:factorId', (c) =>
    runAuthTransaction(context, c.var.project, 'deleting factor', async (client) => {
      const user = await requireUser(client, c.req.param('id'));
      const factor = user.factors?.find(({ id }) => id === c.req.param('factorId'));
      if (!factor) throw new AuthError(404, 'mfa_factor_not_found', 'Factor not found');
      await client.query('delete from auth.mfa_factors where id = $1', [factor.id]);
      return c.json(factor);
    }),
  );

  return router;
}
