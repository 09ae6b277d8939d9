import { containsSecret, redactSecrets } from '../secretRedaction';

const SQL_WITH_SECRET = [
  "alter role app password 'hunter2'",
  "CREATE USER app WITH ENCRYPTED PASSWORD E'hunter2' VALID UNTIL '2030-01-01'",
  'alter role app password /* new */ $x$hunter2$x$',
  "alter role app password 'a'\n'hunter2'",
  "alter role app password 'hunter2",
  'alter role app password "hunter2"',
  'alter role app password hunter2',
  'alter role app password ‘my hunter2’',
  "alter role app pasword 'hunter2'",
  "create user app identified by 'hunter2'",
  "update accounts set (email, password) = ('a@example.com', 'hunter2')",
  `alter database postgres set "app.settings.jwt_secret" to 'hunter2'`,
  "create server s3 foreign data wrapper s3 options (aws_secret_access_key 'hunter2')",
  `select net.http_post('https://example.com', headers := '{"apikey": "eyJhbGciOiJIUzI1NiJ9.eyJyb2xlIjoieCJ9.hunter2"}')`,
  "select cron.schedule('0 3 * * *', $$ select notify_api('Bearer eyJhbGciOiJIUzI1NiJ9.eyJyb2xlIjoieCJ9.hunter2') $$)",
  "create user mapping for app server s options (user 'u', password 'hunter2')",
  "select vault.create_secret('hunter2', 'api_key')",
  `select "vault"."create_secret"(new_name => 'api_key', new_secret => 'hunter2')`,
  "select vault.update_secret('7c1e', 'hunter2')",
  "select vault.create_secret('a' || 'hunter2')",
  "select vault.create_secret(value) from (values ('hunter2')) v (value)",
  "insert into vault.secrets (secret) values ('hunter2')",
  "select name from vault.decrypted_secrets where decrypted_secret = 'hunter2'",
  "update auth.users set encrypted_password = crypt('hunter2', gen_salt('bf')) where id = 1",
  "insert into accounts (email, password) values ('a@example.com', 'hunter2')",
  "select json_build_object('password', 'hunter2')",
  `select '{"password": "hunter2"}'::jsonb`,
  "select dblink_connect('host=db password=hunter2')",
  "create subscription s connection 'postgres://app:hunter2@db/shop' publication p",
  "do $$ begin perform vault.create_secret('hunter2'); end $$",
  "do $$ begin execute 'alter role app password ''hunter2'''; end $$",
  "do $$ begin execute format('alter role %I password %L', 'app', 'hunter2'); end $$",
  "do $$ declare value text := 'hunter2'; begin perform vault.create_secret(value); end $$",
  "do $$ begin execute 'alter role app password ' || quote_literal('hunter2'); end $$",
  "do $a$ begin execute $b$ alter role app password 'hunter2' $b$; end $a$",
  "-- alter role app password 'hunter2'\nselect 1",
];

describe('secret redaction', () => {
  it.each(SQL_WITH_SECRET)('removes the secret from %j', (sql) => {
    expect(redactSecrets(sql)).not.toContain('hunter2');
  });

  it.each(SQL_WITH_SECRET)('finds no secret in the redacted form of %j', (sql) => {
    expect(containsSecret(redactSecrets(sql))).toBe(false);
  });

  it.each([
    "select encrypted_password from auth.users where email = 'a@example.com'",
    "select decrypted_secret from vault.decrypted_secrets where name = 'api_key'",
    "select id from auth.users where encrypted_password = ''",
    'alter role app password null',
    "alter role app valid until '2030-01-01'",
    "alter role app set statement_timeout = '5s'",
    "select role from members where role = 'admin'",
    "select 'https://example.com/a:b@c', 'reset password', 'x'",
    'create table accounts (password text)',
    '-- checks the password policy\nselect 1',
  ])('finds no secret in %j', (sql) => {
    expect(containsSecret(sql)).toBe(false);
  });

  it('keeps the rest of the statement', () => {
    expect(redactSecrets("select vault.create_secret('hunter2', 'api_key'); select 'x'")).toBe(
      "select vault.create_secret('<retype secret>', 'api_key'); select 'x'",
    );
  });
});
