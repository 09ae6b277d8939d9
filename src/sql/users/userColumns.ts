// Every column of auth.users is named here or in the query that reads it: the table also holds hashes and tokens.

/** Epoch milliseconds of a timestamptz `expression`; null for NULL and for an infinite timestamp. */
export function buildEpochMsExpression(expression: string): string {
  return `case when isfinite(${expression}) then floor(extract(epoch from ${expression}) * 1000)::float8 end`;
}

/** The metadata keys under which sign-in providers and sign-up forms store a name, in order of preference. */
export const NAME_EXPRESSIONS = [
  `users.raw_user_meta_data ->> 'full_name'`,
  `users.raw_user_meta_data ->> 'name'`,
  `users.raw_user_meta_data ->> 'display_name'`,
  `concat_ws(' ', users.raw_user_meta_data ->> 'first_name', users.raw_user_meta_data ->> 'last_name')`,
  `users.raw_user_meta_data ->> 'user_name'`,
];

/** A jsonb array. Users inserted by SQL can have `provider` alone, or metadata of any other shape. */
export const PROVIDERS_EXPRESSION = `
  case
    when jsonb_typeof(users.raw_app_meta_data -> 'providers') = 'array' then users.raw_app_meta_data -> 'providers'
    else jsonb_build_array(users.raw_app_meta_data -> 'provider')
  end`;

export const STATUS_CONDITIONS = {
  unconfirmed: 'users.confirmed_at is null and not users.is_anonymous',
  // The database's clock decides, because the phone's clock may be wrong.
  banned: 'users.banned_until > now()',
  anonymous: 'users.is_anonymous',
};

export const USER_SUMMARY_COLUMNS = `
  users.id,
  nullif(users.email, '') as email,
  nullif(users.phone, '') as phone,
  left(coalesce(${NAME_EXPRESSIONS.map((expression) => `nullif(trim(${expression}), '')`).join(', ')}), 200) as name,
  array_remove(array(select jsonb_array_elements_text(${PROVIDERS_EXPRESSION})), null) as providers,
  ${buildEpochMsExpression('users.last_sign_in_at')} as "lastSignInAt",
  (${STATUS_CONDITIONS.unconfirmed}) as "isUnconfirmed",
  (${STATUS_CONDITIONS.banned}) is true as "isBanned",
  users.is_anonymous as "isAnonymous",
  users.deleted_at is not null as "isSoftDeleted"`;
