import { randomUUID } from 'node:crypto';

import { startTestProject, type TestProject } from '../../../../test/projectClient';
import { hasUnknownOutcome } from '../../../api/apiError';
import * as authAdmin from '../../../api/authAdmin';
import { fetchUser, fetchUserPage, fetchUserReferences } from '../../../api/users';
import { throwAuthRefusal } from '../authRefusals';
import { deleteUserOrExplain, fetchUserDeletionMessage } from '../userDeletion';

let project: TestProject;
let userId: string;
let email: string;

beforeAll(async () => {
  project = await startTestProject();
  await project.executeSql(`
    create table "Ship ""Log""" ("ownerId" uuid references auth.users);
    create table notes (author_id uuid references auth.users on delete set null);
    create table visits (user_id uuid references auth.users on delete cascade, year int) partition by list (year);
    create table visits_2026 partition of visits default;
    create table profiles (id uuid primary key references auth.users on delete cascade);
    create table invoices (profile_id uuid references profiles on delete cascade);
    insert into storage.buckets (id, name) values ('files', 'files');`);
});

beforeEach(async () => {
  email = `${randomUUID()}@example.com`;
  userId = await authAdmin.createUser(project.client, { email, password: 'correct horse', isConfirmed: false });
  project.standIn.state.authConfigChanges = { [project.client.ref]: { smtp_host: 'smtp.example.com' } };
  project.standIn.state.sentMails = [];
});

afterEach(() => project.standIn.clearFaults());

afterAll(() => project.standIn.close());

const fetchTestUser = () => fetchUser(project.client, userId);
const sendRecovery = () => authAdmin.sendRecoveryEmail(project.client, email).catch(throwAuthRefusal);

async function insertFactor(secret = 'secret') {
  const [{ id }] = await project.executeSql(
    `insert into auth.mfa_factors (user_id, factor_type, status, secret, created_at, updated_at)
     values ($1, 'totp', 'verified', $2, now(), now()) returning id`,
    [userId, secret],
  );
  return id;
}

describe('user detail', () => {
  it('keeps every digit of a large number in the metadata', async () => {
    const metadata = '{"ledger": 12345678901234567891}';
    await project.executeSql('update auth.users set raw_user_meta_data = $2 where id = $1', [userId, metadata]);

    expect(await fetchTestUser()).toMatchObject({ userMetadata: metadata });
  });

  it('is null for an unknown id', async () => {
    expect(await fetchUser(project.client, randomUUID())).toBeNull();
  });

  it('transfers no password hash, token or MFA secret', async () => {
    await insertFactor('SENSITIVE');
    await project.executeSql(
      `update auth.users set encrypted_password = $2, recovery_token = $2, confirmation_token = $2,
         reauthentication_token = $2, phone_change_token = $2, email_change_token_new = $2, email_change_token_current = $2
       where id = $1`,
      [userId, 'SENSITIVE'],
    );
    const requestSpy = jest.spyOn(project.client.management, 'request');

    await fetchTestUser();
    await fetchUserPage(project.client, { filter: { searchText: email }, sort: 'newest', cursor: null });

    const responses = await Promise.all(
      requestSpy.mock.calls.map(([request]) => project.client.management.send(request)),
    );
    requestSpy.mockRestore();
    expect(responses.map(({ text }) => [text.includes(email), text.includes('SENSITIVE')])).toEqual([
      [true, false],
      [true, false],
    ]);
  });
});

describe('commands', () => {
  it('bans for the chosen number of hours', async () => {
    await authAdmin.banUser(project.client, userId, 168);

    const rows = await project.executeSql(
      'select round(extract(epoch from banned_until - now()) / 3600)::int as hour_count from auth.users where id = $1',
      [userId],
    );
    expect(rows).toEqual([{ hour_count: 168 }]);
  });

  it('reports a permanent ban without an end date', async () => {
    await authAdmin.banUser(project.client, userId, authAdmin.PERMANENT_BAN_HOUR_COUNT);

    expect(await fetchTestUser()).toMatchObject({ isBanned: true, banEndsAt: null });
  });

  it('lifts a ban', async () => {
    await authAdmin.banUser(project.client, userId, 1);

    await authAdmin.unbanUser(project.client, userId);

    expect(await fetchTestUser()).toMatchObject({ isBanned: false });
  });

  it('confirms an email address', async () => {
    await authAdmin.confirmUserEmail(project.client, userId);

    expect(await fetchTestUser()).toMatchObject({ isEmailConfirmed: true, isUnconfirmed: false });
  });

  it('removes only the chosen MFA factor', async () => {
    const [removedId, remainingId] = [await insertFactor(), await insertFactor()];

    await authAdmin.deleteMfaFactor(project.client, userId, removedId);

    expect(await fetchTestUser()).toMatchObject({ factors: [{ id: remainingId }] });
  });

  it("signs out all of this user's sessions and nobody else's", async () => {
    const otherUserId = await authAdmin.inviteUser(project.client, 'other@example.com');
    await project.executeSql('insert into auth.sessions (user_id) values ($1), ($1), ($2)', [userId, otherUserId]);

    await authAdmin.deleteUserSessions(project.client, userId);

    expect(await project.executeSql('select user_id from auth.sessions')).toEqual([{ user_id: otherUserId }]);
  });

  it('does not take a Wi-Fi sign-in page for success', async () => {
    project.standIn.addFault({ path: '/admin/users', effect: 'html' });

    await expect(authAdmin.banUser(project.client, userId, 1)).rejects.toMatchObject({ kind: 'invalid_response' });
  });
});

describe('refusals', () => {
  it('names the remaining time when a second recovery link is sent too soon', async () => {
    await sendRecovery();

    await expect(sendRecovery()).rejects.toThrow(/Try again in \d+ s/);
  });

  it('points to SMTP when the hourly mail quota is used up', async () => {
    const mail = { projectRef: project.client.ref, type: 'invite', email, sentAtMs: Date.now() } as const;
    project.standIn.state.sentMails = Array(30).fill(mail);

    await expect(sendRecovery()).rejects.toThrow(/used up its emails for the hour.*SMTP/);
  });

  it('points to SMTP when the built-in sender refuses the address', async () => {
    project.standIn.state.authConfigChanges = {};

    await expect(sendRecovery()).rejects.toThrow(/only mails members of your organization.*SMTP/);
  });

  it('says that the email address is taken', async () => {
    const creation = authAdmin.createUser(project.client, { email, password: '', isConfirmed: true });

    await expect(creation.catch(throwAuthRefusal)).rejects.toThrow('A user with this email address already exists.');
  });

  it('names the table whose foreign key blocks a delete', async () => {
    await project.executeSql('insert into "Ship ""Log""" values ($1)', [userId]);

    await expect(deleteUserOrExplain(project.client, userId)).rejects.toThrow('referenced by Ship "Log" (1 row)');
  });

  it('leaves the outcome of a delete unknown after any other server error', async () => {
    project.standIn.addFault({ path: '/admin/users', effect: 'server_error' });

    expect(await deleteUserOrExplain(project.client, userId).catch(hasUnknownOutcome)).toBe(true);
  });
});

describe('references', () => {
  it('lists a partitioned table once, and no table without a referencing row', async () => {
    await project.executeSql('insert into visits values ($1, 2026), ($1, 2027)', [userId]);

    expect(await fetchUserReferences(project.client, userId)).toMatchObject([
      { schemaName: 'public', tableName: 'visits', columnName: 'user_id', value: userId, rowCount: 2 },
    ]);
  });

  it('says what a delete does to each referencing table', async () => {
    await project.executeSql(`
      insert into visits select '${userId}', 2026 from generate_series(1, 1500);
      insert into notes values ('${userId}');
      insert into storage.objects (bucket_id, name, owner_id) values ('files', 'a.png', '${userId}');`);

    const message = await fetchUserDeletionMessage(project.client, userId);

    expect(message.split('\n').slice(1)).toEqual([
      'Blocks the delete: 1 row in storage.objects.',
      'Deleted too: 1,000+ rows in visits.',
      'Kept, with the link cleared: 1 row in notes.',
    ]);
  });

  it('names the tables that a delete reaches through another table', async () => {
    await project.executeSql('insert into profiles values ($1)', [userId]);

    expect(await fetchUserDeletionMessage(project.client, userId)).toContain(
      'Deleted too: 1 row in profiles, any rows in invoices that point to a deleted row.',
    );
  });

  it('says so when the effects of a delete could not be checked', async () => {
    project.standIn.addFault({ path: '/database/query', effect: 'server_error' });

    expect(await fetchUserDeletionMessage(project.client, userId)).toContain("Couldn't check which rows depend");
  });
});
