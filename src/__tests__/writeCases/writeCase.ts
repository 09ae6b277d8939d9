import type { Fault } from '../../../dev/server/standIn';
import { PROJECT_REFS, type renderApp } from '../../../test/renderApp';

export type App = Awaited<ReturnType<typeof renderApp>>;
type Arrange = NonNullable<Parameters<typeof renderApp>[0]>['arrange'];

export interface WriteCase {
  name: string;
  url: string;
  arrange?: Arrange;
  /** Matches the write's request and no other. */
  request: Omit<Fault, 'effect' | 'count'>;
  /** Starts the write through the screens, including its typed confirmation. */
  submit: (app: App) => Promise<void>;
  /** How many times the platform's state shows the write: 0 before `submit`, 1 after it. */
  countEffects: (app: App) => number | Promise<number>;
  /** The value of an input that `submit` fills. */
  typedText?: string;
  /** The report of the unknown outcome, where it is not the WriteStatus banner. */
  warningText?: string | RegExp;
  /** The refetched state that replaces the warning after the reconnect, where the write's control no longer exists. */
  evidenceText?: string | RegExp;
}

export function matchSql(bodyIncludes: string): WriteCase['request'] {
  return { path: '/database/query', bodyIncludes };
}

/** `source` is the text after FROM. */
export function countRows(source: string): WriteCase['countEffects'] {
  return async ({ standIn }) =>
    (await standIn.executeAdminSql(PROJECT_REFS.storefront, `select from ${source}`)).length;
}

/** Counts 1 once `source`, the text after FROM, has no row. */
export function countRemoval(source: string): WriteCase['countEffects'] {
  return countRows(`(select) as removal where not exists (select from ${source})`);
}

export function arrangeSql(sql: string): Arrange {
  return ({ standIn }) => standIn.executeSql(PROJECT_REFS.storefront, sql);
}
