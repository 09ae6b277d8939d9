-- Creates :user_count users. user_number 1 is the newest.
create temporary table seed_users as
with featured (user_number, email, full_name, provider, state, sign_in_age) as (
  values
    (1, 'mara@example.com', 'Mara Lindqvist', 'google', 'mfa', interval '4 minutes'),
    (2, 'tomas@example.com', 'Tomas Okafor', 'email', 'active', interval '2 hours'),
    (3, 'ines@example.com', 'Ines Kovač', 'email', 'unconfirmed', null),
    (4, 'jun@example.com', 'Jun Park', 'github', 'active', interval '26 hours'),
    (5, 'promo77@example.com', 'Rex Dealer', 'email', 'banned', interval '8 days'),
    (6, 'ada@example.com', 'Ada Osei', 'apple', 'active', interval '9 days'),
    (7, 'leo@example.com', 'Leo Bianchi', 'email', 'active', interval '14 days'),
    (8, 'noor@example.com', 'Noor Siddiqui', 'email', 'active', interval '15 days')
), generated as (
  select user_number,
    pg_temp.get_random_element('first' || user_number, string_to_array(
      'Aiko Amir Anya Björn Camille Chen Chloé Dara Diego Elif Emeka Farah Felix Freya Gabriel Hana Hugo Imani Isla '
      'Ivan Jonas José Kai Keira Lars Layla Luca Maya Mateo Mei Nadia Niko Olive Omar Priya Quinn Ravi Rosa Sami '
      'Sofia Tariq Thea Uma Victor Wren Yara Yusuf Zoë', ' ')) as first_name,
    pg_temp.get_random_element('last' || user_number, string_to_array(
      'Abara Andersson Baker Becker Castillo Chopra Costa Dubois Eriksen Fischer García Haddad Hughes Ito Jansen Kaya '
      'Kim Kowalski Laurent Mbeki Moreau Müller Nakamura Nguyen Novak O''Neil Patel Petrov Reyes Rossi Santos Sato '
      'Silva Singh Tanaka Torres Varga Walsh Weber Zhang', ' ')) as last_name,
    case
      when user_number % 53 = 0 then 'anonymous'
      when user_number % 37 = 0 then 'phone'
      else pg_temp.get_random_element('provider' || user_number, '{email,email,email,email,google,google,apple,github}')
    end as provider,
    now() - interval '14 days' - user_number * interval '317 minutes' as created_at
  from generate_series(1, :user_count) as user_number
)
select user_number,
  overlay(overlay(md5('user' || user_number) placing '4' from 13) placing '9' from 17)::uuid as id,
  coalesce(featured.provider, generated.provider) as provider,
  case when generated.provider <> 'anonymous' then coalesce(full_name, first_name || ' ' || last_name) end as full_name,
  case when generated.provider not in ('anonymous', 'phone') then coalesce(email,
    translate(lower(first_name || '.' || last_name), 'öéëíü''', 'oeeiu') || user_number || '@'
      || pg_temp.get_random_element('domain' || user_number, '{example.com,example.com,example.org,example.net}'))
  end as email,
  case when generated.provider = 'phone' then '1555' || lpad(user_number::text, 7, '0') end as phone,
  coalesce(state, case
    when user_number % 97 = 0 then 'banned'
    when user_number % 11 = 0 and generated.provider = 'email' then 'unconfirmed'
    when user_number % 29 = 0 and generated.provider <> 'anonymous' then 'mfa'
    else 'active'
  end) as state,
  created_at,
  now() - coalesce(sign_in_age, (now() - created_at) * pg_temp.get_random_integer('seen' || user_number, 100) / 100)
    as signed_in_at
from generated left join featured using (user_number);

insert into auth.users (
  id, email, phone, encrypted_password, email_confirmed_at, phone_confirmed_at, confirmation_sent_at, last_sign_in_at,
  raw_app_meta_data, raw_user_meta_data, created_at, updated_at, banned_until, is_anonymous
)
select id, email, phone,
  case when provider = 'email' then '$2a$10$' || md5(email) end,
  case when email is not null and state <> 'unconfirmed' then created_at + interval '3 minutes' end,
  case when phone is not null then created_at + interval '1 minute' end,
  case when provider = 'email' then created_at end,
  case when state <> 'unconfirmed' then signed_in_at end,
  case when provider = 'anonymous' then '{}'
    else jsonb_build_object('provider', provider, 'providers', jsonb_build_array(provider)) end,
  jsonb_strip_nulls(jsonb_build_object('full_name', full_name)),
  created_at, signed_in_at,
  case when state = 'banned' then now() + interval '876000 hours' end,
  provider = 'anonymous'
from seed_users order by user_number desc;

insert into auth.identities (id, user_id, provider, provider_id, identity_data, last_sign_in_at, created_at, updated_at)
select md5('identity' || user_number)::uuid, id, provider, subject,
  jsonb_strip_nulls(jsonb_build_object('sub', subject, 'email', email, 'phone', phone)),
  case when state <> 'unconfirmed' then signed_in_at end, created_at, created_at
from seed_users,
  lateral (
    select case when provider in ('email', 'phone') then id::text else (104857600 + user_number * 7919)::text end
  ) as identity (subject)
where provider <> 'anonymous';

insert into auth.mfa_factors (id, user_id, friendly_name, factor_type, status, created_at, updated_at, secret)
select md5('factor' || user_number)::uuid, id, 'Authenticator app', 'totp', 'verified', created_at, created_at,
  upper(md5('totp' || user_number))
from seed_users where state = 'mfa';

insert into auth.sessions (id, user_id, created_at, updated_at, refreshed_at, aal, user_agent, ip)
select md5('session' || user_number || user_agent)::uuid, id, signed_in_at, signed_in_at, signed_in_at,
  case when state = 'mfa' then 'aal2' else 'aal1' end::auth.aal_level, user_agent,
  ('203.0.113.' || user_number)::inet
from seed_users,
  (values (1, 'Northwind/4.2 CFNetwork/1568 Darwin/24.1.0'), (4, 'Mozilla/5.0 (Macintosh) Safari/605.1.15'))
    as devices (user_interval, user_agent)
where user_number <= 200 and state <> 'unconfirmed' and (user_number - 1) % user_interval = 0;

insert into auth.refresh_tokens (token, user_id, revoked, created_at, updated_at, session_id)
select left(md5(id::text), 12), user_id, false, created_at, updated_at, id from auth.sessions;
