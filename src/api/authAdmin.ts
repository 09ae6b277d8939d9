import { z } from 'zod';

import { buildSignOutStatement } from '../sql/users/userDetailQuery';
import type { HttpMethod } from './http';
import type { ProjectClient } from './projectClient';

/** Auth has no permanent ban and no duration unit above the hour. This is 100 years. */
export const PERMANENT_BAN_HOUR_COUNT = 876_000;

const createdUserSchema = z.object({ id: z.string() });

function getUserPath(userId: string): string {
  return `/admin/users/${encodeURIComponent(userId)}`;
}

async function sendAuthRequest(client: ProjectClient, method: HttpMethod, path: string, body?: object): Promise<void> {
  // Parsing the body keeps a captive portal's 200 page from passing as success.
  await client.host.request({ service: 'auth', method, path, body }, z.unknown());
}

export function banUser(client: ProjectClient, userId: string, hourCount: number): Promise<void> {
  return sendAuthRequest(client, 'PUT', getUserPath(userId), { ban_duration: `${hourCount}h` });
}

export function unbanUser(client: ProjectClient, userId: string): Promise<void> {
  return sendAuthRequest(client, 'PUT', getUserPath(userId), { ban_duration: 'none' });
}

export function confirmUserEmail(client: ProjectClient, userId: string): Promise<void> {
  return sendAuthRequest(client, 'PUT', getUserPath(userId), { email_confirm: true });
}

export function deleteUser(client: ProjectClient, userId: string): Promise<void> {
  return sendAuthRequest(client, 'DELETE', getUserPath(userId));
}

export function deleteMfaFactor(client: ProjectClient, userId: string, factorId: string): Promise<void> {
  return sendAuthRequest(client, 'DELETE', `${getUserPath(userId)}/factors/${encodeURIComponent(factorId)}`);
}

export function sendRecoveryEmail(client: ProjectClient, email: string): Promise<void> {
  return sendAuthRequest(client, 'POST', '/recover', { email });
}

export async function deleteUserSessions(client: ProjectClient, userId: string): Promise<void> {
  await client.executeSql(buildSignOutStatement(userId), z.unknown());
}

/** Sends the invitation email and resolves with the user's id. */
export async function inviteUser(client: ProjectClient, email: string): Promise<string> {
  const request = { service: 'auth', method: 'POST', path: '/invite', body: { email } } as const;
  return (await client.host.request(request, createdUserSchema)).id;
}

/** Sends no email. Resolves with the user's id. */
export async function createUser(
  client: ProjectClient,
  { email, password, isConfirmed }: { email: string; password: string; isConfirmed: boolean },
): Promise<string> {
  const body = { email, password: password === '' ? undefined : password, email_confirm: isConfirmed };
  const request = { service: 'auth', method: 'POST', path: '/admin/users', body } as const;
  return (await client.host.request(request, createdUserSchema)).id;
}
