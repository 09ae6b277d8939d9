import type { AuthConfig } from '../../../api/authConfig';
import { buildConfigPatch, createSettingsSchema, getInitialValues, type SettingValues } from '../settingsForm';
import { getSettingsPage, SETTINGS_PAGES } from '../settingsPages';

const GITHUB_CONFIG = { external_github_enabled: true, external_github_client_id: 'a', external_github_secret: true };

function submitPage(pageId: string, config: AuthConfig, edits: SettingValues) {
  const page = getSettingsPage(pageId);
  const values = { ...getInitialValues(page, config), ...edits };
  const issues = createSettingsSchema(page, config).safeParse(values).error?.issues ?? [];
  return { patch: buildConfigPatch(page, config, values), invalidKeys: issues.map(({ path }) => path[0]) };
}

describe('the patch', () => {
  it('is empty for every untouched page of an unconfigured project', () => {
    expect(SETTINGS_PAGES.flatMap(({ id }) => Object.keys(submitPage(id, {}, {}).patch))).toEqual([]);
  });

  it('omits a stored secret when another field changes', () => {
    const { patch } = submitPage('github', GITHUB_CONFIG, { external_github_client_id: 'b' });

    expect(patch).toEqual({ external_github_client_id: 'b' });
  });

  it('does not replace a stored secret with whitespace', () => {
    expect(submitPage('github', GITHUB_CONFIG, { external_github_secret: ' ' }).patch).toEqual({});
  });

  it('trims a pasted secret', () => {
    const { patch } = submitPage('github', GITHUB_CONFIG, { external_github_secret: 'new\n' });

    expect(patch).toEqual({ external_github_secret: 'new' });
  });

  it('turns autoconfirm on when "Confirm email" is switched off', () => {
    const { patch } = submitPage('email', { mailer_autoconfirm: false }, { mailer_autoconfirm: false });

    expect(patch).toEqual({ mailer_autoconfirm: true });
  });

  it('has the SMTP port as a string and other numbers as numbers', () => {
    const { patch } = submitPage('email', {}, { smtp_port: '465', mailer_otp_length: ' 8' });

    expect(patch).toEqual({ smtp_port: '465', mailer_otp_length: 8 });
  });

  it('clears the sender address with null', () => {
    const { patch } = submitPage('email', { smtp_admin_email: 'a@example.com' }, { smtp_admin_email: '' });

    expect(patch).toEqual({ smtp_admin_email: null });
  });

  it('joins redirect URLs typed on lines or with commas', () => {
    const { patch } = submitPage('sign-up', {}, { uri_allow_list: 'shop://a\n\nhttps://b.test, https://c.test\n' });

    expect(patch).toEqual({ uri_allow_list: 'shop://a,https://b.test,https://c.test' });
  });
});

describe('validation', () => {
  it.each([
    ['github', ['external_github_client_id', 'external_github_secret']],
    ['apple', ['external_apple_client_id']],
    ['keycloak', ['external_keycloak_client_id', 'external_keycloak_secret', 'external_keycloak_url']],
  ])('requires the credentials of %s to enable it', (id, expectedKeys) => {
    expect(submitPage(id, {}, { [`external_${id}_enabled`]: true }).invalidKeys).toEqual(expectedKeys);
  });

  it('accepts a stored secret when a provider is enabled again', () => {
    const config = { ...GITHUB_CONFIG, external_github_enabled: false };

    expect(submitPage('github', config, { external_github_enabled: true }).invalidKeys).toEqual([]);
  });

  it('refuses to clear the client id of an enabled provider', () => {
    const { invalidKeys } = submitPage('github', GITHUB_CONFIG, { external_github_client_id: '' });

    expect(invalidKeys).toEqual(['external_github_client_id']);
  });

  it('ignores stored values that were not edited', () => {
    const config = { smtp_host: 'relay.test', mailer_otp_length: 4 };

    expect(submitPage('email', config, { external_email_enabled: true }).invalidKeys).toEqual([]);
  });

  it.each([
    ['email', 'mailer_otp_exp', '3.600'],
    ['email', 'mailer_otp_length', '11'],
    ['email', 'smtp_port', '70000'],
    ['email', 'smtp_host', 'smtp.example.com:587'],
    ['email', 'smtp_admin_email', 'Shop <a@example.com>'],
    ['sign-up', 'site_url', 'example.com'],
    ['sign-up', 'site_url', 'https://a.test,https://b.test'],
  ])('on the %s page, refuses %s = %s', (pageId, key, text) => {
    expect(submitPage(pageId, {}, { [key]: text }).invalidKeys).toContain(key);
  });
});
