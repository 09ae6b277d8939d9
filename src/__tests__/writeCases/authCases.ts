import { confirmAction, getProjectUrl, pressLabel, pressText, PROJECT_REFS, typeText } from '../../../test/renderApp';
import { countRemoval, countRows, matchSql, type App, type WriteCase } from './writeCase';

const USERS_URL = getProjectUrl('auth');
const USER_UPDATE_REQUEST = { method: 'PUT', path: '/admin/users/' };

const countSentMails = ({ standIn }: App) => standIn.state.sentMails.length;
const selectUserId = (email: string) => `(select id from auth.users where email = '${email}')`;

export const AUTH_CASES: WriteCase[] = [
  {
    name: 'an invitation',
    url: getProjectUrl('new-user'),
    request: { path: '/invite' },
    async submit() {
      await typeText('Email', 'sam@example.com');
      await pressLabel('Send invitation');
    },
    countEffects: countSentMails,
    typedText: 'sam@example.com',
  },
  {
    name: 'a new user',
    url: getProjectUrl('new-user'),
    request: { method: 'POST', path: '/admin/users' },
    async submit() {
      await pressText('Create');
      await typeText('Email', 'sam@example.com');
      await typeText('Password', 'correct-horse-battery');
      await pressLabel('Create user');
    },
    countEffects: countRows("auth.users where email = 'sam@example.com'"),
    typedText: 'correct-horse-battery',
  },
  {
    name: 'a ban',
    url: USERS_URL,
    request: USER_UPDATE_REQUEST,
    async submit() {
      await pressText('tomas@example.com');
      await pressText('Ban user');
      await pressLabel('Ban for 24 hours');
    },
    countEffects: countRows("auth.users where email = 'tomas@example.com' and banned_until > now()"),
  },
  {
    name: 'an unban',
    url: USERS_URL,
    request: USER_UPDATE_REQUEST,
    async submit() {
      await pressText('promo77@example.com');
      await pressText('Unban user');
      await pressLabel('Unban');
    },
    countEffects: countRows("auth.users where email = 'promo77@example.com' and banned_until is null"),
  },
  {
    name: 'an email confirmation',
    url: USERS_URL,
    request: USER_UPDATE_REQUEST,
    async submit() {
      await pressText('ines@example.com');
      await pressText('Confirm email');
      await pressLabel('Mark as confirmed');
    },
    countEffects: countRows("auth.users where email = 'ines@example.com' and email_confirmed_at is not null"),
  },
  {
    name: 'a recovery link',
    url: USERS_URL,
    request: { path: '/recover' },
    async submit() {
      await pressText('tomas@example.com');
      await pressText('Send recovery link');
      await pressLabel('Send link');
    },
    countEffects: countSentMails,
  },
  {
    name: 'a sign-out',
    url: USERS_URL,
    request: matchSql('delete from auth.sessions'),
    async submit() {
      await pressText('tomas@example.com');
      await pressText('Sign out everywhere');
      await confirmAction('Sign out');
    },
    countEffects: countRemoval(`auth.sessions where user_id = ${selectUserId('tomas@example.com')}`),
  },
  {
    name: 'a factor removal',
    url: USERS_URL,
    request: { method: 'DELETE', path: '/factors/' },
    async submit() {
      await pressText('mara@example.com');
      await pressLabel('Remove Authenticator app');
      await confirmAction('Remove factor');
    },
    countEffects: countRemoval(`auth.mfa_factors where user_id = ${selectUserId('mara@example.com')}`),
    evidenceText: 'This user has not set up a second factor.',
  },
  {
    name: 'a user delete',
    url: USERS_URL,
    request: { method: 'DELETE', path: '/admin/users/' },
    async submit() {
      await pressText('tomas@example.com');
      await pressLabel('Delete user');
      await confirmAction('Delete for good');
    },
    countEffects: countRemoval("auth.users where email = 'tomas@example.com'"),
    evidenceText: 'This account has been deleted.',
  },
  {
    name: 'provider settings',
    url: getProjectUrl('providers'),
    request: { method: 'PATCH', path: '/config/auth' },
    async submit() {
      await pressText('GitHub');
      await typeText('Client ID', 'typed-client');
      await pressLabel('Save 1 change');
    },
    async countEffects({ standIn }) {
      const response = await fetch(`${standIn.url}/v1/projects/${PROJECT_REFS.storefront}/config/auth`, {
        headers: { Authorization: `Bearer ${standIn.token}` },
      });
      return Number((await response.json()).external_github_client_id === 'typed-client');
    },
    typedText: 'typed-client',
  },
];
