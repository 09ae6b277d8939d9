import { AuthClient } from '@supabase/auth-js';

import { PROJECT_REFS } from '../seed/projectRefs';
import type { StandIn } from '../standIn';
import { openStandIn } from './standInFixture';

const PROJECT_REF = PROJECT_REFS.recipeBox;

let standIn: StandIn;
let auth: InstanceType<typeof AuthClient>;
let maraId: string;

function createAuthClient(key: string) {
  return new AuthClient({
    url: `${standIn.url}/hosts/${PROJECT_REF}/auth/v1`,
    headers: { apikey: key, Authorization: `Bearer ${key}` },
    autoRefreshToken: false,
    persistSession: false,
  });
}

beforeEach(async () => {
  standIn = await openStandIn();
  auth = createAuthClient(standIn.getProject(PROJECT_REF).keys.serviceRole);
  [{ id: maraId }] = await standIn.executeSql(PROJECT_REF, `select id from auth.users where email like 'mara@%'`);
});

it('lists users newest first', async () => {
  const { data } = await auth.admin.listUsers({ page: 1, perPage: 2 });

  expect(data.users).toMatchObject([{ email: 'mara@example.com', identities: null }, { email: 'tomas@example.com' }]);
});

// auth-js reads only the first digit of a page number in the Link header, so the page count stays below 10.
it('reports the total and the page links', async () => {
  expect((await auth.admin.listUsers({ page: 1, perPage: 5 })).data).toMatchObject({
    total: 24,
    nextPage: 2,
    lastPage: 5,
  });
});

it('loads a user with identities', async () => {
  const { data } = await auth.admin.getUserById(maraId);

  expect(data.user).toMatchObject({ phone: '', identities: [{ provider: 'google', user_id: maraId }] });
});

it('refuses the public key', async () => {
  const { error } = await createAuthClient(standIn.getProject(PROJECT_REF).keys.anon).admin.listUsers();

  expect(error).toMatchObject({ status: 403, code: 'not_admin' });
});

it('bans and unbans a user', async () => {
  const banned = await auth.admin.updateUserById(maraId, { ban_duration: '1h30m' });
  const unbanned = await auth.admin.updateUserById(maraId, { ban_duration: 'none' });

  const { banned_until, updated_at } = banned.data.user!;
  expect(Date.parse(banned_until!) - Date.parse(updated_at!)).toBe(90 * 60_000);
  expect(unbanned.data.user).not.toHaveProperty('banned_until');
});

it.each(['7d', '100y'])('refuses the ban duration %s', async (duration) => {
  expect((await auth.admin.updateUserById(maraId, { ban_duration: duration })).error?.status).toBe(400);
});

it('creates a confirmed user without sending mail', async () => {
  const { data } = await auth.admin.createUser({
    email: 'New@example.com',
    password: 'long enough',
    email_confirm: true,
  });

  expect(data.user).toMatchObject({ email: 'new@example.com', email_confirmed_at: expect.any(String) });
  expect(standIn.state.sentMails).toEqual([]);
});

it('refuses an email address that is registered', async () => {
  const { error } = await auth.admin.createUser({ email: 'mara@example.com' });

  expect(error).toMatchObject({ status: 422, code: 'email_exists' });
});

it('deletes a user', async () => {
  await auth.admin.deleteUser(maraId);

  expect((await auth.admin.getUserById(maraId)).error).toMatchObject({ status: 404, code: 'user_not_found' });
});

it('keeps a soft-deleted user', async () => {
  await auth.admin.deleteUser(maraId, true);

  expect((await auth.admin.getUserById(maraId)).data.user).toHaveProperty('deleted_at');
});

it('answers 500 when a foreign key blocks the deletion', async () => {
  await standIn.executeSql(PROJECT_REF, 'create table notes (user_id uuid references auth.users)');
  await standIn.executeSql(PROJECT_REF, 'insert into notes values ($1)', [maraId]);

  expect((await auth.admin.deleteUser(maraId)).error).toMatchObject({ status: 500 });
});

it('removes an MFA factor', async () => {
  const { data } = await auth.admin.mfa.listFactors({ userId: maraId });

  await auth.admin.mfa.deleteFactor({ userId: maraId, id: data!.factors[0].id });

  expect((await auth.admin.mfa.listFactors({ userId: maraId })).data?.factors).toEqual([]);
});

it('sends one recovery mail a minute for each user', async () => {
  await auth.resetPasswordForEmail('mara@example.com');
  const { error } = await auth.resetPasswordForEmail('mara@example.com');

  expect(error).toMatchObject({ status: 429, code: 'over_email_send_rate_limit' });
  expect(standIn.state.sentMails).toMatchObject([{ type: 'recovery', email: 'mara@example.com' }]);
});

it('accepts recovery for an unknown address and sends nothing', async () => {
  expect((await auth.resetPasswordForEmail('unknown@example.com')).error).toBeNull();
  expect(standIn.state.sentMails).toEqual([]);
});

it('invites a user', async () => {
  standIn.state.authConfigChanges = { [PROJECT_REF]: { smtp_host: 'smtp.example.com' } };

  const { data } = await auth.admin.inviteUserByEmail('guest@example.com');

  expect(data.user).toHaveProperty('invited_at');
  expect(standIn.state.sentMails).toMatchObject([{ type: 'invite', email: 'guest@example.com' }]);
});

it('creates no user when the built-in sender refuses the invitation, whatever another project uses', async () => {
  standIn.state.authConfigChanges = { [PROJECT_REFS.staging]: { smtp_host: 'smtp.example.com' } };

  const { error } = await auth.admin.inviteUserByEmail('guest@example.com');

  expect(error).toMatchObject({ status: 400, code: 'email_address_not_authorized' });
  expect(await standIn.executeSql(PROJECT_REF, `select from auth.users where email like 'guest@%'`)).toEqual([]);
});
