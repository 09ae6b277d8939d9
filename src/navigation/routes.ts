import type { Href } from 'expo-router';

import type { TableName } from '../sql/statement';

type RouteParams = Record<string, string | undefined>;

/** Builds the address of `path` under a project. User-defined names belong in `params`, never in `path`. */
export function buildProjectRoute(projectRef: string, path: string, params: RouteParams = {}): Href {
  const definedParams = Object.entries(params).filter(([, value]) => value !== undefined);
  return { pathname: `/projects/[projectRef]/${path}`, params: { ...Object.fromEntries(definedParams), projectRef } };
}

/** The routes by which one area opens another. Routes used inside a single area stay in that area. */
export const routes = {
  workspace: (projectRef: string): Href => buildProjectRoute(projectRef, 'database'),
  overview: (projectRef: string): Href => buildProjectRoute(projectRef, 'overview'),
  /** `equals` maps column names to the text values that the rows must have; it travels as JSON pairs. */
  tableRows: (
    projectRef: string,
    { schemaName, tableName }: TableName,
    equals?: [column: string, value: string][],
  ): Href =>
    buildProjectRoute(projectRef, 'table/rows', { schemaName, tableName, equals: equals && JSON.stringify(equals) }),
  tableStructure: (projectRef: string, { schemaName, tableName }: TableName): Href =>
    buildProjectRoute(projectRef, 'table/structure', { schemaName, tableName }),
  schemaView: (projectRef: string, schemaName?: string): Href =>
    buildProjectRoute(projectRef, 'schema', { schemaName }),
  sqlEditor: (projectRef: string): Href => buildProjectRoute(projectRef, 'sql'),
  functions: (projectRef: string, schemaName?: string): Href =>
    buildProjectRoute(projectRef, 'functions', { schemaName }),
  triggers: (projectRef: string, schemaName?: string): Href =>
    buildProjectRoute(projectRef, 'triggers', { schemaName }),
  extensions: (projectRef: string): Href => buildProjectRoute(projectRef, 'extensions'),
  user: (projectRef: string, userId: string): Href => buildProjectRoute(projectRef, 'user', { userId }),
  policies: (projectRef: string): Href => buildProjectRoute(projectRef, 'policies'),
  tablePolicies: (projectRef: string, { schemaName, tableName }: TableName): Href =>
    buildProjectRoute(projectRef, 'policies/table', { schemaName, tableName }),
  providers: (projectRef: string): Href => buildProjectRoute(projectRef, 'providers'),
  roles: (projectRef: string): Href => buildProjectRoute(projectRef, 'roles'),
  logs: (projectRef: string, source?: 'api' | 'postgres' | 'auth' | 'storage' | 'functions'): Href =>
    buildProjectRoute(projectRef, 'monitor/logs', { source }),
};
