import { createProviderPage, OAUTH_PROVIDERS } from './oauthProviders';
import type { SettingsPage } from './settingsPage';

const MAX_INT16 = 2 ** 15 - 1;
const MAX_INT32 = 2 ** 31 - 1;

export const EMAIL_PAGE: SettingsPage = {
  id: 'email',
  title: 'Email',
  sections: [
    {
      settings: [
        {
          kind: 'switch',
          key: 'external_email_enabled',
          label: 'Enabled',
          help: 'While this is off, nobody can sign in with an email address.',
        },
        {
          kind: 'switch',
          key: 'mailer_autoconfirm',
          isInverted: true,
          label: 'Confirm email',
          help: 'New users open a link before their first sign-in.',
        },
        {
          kind: 'switch',
          key: 'mailer_secure_email_change_enabled',
          label: 'Secure email change',
          help: 'Both the old and the new address confirm a change.',
        },
        { kind: 'integer', key: 'password_min_length', label: 'Minimum password length', min: 6, max: MAX_INT16 },
        { kind: 'integer', key: 'mailer_otp_length', label: 'Digits in an email code', min: 6, max: 10 },
        { kind: 'integer', key: 'mailer_otp_exp', label: 'Seconds until a code expires', min: 1, max: MAX_INT32 },
      ],
    },
    {
      title: 'Your own SMTP server',
      settings: [
        {
          kind: 'text',
          format: 'host',
          key: 'smtp_host',
          label: 'Host',
          help: "Without a host, Supabase's built-in sender mails only members of your organization, twice an hour.",
        },
        { kind: 'text', format: 'port', key: 'smtp_port', label: 'Port' },
        { kind: 'text', key: 'smtp_user', label: 'Username' },
        { kind: 'secret', key: 'smtp_pass', label: 'Password' },
        { kind: 'text', format: 'email', key: 'smtp_admin_email', label: 'Sender address' },
        { kind: 'text', key: 'smtp_sender_name', label: 'Sender name', isDisplayName: true },
        { kind: 'integer', key: 'rate_limit_email_sent', label: 'Emails an hour', min: 1, max: MAX_INT32 },
        {
          kind: 'integer',
          key: 'smtp_max_frequency',
          label: 'Seconds between emails to a user',
          min: 0,
          max: MAX_INT16,
        },
      ],
    },
  ],
  prerequisite: {
    key: 'smtp_host',
    requiredKeys: ['smtp_port', 'smtp_user', 'smtp_pass', 'smtp_admin_email'],
    message: 'Your own SMTP server needs this.',
  },
};

export const SIGN_UP_PAGE: SettingsPage = {
  id: 'sign-up',
  title: 'Sign-ups and redirects',
  sections: [
    {
      settings: [
        {
          kind: 'switch',
          key: 'disable_signup',
          isInverted: true,
          label: 'Allow new users',
          help: 'While this is off, only existing and invited users can sign in.',
        },
        {
          kind: 'switch',
          key: 'external_anonymous_users_enabled',
          label: 'Anonymous sign-ins',
          help: 'Anonymous users get the authenticated role, so check your policies first.',
        },
        {
          kind: 'text',
          format: 'url',
          isRequired: true,
          key: 'site_url',
          label: 'Site URL',
          help: 'Where links in emails lead by default.',
        },
        {
          kind: 'list',
          key: 'uri_allow_list',
          label: 'Redirect URLs',
          help: 'One on each line. Wildcards such as https://*.example.com/** work.',
        },
      ],
    },
  ],
};

export const SETTINGS_PAGES = [EMAIL_PAGE, SIGN_UP_PAGE, ...OAUTH_PROVIDERS.map(createProviderPage)];

export function getSettingsPage(pageId: string): SettingsPage {
  const page = SETTINGS_PAGES.find(({ id }) => id === pageId);
  if (!page) throw new Error(`No settings page has the id "${pageId}"`);
  return page;
}
