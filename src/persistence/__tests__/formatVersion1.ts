// What release 1.0.0 stores. Later releases must open it, so this file never changes.

export const SECURE_RECORDS = {
  index: [
    'credentials',
    'credential.c1.token',
    'credential.c1.keys.ref1',
    'credential.c1.keys.ref1.service',
    'credential.c1.keys.ref1.anon',
    'lock',
  ],
  credentials: [
    {
      id: 'c1',
      nickname: 'Work',
      tokenCipher: 'credential.c1.token',
      createdAt: '2027-01-11T00:00:00.000Z',
      lastValidatedAt: null,
    },
  ],
  'credential.c1.token': 'stored-token',
  'credential.c1.keys.ref1': {
    ref: 'ref1',
    serviceKeyCipher: 'credential.c1.keys.ref1.service',
    anonKeyCipher: 'credential.c1.keys.ref1.anon',
    fetchedAt: '2027-01-11T00:00:00.000Z',
  },
  'credential.c1.keys.ref1.service': 'stored-service-key',
  'credential.c1.keys.ref1.anon': null,
  lock: {
    mode: 'pin',
    pinHash: 'hash',
    pinSalt: 'salt',
    pinLength: 6,
    autoLockSec: 300,
    failedAttempts: 2,
    lockedUntil: null,
  },
};

export const SQLITE_DUMP = `
  create table preferences (key text primary key, value text not null);
  create table sql_snippets (id text primary key, credential_id text not null, project_ref text not null,
    title text not null, sql text not null, updated_at text not null);
  create table query_history (id text primary key, credential_id text not null, project_ref text not null,
    sql text not null, is_redacted integer not null, ran_at text not null, duration_ms integer not null,
    row_count integer, error text);
  create table sql_drafts (credential_id text not null, project_ref text not null, sql text not null,
    primary key (credential_id, project_ref));
  create table daily_request_totals (credential_id text not null, project_ref text not null, day text not null,
    request_count integer not null, primary key (credential_id, project_ref, day));
  insert into preferences values ('confirmDestructive', 'false'), ('readOnlyProjectRefs', '["ref1"]');
  insert into sql_snippets values ('s1', 'c1', 'ref1', 'One', 'select 1', '2027-01-11T00:00:00.000Z');
  insert into query_history values ('h1', 'c1', 'ref1', 'select 2', 0, '2027-01-11T00:00:00.000Z', 12, 1, null);
  insert into sql_drafts values ('c1', 'ref1', 'select 3');
  insert into daily_request_totals values ('c1', 'ref1', '2027-01-10', 42);
  pragma user_version = 1;
`;

export const PROJECT_CACHE = {
  buster: '1',
  timestamp: 1799625600000,
  clientState: {
    mutations: [],
    queries: [
      {
        queryKey: ['persisted', 'c1', 'projects'],
        queryHash: '["persisted","c1","projects"]',
        state: {
          data: [
            {
              ref: 'ref1',
              name: 'shop',
              orgId: 'acme',
              region: 'eu-west-2',
              wireStatus: 'INACTIVE',
              createdAt: '2026-01-01T00:00:00Z',
              postgresVersion: '17',
            },
          ],
          dataUpdatedAt: 1799625600000,
          status: 'success',
          error: null,
          fetchStatus: 'idle',
        },
      },
    ],
  },
};
