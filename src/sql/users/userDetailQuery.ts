import { quoteLiteral } from '../quoting';
import type { SqlStatement } from '../statement';
import { buildEpochMsExpression, USER_SUMMARY_COLUMNS } from './userColumns';

/** Metadata travels as text, because the query endpoint would round its large numbers. */
export function buildUserDetailQuery(userId: string): SqlStatement {
  return {
    query: `
      select ${USER_SUMMARY_COLUMNS},
        ${buildEpochMsExpression('users.created_at')} as "createdAt",
        ${buildEpochMsExpression('users.invited_at')} as "invitedAt",
        users.email_confirmed_at is not null as "isEmailConfirmed",
        users.is_sso_user as "isSsoUser",
        case when users.banned_until between now() and now() + interval '50 years'
          then ${buildEpochMsExpression('users.banned_until')}
        end as "banEndsAt",
        coalesce(users.raw_user_meta_data::text, '{}') as "userMetadata",
        coalesce(users.raw_app_meta_data::text, '{}') as "appMetadata",
        (select count(*) from auth.sessions where sessions.user_id = users.id) as "sessionCount",
        (
          select coalesce(json_agg(json_build_object(
            'id', identities.id,
            'provider', identities.provider,
            'subject', coalesce(
              identities.identity_data ->> 'email', identities.identity_data ->> 'phone', identities.provider_id
            ),
            'lastSignInAt', ${buildEpochMsExpression('identities.last_sign_in_at')}
          ) order by identities.created_at), '[]')
          from auth.identities where identities.user_id = users.id
        ) as identities,
        (
          select coalesce(json_agg(json_build_object(
            'id', factors.id,
            'name', nullif(factors.friendly_name, ''),
            'type', factors.factor_type,
            'isVerified', factors.status = 'verified'
          ) order by factors.created_at), '[]')
          from auth.mfa_factors factors where factors.user_id = users.id
        ) as factors
      from auth.users
      where users.id = $1`,
    parameters: [userId],
  };
}

/** Auth has no admin endpoint for this. Its own logout deletes the same rows, and refresh tokens cascade. */
export function buildSignOutStatement(userId: string): SqlStatement {
  return { query: `delete from auth.sessions\nwhere user_id = ${quoteLiteral(userId)};` };
}
