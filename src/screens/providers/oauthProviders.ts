import type { IconName } from '../../components/Icon';
import type { Setting, SettingsPage } from './settingsPage';

export interface OAuthProvider {
  id: string;
  name: string;
  icon?: IconName;
  /** Accepts ID tokens from native apps, each with its own client id, and then needs no secret. */
  hasNativeSignIn?: boolean;
  url?: { label: string; help: string; isRequired?: boolean };
}

export const OAUTH_PROVIDERS: OAuthProvider[] = [
  { id: 'apple', name: 'Apple', icon: 'logo-apple', hasNativeSignIn: true },
  {
    id: 'azure',
    name: 'Azure',
    icon: 'logo-microsoft',
    url: { label: 'Tenant URL', help: 'Leave it empty to accept any Microsoft account.' },
  },
  { id: 'bitbucket', name: 'Bitbucket', icon: 'logo-bitbucket' },
  { id: 'discord', name: 'Discord', icon: 'logo-discord' },
  { id: 'facebook', name: 'Facebook', icon: 'logo-facebook' },
  { id: 'figma', name: 'Figma', icon: 'logo-figma' },
  { id: 'github', name: 'GitHub', icon: 'logo-github' },
  {
    id: 'gitlab',
    name: 'GitLab',
    icon: 'logo-gitlab',
    url: { label: 'Self-hosted URL', help: 'Leave it empty for gitlab.com.' },
  },
  { id: 'google', name: 'Google', icon: 'logo-google', hasNativeSignIn: true },
  { id: 'kakao', name: 'Kakao' },
  {
    id: 'keycloak',
    name: 'Keycloak',
    url: { label: 'Realm URL', help: 'Such as https://sso.example.com/realms/shop.', isRequired: true },
  },
  { id: 'linkedin_oidc', name: 'LinkedIn', icon: 'logo-linkedin' },
  { id: 'notion', name: 'Notion' },
  { id: 'slack_oidc', name: 'Slack', icon: 'logo-slack' },
  { id: 'slack', name: 'Slack (legacy)', icon: 'logo-slack' },
  { id: 'spotify', name: 'Spotify' },
  { id: 'twitch', name: 'Twitch', icon: 'logo-twitch' },
  { id: 'twitter', name: 'Twitter (OAuth 1.0a)', icon: 'logo-twitter' },
  {
    id: 'workos',
    name: 'WorkOS',
    url: { label: 'WorkOS URL', help: 'Usually https://api.workos.com.', isRequired: true },
  },
  { id: 'x', name: 'X', icon: 'logo-x' },
  { id: 'zoom', name: 'Zoom' },
];

function createCredentialSettings({ id, hasNativeSignIn, url }: OAuthProvider): Setting[] {
  const clientIdKey = `external_${id}_client_id`;
  const settings: Setting[] = [
    hasNativeSignIn
      ? {
          kind: 'list',
          key: clientIdKey,
          continuationKey: `external_${id}_additional_client_ids`,
          label: 'Client IDs',
          help: 'One on each line: the web client first, then your native apps.',
        }
      : { kind: 'text', key: clientIdKey, label: 'Client ID' },
    { kind: 'secret', key: `external_${id}_secret`, label: 'Client secret' },
  ];
  if (url) settings.push({ kind: 'text', format: 'url', key: `external_${id}_url`, label: url.label, help: url.help });
  return settings;
}

function createOptionSettings({ id }: OAuthProvider): Setting[] {
  const settings: Setting[] = [];
  if (id !== 'workos') {
    settings.push({
      kind: 'switch',
      key: `external_${id}_email_optional`,
      label: 'Email is optional',
      help: 'Let people in when the provider shares no email address.',
    });
  }
  if (id === 'google') {
    settings.push({
      kind: 'switch',
      key: 'external_google_skip_nonce_check',
      label: 'Skip nonce check',
      help: "Less secure. Only for native apps that can't pass a nonce.",
    });
  }
  return settings;
}

export function createProviderPage(provider: OAuthProvider): SettingsPage {
  const { id, name, hasNativeSignIn, url } = provider;
  const enabledKey = `external_${id}_enabled`;
  const requiredFields = ['client_id', ...(hasNativeSignIn ? [] : ['secret']), ...(url?.isRequired ? ['url'] : [])];
  const help = `While this is off, nobody can sign in with ${name}.`;

  return {
    id,
    title: name,
    hasCallbackUrl: true,
    sections: [
      {
        settings: [
          { kind: 'switch', key: enabledKey, label: 'Enabled', help },
          ...createCredentialSettings(provider),
          ...createOptionSettings(provider),
        ],
      },
    ],
    prerequisite: {
      key: enabledKey,
      requiredKeys: requiredFields.map((field) => `external_${id}_${field}`),
      message: `${name} needs this while it is enabled.`,
    },
  };
}
