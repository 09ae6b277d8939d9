import { buildContainsPattern } from '../quoting';
import type { SqlStatement } from '../statement';
import { NAME_EXPRESSIONS, PROVIDERS_EXPRESSION, STATUS_CONDITIONS, USER_SUMMARY_COLUMNS } from './userColumns';

export const USER_PAGE_SIZE = 50;

export type UserStatus = keyof typeof STATUS_CONDITIONS;

export interface UserFilter {
  searchText: string;
  status?: UserStatus;
  provider?: string;
}

/** The sort value, as PostgreSQL text, and the id of the last user of the previous page. */
export interface UserCursor {
  sortValue: string | null;
  id: string;
}

// The two created_at orders keep PostgreSQL's default null order, so that an index on the column can serve them.
const SORTS = {
  newest: { column: 'users.created_at', direction: 'desc', nulls: 'first' },
  oldest: { column: 'users.created_at', direction: 'asc', nulls: 'last' },
  lastSignIn: { column: 'users.last_sign_in_at', direction: 'desc', nulls: 'last' },
  email: { column: 'users.email', direction: 'asc', nulls: 'last' },
} as const;

export type UserSort = keyof typeof SORTS;

const ADDRESS_IN_MAIL_HEADER = /(?:<|^mailto:)([^\s<>]+@[^\s<>?]+)/i;
const UUID = /^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/i;
const EMAIL_ADDRESS = /^\S+@\S+$/;
const FORMATTED_PHONE_NUMBER = /^(?:tel:)?[+(\s]*\d[\d\s()./\u2010-\u2015-]*$/;
/** Contacts and mail apps surround copied text with these zero-width and direction marks. */
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Appends `value` to `parameters` and returns its placeholder. */
function bindParameter(parameters: string[], value: string): string {
  return `$${parameters.push(value)}`;
}

function buildSearchCondition(searchText: string, parameters: string[]): string {
  // iOS types an apostrophe as U+2019, in the search field and in the form that stored the name.
  const term = (ADDRESS_IN_MAIL_HEADER.exec(searchText)?.[1] ?? searchText).replaceAll('’', "'");
  if (UUID.test(term)) return `users.id = ${bindParameter(parameters, term)}`;
  const pattern = bindParameter(parameters, buildContainsPattern(term));
  if (EMAIL_ADDRESS.test(term)) return `users.email ilike ${pattern}`;

  // One ILIKE over the joined text costs less than one for each value.
  const values = ['users.email', ...NAME_EXPRESSIONS, ...(/^[\da-f-]+$/i.test(term) ? ['users.id'] : [])];
  const text = `concat_ws(chr(10), ${values.join(', ')})`;
  const conditions = [`${term.includes("'") ? `replace(${text}, chr(8217), '''')` : text} ilike ${pattern}`];
  if (FORMATTED_PHONE_NUMBER.test(term)) {
    // Auth stores the digits of the international form, which has no dialing prefix 0 or 00.
    const digits = term.replace(/\(0\)|\D/g, '').replace(/^0{1,2}(?=\d{6})/, '');
    conditions.push(`users.phone like ${bindParameter(parameters, buildContainsPattern(digits))}`);
  }
  return conditions.join(' or ');
}

function buildFilterCondition({ searchText, status, provider }: UserFilter, parameters: string[]): string {
  const conditions = [];
  const visibleText = searchText.replace(INVISIBLE_CHARACTERS, '').trim();
  if (visibleText !== '') conditions.push(buildSearchCondition(visibleText, parameters));
  if (status) conditions.push(STATUS_CONDITIONS[status]);
  if (provider) conditions.push(`${PROVIDERS_EXPRESSION} ? ${bindParameter(parameters, provider)}`);
  return conditions.map((condition) => `(${condition})`).join(' and ') || 'true';
}

function buildCursorCondition(sort: UserSort, cursor: UserCursor, parameters: string[]): string {
  const { column, direction, nulls } = SORTS[sort];
  const operator = direction === 'asc' ? '>' : '<';
  const id = bindParameter(parameters, cursor.id);

  if (cursor.sortValue === null) {
    const remainingNulls = `${column} is null and users.id ${operator} ${id}`;
    return nulls === 'first' ? `${remainingNulls} or ${column} is not null` : remainingNulls;
  }
  const remainingValues = `(${column}, users.id) ${operator} (${bindParameter(parameters, cursor.sortValue)}, ${id})`;
  return nulls === 'last' ? `${remainingValues} or ${column} is null` : remainingValues;
}

/** Selects up to USER_PAGE_SIZE + 1 users after `cursor`; the extra row shows that another page exists. */
export function buildUserPageQuery(filter: UserFilter, sort: UserSort, cursor: UserCursor | null): SqlStatement {
  const { column, direction, nulls } = SORTS[sort];
  const order = `${column} ${direction} nulls ${nulls}, users.id ${direction}`;
  const parameters: string[] = [];
  const filterCondition = buildFilterCondition(filter, parameters);
  const cursorCondition = cursor ? buildCursorCondition(sort, cursor, parameters) : 'true';

  // The subquery sorts keys only, so that the JSON columns are evaluated for one page and not for the whole table.
  return {
    query: `
      select ${USER_SUMMARY_COLUMNS}, ${column}::text as "sortValue"
      from auth.users
      where users.id = any (array(
        select users.id from auth.users
        where ${filterCondition} and (${cursorCondition})
        order by ${order}
        limit ${USER_PAGE_SIZE + 1}
      ))
      order by ${order}`,
    parameters,
  };
}

export function buildUserCountQuery(filter: UserFilter): SqlStatement {
  const parameters: string[] = [];
  const condition = buildFilterCondition(filter, parameters);
  return { query: `select count(*) as "userCount" from auth.users where ${condition}`, parameters };
}

export function buildProviderUsageQuery(): SqlStatement {
  return {
    query: `
      select provider, count(*) as "userCount"
      from auth.users, jsonb_array_elements_text(${PROVIDERS_EXPRESSION}) as provider
      where provider <> ''
      group by provider
      order by count(*) desc, provider`,
  };
}
