import { startTestProject, type TestProject } from '../../../../test/projectClient';
import { fetchProviderUsage, fetchUserCount, fetchUserPage } from '../../../api/users';
import type { UserCursor, UserFilter, UserSort } from '../../../sql/users/userListQuery';

const OLDEST_USER_ID = '0a1b2c3d-1111-4222-8333-444455556666';

let project: TestProject;

// 130 users. Sort values repeat, differ by one microsecond, and are NULL for more than a page of users.
beforeAll(async () => {
  project = await startTestProject();
  await project.executeSql(`
    insert into auth.users (email, created_at, last_sign_in_at, email_confirmed_at, raw_app_meta_data)
    select 'user' || n || '@example.com',
      case when n > 60 then '2026-06-01 10:00:00+00'::timestamptz + n % 3 * interval '1 microsecond' end,
      case when n <= 60 then '2026-07-01 10:00:00+00'::timestamptz + n % 4 * interval '1 microsecond' end,
      now(), '{"provider": "email", "providers": ["email"]}'
    from generate_series(1, 122) n;

    insert into auth.users (id, email, created_at, email_confirmed_at, raw_app_meta_data, raw_user_meta_data)
    values ('${OLDEST_USER_ID}', 'astrid@example.org', '2020-01-01', now(),
      '{"providers": ["email", "github"]}', '{"full_name": "Astrid O''Neil"}');

    insert into auth.users (email, email_confirmed_at, banned_until, raw_app_meta_data, raw_user_meta_data)
    values ('banned@example.org', now(), now() + interval '1 hour', '{"provider": "github"}', '"text"'),
      ('banned.forever@example.org', now(), 'infinity', '{"providers": "email"}', '[]'),
      ('expired_ban@example.org', now(), now() - interval '1 second', '[]', '{"first_name": "Li", "last_name": "Wu"}'),
      ('pending@example.org', null, null, null, '{"name": "100% Real"}');

    insert into auth.users (phone, phone_confirmed_at) values ('15550104477', now());
    insert into auth.users (is_anonymous) values (true), (true);`);
});

afterAll(() => project.standIn.close());

function fetchFirstPage(filter: Partial<UserFilter> = {}, sort: UserSort = 'newest') {
  return fetchUserPage(project.client, { filter: { searchText: '', ...filter }, sort, cursor: null });
}

async function fetchLabels(filter: Partial<UserFilter>) {
  const { users } = await fetchFirstPage(filter, 'email');
  return users.map(({ email, phone }) => email ?? phone);
}

async function fetchRemainingIds(sort: UserSort, cursor: UserCursor | null = null): Promise<string[]> {
  const { users, nextCursor } = await fetchUserPage(project.client, { filter: { searchText: '' }, sort, cursor });
  return [...users.map(({ id }) => id), ...(nextCursor ? await fetchRemainingIds(sort, nextCursor) : [])];
}

describe('paging', () => {
  it('returns 50 users at a time', async () => {
    expect((await fetchFirstPage()).users).toHaveLength(50);
  });

  it.each([
    ['newest', 'created_at desc, id desc'],
    ['oldest', 'created_at, id'],
    ['lastSignIn', 'last_sign_in_at desc nulls last, id desc'],
    ['email', 'email, id'],
  ] as const)('returns each user once and in order when sorted by %s', async (sort, order) => {
    const expectedRows = await project.executeSql(`select id from auth.users order by ${order}`);

    expect(await fetchRemainingIds(sort)).toEqual(expectedRows.map(({ id }) => id));
  });

  it('does not repeat a user when someone signs up between two pages', async () => {
    const firstPage = await fetchFirstPage({}, 'email');
    await project.executeSql(`insert into auth.users (email) values ('aaron@example.org')`);

    const remainingIds = await fetchRemainingIds('email', firstPage.nextCursor);
    await project.executeSql(`delete from auth.users where email = 'aaron@example.org'`);

    expect(remainingIds).toHaveLength(80);
  });
});

describe('search', () => {
  it('finds the oldest of 130 users when the first letter is typed as a capital', async () => {
    expect(await fetchLabels({ searchText: 'Astrid@example.org' })).toEqual(['astrid@example.org']);
  });

  it.each([
    ['an upper-case id', OLDEST_USER_ID.toUpperCase(), 'astrid@example.org'],
    ['part of an id', '0a1b2c3d', 'astrid@example.org'],
    ['a name with surrounding spaces', "  astrid o'neil ", 'astrid@example.org'],
    ['a name with a curly apostrophe', 'O’Neil', 'astrid@example.org'],
    ['a name stored in two keys', 'li wu', 'expired_ban@example.org'],
    ['a pasted From header', 'A. O. <Astrid@example.org>', 'astrid@example.org'],
    ['a pasted mailto link', 'mailto:astrid@example.org', 'astrid@example.org'],
    ['a formatted phone number', '+1 (555) 010-4477', '15550104477'],
    ['a mailto link with a subject', 'mailto:astrid@example.org?subject=Help', 'astrid@example.org'],
    ['a phone number copied from iOS Contacts', '\u202a+1\u00a0(555)\u00a0010\u20114477\u202c', '15550104477'],
    ['a phone number with a national prefix', '0555 / 010 4477', '15550104477'],
    ['a phone number with an international prefix', '001 (0)555 0104477', '15550104477'],
    ['a literal percent sign', '%', 'pending@example.org'],
    ['a literal underscore', '_', 'expired_ban@example.org'],
  ])('finds a user by %s', async (_, searchText, expectedLabel) => {
    expect(await fetchLabels({ searchText })).toEqual([expectedLabel]);
  });

  it.each(["' or true; --", '\\', '$1'])('treats %s as text', async (searchText) => {
    expect(await fetchLabels({ searchText })).toEqual([]);
  });
});

describe('filters', () => {
  it.each<[Partial<UserFilter>, (string | null)[]]>([
    [{ status: 'unconfirmed' }, ['pending@example.org']],
    [{ status: 'anonymous' }, [null, null]],
    [{ provider: 'github' }, ['astrid@example.org', 'banned@example.org']],
    [{ status: 'banned', provider: 'github', searchText: 'example' }, ['banned@example.org']],
  ])('applies %j', async (filter, expectedLabels) => {
    expect(await fetchLabels(filter)).toEqual(expectedLabels);
  });

  it('does not list a user whose ban has expired as banned', async () => {
    const labels = await fetchLabels({ status: 'banned' });

    expect(labels.sort()).toEqual(['banned.forever@example.org', 'banned@example.org']);
  });

  it('counts all matching users and not one page', async () => {
    expect(await fetchUserCount(project.client, { searchText: 'EXAMPLE.COM' })).toBe(122);
  });

  it('lists the providers in use with their user counts', async () => {
    expect(await fetchProviderUsage(project.client)).toEqual([
      { provider: 'email', userCount: 123 },
      { provider: 'github', userCount: 2 },
    ]);
  });
});
