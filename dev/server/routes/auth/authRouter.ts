import { randomBytes } from 'node:crypto';
import { Hono, type MiddlewareHandler } from 'hono';
import { z } from 'zod';
import type { ProjectHostEnv, StandInContext } from '../../context';
import { createAdminUsersRouter } from './adminUsers';
import { AuthError, parseAuthBody, sendAuthError } from './AuthError';
import { sendMail } from './mailer';
import { runAuthTransaction } from './transaction';
import { emailSchema, findUser, insertUser, requireUser } from './userStore';

const inviteSchema = z.object({ email: emailSchema, data: z.record(z.string(), z.unknown()).optional() });

const requireServiceRole: MiddlewareHandler<ProjectHostEnv> = (c, next) => {
  if (c.var.keyRole !== 'service_role') throw new AuthError(403, 'not_admin', 'User not allowed');
  return next();
};

/** Mounted at /auth/v1 of a project host. */
export function createAuthRouter(context: StandInContext): Hono<ProjectHostEnv> {
  const router = new Hono<ProjectHostEnv>();

  router.onError((error, c) => {
    if (error instanceof AuthError) return sendAuthError(c, error);
    throw error;
  });

  router.use('/admin/*', requireServiceRole);
  router.route('/admin/users', createAdminUsersRouter(context));

  router.post('/admin/generate_link', async (c) => {
    const { type, email } = await parseAuthBody(c, z.object({ type: z.literal('recovery'), email: emailSchema }));
    const { project } = c.var;
    const user = await runAuthTransaction(context, project, 'finding user', (client) =>
      findUser(client, 'email', email),
    );
    if (!user) throw new AuthError(404, 'user_not_found', 'User with this email not found');
    const token = randomBytes(28).toString('hex');
    const actionLink = `https://${project.ref}.supabase.co/auth/v1/verify?token=${token}&type=${type}`;
    return c.json({ ...user, action_link: actionLink, hashed_token: token, verification_type: type });
  });

  router.post('/recover', async (c) => {
    const { email } = await parseAuthBody(c, z.object({ email: emailSchema }));
    await runAuthTransaction(context, c.var.project, 'finding user', async (client) => {
      const { rowCount } = await client.query('update auth.users set recovery_sent_at = now() where email = $1', [
        email,
      ]);
      if (rowCount) sendMail(context, c.var.project, { type: 'recovery', email });
    });
    return c.json({});
  });

  router.post('/invite', requireServiceRole, async (c) => {
    const { email, data } = await parseAuthBody(c, inviteSchema);
    return runAuthTransaction(context, c.var.project, 'saving new user', async (client) => {
      // An unconfirmed user is invited again; for a confirmed one insertUser reports email_exists.
      const existingUser = await findUser(client, 'email', email);
      const { id } =
        existingUser && !existingUser.email_confirmed_at
          ? existingUser
          : await insertUser(client, { email, user_metadata: data });
      await client.query('update auth.users set invited_at = now(), confirmation_sent_at = now() where id = $1', [id]);
      sendMail(context, c.var.project, { type: 'invite', email });
      return c.json(await requireUser(client, id));
    });
  });

  return router;
}
