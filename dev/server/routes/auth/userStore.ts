import type { Client } from 'pg';
import { z } from 'zod';
import { AuthError } from './AuthError';

export interface User {
  id: string;
  email: string;
  email_confirmed_at?: string;
  factors?: { id: string }[];
}

export interface NewUser {
  email?: string;
  phone?: string;
  password?: string;
  email_confirm?: boolean;
  phone_confirm?: boolean;
  user_metadata?: Record<string, unknown>;
}

export const emailSchema = z.email('Unable to validate email address: invalid format').toLowerCase();

/** The service's JSON for a row of auth.users: null timestamps are omitted, and a missing email or phone is "". */
const USER_JSON = `
  jsonb_strip_nulls(jsonb_build_object(
    'id', id, 'aud', aud, 'role', role, 'email', coalesce(email, ''), 'phone', coalesce(phone, ''),
    'email_confirmed_at', email_confirmed_at, 'phone_confirmed_at', phone_confirmed_at, 'confirmed_at', confirmed_at,
    'invited_at', invited_at, 'confirmation_sent_at', confirmation_sent_at, 'recovery_sent_at', recovery_sent_at,
    'last_sign_in_at', last_sign_in_at, 'banned_until', banned_until, 'deleted_at', deleted_at,
    'created_at', created_at, 'updated_at', updated_at, 'is_anonymous', is_anonymous,
    'factors', (select jsonb_agg(to_jsonb(factor) - 'secret' - 'user_id' order by factor.created_at)
                from auth.mfa_factors factor where factor.user_id = users.id)
  )) || jsonb_build_object(
    'app_metadata', coalesce(raw_app_meta_data, '{}'), 'user_metadata', coalesce(raw_user_meta_data, '{}'),
    'identities', null
  )`;

const IDENTITIES_JSON = `(
  select coalesce(jsonb_agg(
    to_jsonb(identity) - 'provider_id' || jsonb_build_object('identity_id', identity.id, 'id', provider_id)
    order by identity.created_at
  ), '[]') from auth.identities identity where identity.user_id = users.id
)`;

export async function findUser(client: Client, column: 'id' | 'email' | 'phone', value: string): Promise<User | null> {
  const { rows } = await client.query<{ user: User }>(
    `select ${USER_JSON} || jsonb_build_object('identities', ${IDENTITIES_JSON}) as user
     from auth.users where ${column} = $1`,
    [value],
  );
  return rows[0]?.user ?? null;
}

export async function requireUser(client: Client, userId: string): Promise<User> {
  if (!z.guid().safeParse(userId).success) throw new AuthError(404, 'validation_failed', 'user_id must be an UUID');
  const user = await findUser(client, 'id', userId);
  if (!user) throw new AuthError(404, 'user_not_found', 'User not found');
  return user;
}

export async function listUsers(
  client: Client,
  filter: string,
  limit: number,
  offset: number,
): Promise<{ users: User[]; totalCount: number }> {
  const source = `auth.users where $1 = '%%' or email like $1 or raw_user_meta_data ->> 'full_name' ilike $1`;
  const pattern = `%${filter}%`;
  const page = await client.query<{ user: User }>(
    `select ${USER_JSON} as user from (select * from ${source} order by created_at desc limit $2 offset $3) users`,
    [pattern, limit, offset],
  );
  const total = await client.query<{ count: number }>(`select count(*) from ${source}`, [pattern]);
  return { users: page.rows.map(({ user }) => user), totalCount: total.rows[0]?.count ?? 0 };
}

export async function insertUser(client: Client, newUser: NewUser): Promise<User> {
  const { email, phone, password, email_confirm, phone_confirm, user_metadata = {} } = newUser;
  if (email && (await findUser(client, 'email', email))) {
    throw new AuthError(422, 'email_exists', 'A user with this email address has already been registered');
  }
  if (phone && (await findUser(client, 'phone', phone))) {
    throw new AuthError(422, 'phone_exists', 'Phone number already registered by another user');
  }
  const providers = [...(email ? ['email'] : []), ...(phone ? ['phone'] : [])];
  const { rows } = await client.query<{ user_id: string }>(
    `with new_user as (
       insert into auth.users (email, phone, encrypted_password, email_confirmed_at, phone_confirmed_at,
         raw_user_meta_data, raw_app_meta_data, created_at, updated_at)
       values ($1, $2, crypt($3, gen_salt('bf')), case when $4 then now() end, case when $5 then now() end,
         $6, $7, now(), now())
       returning id, email, phone
     )
     insert into auth.identities (user_id, provider, provider_id, identity_data, created_at, updated_at)
     select id, provider, id, jsonb_strip_nulls(jsonb_build_object('sub', id, 'email', email, 'phone', phone)),
       now(), now()
     from new_user, unnest($8::text[]) as provider
     returning user_id`,
    [
      email,
      phone,
      password,
      email_confirm,
      phone_confirm,
      user_metadata,
      { provider: providers[0], providers },
      providers,
    ],
  );
  return requireUser(client, rows[0]?.user_id ?? '');
}

export async function softDeleteUser(client: Client, userId: string): Promise<void> {
  await client.query(
    `with deleted_sessions as (delete from auth.sessions where user_id = $1),
       deleted_factors as (delete from auth.mfa_factors where user_id = $1)
     update auth.users
     set deleted_at = now(), email = md5(id || email), phone = left(md5(id || phone), 15), encrypted_password = null,
       raw_user_meta_data = '{}', raw_app_meta_data = '{}'
     where id = $1`,
    [userId],
  );
}
