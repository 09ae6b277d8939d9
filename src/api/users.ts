import { z } from 'zod';

import { deleteActionSchema } from '../sql/deleteAction';
import { buildUserDetailQuery } from '../sql/users/userDetailQuery';
import {
  buildProviderUsageQuery,
  buildUserCountQuery,
  buildUserPageQuery,
  USER_PAGE_SIZE,
  type UserCursor,
  type UserFilter,
  type UserSort,
} from '../sql/users/userListQuery';
import { buildUserForeignKeyQuery, buildUserReferenceCountQuery } from '../sql/users/userReferenceQuery';
import type { ProjectClient } from './projectClient';

const epochMsSchema = z.number().nullable();

const userSummarySchema = z.object({
  id: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  name: z.string().nullable(),
  providers: z.array(z.string()),
  lastSignInAt: epochMsSchema,
  isUnconfirmed: z.boolean(),
  isBanned: z.boolean(),
  isAnonymous: z.boolean(),
  isSoftDeleted: z.boolean(),
});

export type UserSummary = z.infer<typeof userSummarySchema>;

export interface UserPage {
  users: UserSummary[];
  nextCursor: UserCursor | null;
}

export async function fetchUserPage(
  client: ProjectClient,
  { filter, sort, cursor }: { filter: UserFilter; sort: UserSort; cursor: UserCursor | null },
  signal?: AbortSignal,
): Promise<UserPage> {
  const rowSchema = userSummarySchema.extend({ sortValue: z.string().nullable() });
  const rows = await client.readSql(buildUserPageQuery(filter, sort, cursor), rowSchema, { signal });
  const lastRow = rows.length > USER_PAGE_SIZE ? rows[USER_PAGE_SIZE - 1] : undefined;
  return {
    users: rows.slice(0, USER_PAGE_SIZE),
    nextCursor: lastRow ? { sortValue: lastRow.sortValue, id: lastRow.id } : null,
  };
}

export async function fetchUserCount(client: ProjectClient, filter: UserFilter, signal?: AbortSignal): Promise<number> {
  const [row] = await client.readSql(buildUserCountQuery(filter), z.object({ userCount: z.number() }), { signal });
  return row?.userCount ?? 0;
}

const providerUsageSchema = z.object({ provider: z.string(), userCount: z.number() });

export function fetchProviderUsage(
  client: ProjectClient,
  signal?: AbortSignal,
): Promise<z.infer<typeof providerUsageSchema>[]> {
  return client.readSql(buildProviderUsageQuery(), providerUsageSchema, { signal });
}

const factorSchema = z.object({
  id: z.string(),
  name: z.string().nullable(),
  type: z.string(),
  isVerified: z.boolean(),
});

const userSchema = userSummarySchema.extend({
  createdAt: epochMsSchema,
  invitedAt: epochMsSchema,
  isEmailConfirmed: z.boolean(),
  isSsoUser: z.boolean(),
  /** Null when the user is not banned, and when the ban has no practical end. */
  banEndsAt: epochMsSchema,
  userMetadata: z.string(),
  appMetadata: z.string(),
  sessionCount: z.number(),
  identities: z.array(
    z.object({ id: z.string(), provider: z.string(), subject: z.string(), lastSignInAt: epochMsSchema }),
  ),
  factors: z.array(factorSchema),
});

export type User = z.infer<typeof userSchema>;
export type MfaFactor = z.infer<typeof factorSchema>;

/** Resolves with null when no user has `userId`. */
export async function fetchUser(client: ProjectClient, userId: string, signal?: AbortSignal): Promise<User | null> {
  const [user] = await client.readSql(buildUserDetailQuery(userId), userSchema, { signal });
  return user ?? null;
}

const foreignKeySchema = z.object({
  schemaName: z.string(),
  tableName: z.string(),
  columnName: z.string(),
  referencedColumnName: z.string(),
  deleteAction: deleteActionSchema,
});

type UserForeignKey = z.infer<typeof foreignKeySchema>;

export interface UserReference extends UserForeignKey {
  value: string;
  rowCount: number;
}

// The platform refuses to delete a user who owns stored objects.
const STORAGE_OWNERSHIP: UserForeignKey = {
  schemaName: 'storage',
  tableName: 'objects',
  columnName: 'owner_id',
  referencedColumnName: 'id',
  deleteAction: 'r',
};

/** Resolves with the columns in which at least one row references the user. Takes two requests for any table count. */
export async function fetchUserReferences(
  client: ProjectClient,
  userId: string,
  signal?: AbortSignal,
): Promise<UserReference[]> {
  const foreignKeys = await client.readSql(buildUserForeignKeyQuery(), foreignKeySchema, { signal });
  const columns = [...foreignKeys, STORAGE_OWNERSHIP];
  const countSchema = z.object({ value: z.string().nullable(), rowCount: z.number() });
  const counts = await client.readSql(buildUserReferenceCountQuery(userId, columns), countSchema, { signal });

  return columns.flatMap((column, index) => {
    const { value = null, rowCount = 0 } = counts[index] ?? {};
    return value !== null && rowCount > 0 ? [{ ...column, value, rowCount }] : [];
  });
}
