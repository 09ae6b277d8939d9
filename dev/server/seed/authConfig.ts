import type { Project } from '../state';
import { UNUSED_AUTH_SETTINGS } from './unusedAuthSettings';

export type AuthConfig = Record<string, string | number | boolean | null>;

const PROVIDER_IDS =
  `apple azure bitbucket discord facebook figma github gitlab google kakao keycloak linkedin_oidc notion
  slack slack_oidc spotify twitch twitter workos x zoom`.split(/\s+/);

const PROVIDER_DEFAULTS = PROVIDER_IDS.flatMap((id) => [
  [`external_${id}_enabled`, false],
  [`external_${id}_client_id`, null],
  [`external_${id}_secret`, null],
  ...(id === 'workos' ? [] : [[`external_${id}_email_optional`, false]]),
]);

const DEFAULT_CONFIG: AuthConfig = {
  ...UNUSED_AUTH_SETTINGS,
  ...Object.fromEntries(PROVIDER_DEFAULTS),
  external_apple_additional_client_ids: null,
  external_google_additional_client_ids: null,
  external_google_skip_nonce_check: false,
  external_azure_url: null,
  external_gitlab_url: null,
  external_keycloak_url: null,
  external_workos_url: null,
  external_email_enabled: true,
  external_anonymous_users_enabled: false,
  disable_signup: false,
  site_url: 'http://localhost:3000',
  uri_allow_list: '',
  mailer_autoconfirm: false,
  mailer_secure_email_change_enabled: true,
  mailer_otp_exp: 3600,
  mailer_otp_length: 6,
  password_min_length: 6,
  rate_limit_email_sent: 2,
  smtp_host: null,
  smtp_port: null,
  smtp_user: null,
  smtp_pass: null,
  smtp_admin_email: null,
  smtp_sender_name: null,
  smtp_max_frequency: 60,
};

const SHOP_CONFIG: AuthConfig = {
  external_apple_enabled: true,
  external_apple_client_id: 'com.example.northwind',
  external_github_enabled: true,
  external_github_client_id: 'Ov23liNorthwindShop1',
  external_github_secret: 'stand-in-github-secret',
  external_google_enabled: true,
  external_google_client_id: '4821-web.apps.example.com',
  external_google_additional_client_ids: '4821-ios.apps.example.com',
  external_google_secret: 'stand-in-google-secret',
  external_anonymous_users_enabled: true,
  site_url: 'https://shop.example.com',
  uri_allow_list: 'https://shop.example.com/**,northwind://auth',
  password_min_length: 10,
  rate_limit_email_sent: 30,
  smtp_host: 'smtp.example.com',
  smtp_port: '587',
  smtp_user: 'northwind',
  smtp_pass: 'stand-in-smtp-password',
  smtp_admin_email: 'hello@example.com',
  smtp_sender_name: 'Northwind',
};

export function createSeedAuthConfig({ seedName }: Project): AuthConfig {
  return { ...DEFAULT_CONFIG, ...(seedName === 'shop' && SHOP_CONFIG) };
}
