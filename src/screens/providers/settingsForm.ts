import { z } from 'zod';

import type { AuthConfig, AuthConfigPatch } from '../../api/authConfig';
import { formatCount } from '../../format/counts';
import { getPageSettings, type Setting, type SettingsPage } from './settingsPage';

type InputValue = string | boolean;

/** The state of each input, by setting key. */
export type SettingValues = Record<string, InputValue>;

const TEXT_FORMATS = {
  // The scheme of a native app is valid. The platform refuses a comma.
  url: z.string().regex(/^[a-z][a-z\d+.-]*:\/\/[^\s,]*$/i, 'Enter one full address, like https://example.com.'),
  email: z.email('Enter one address, like name@example.com.'),
  host: z.string().regex(/^[^\s/:@]+$/, 'Enter only the host name, like smtp.example.com.'),
  port: z.string().refine((text) => isIntegerInRange(text, 1, 65_535), 'Enter a port from 1 to 65535, like 587.'),
};

function isIntegerInRange(text: string, min: number, max: number): boolean {
  return /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max;
}

function splitList(text: string): string[] {
  return [...new Set(text.split(/[\s,]+/).filter(Boolean))];
}

function getInitialValue(setting: Setting, config: AuthConfig): InputValue {
  const storedText = String(config[setting.key] ?? '');
  switch (setting.kind) {
    case 'switch':
      return Boolean(config[setting.key]) !== Boolean(setting.isInverted);
    case 'secret':
      return '';
    case 'list': {
      const continuation = setting.continuationKey === undefined ? '' : (config[setting.continuationKey] ?? '');
      return splitList(`${storedText},${continuation}`).join('\n');
    }
    default:
      return storedText;
  }
}

function convertToWireValue(setting: Setting, value: InputValue | undefined): AuthConfigPatch[string] {
  if (setting.kind === 'switch') return Boolean(value) !== Boolean(setting.isInverted);
  const text = String(value ?? '').trim();
  if (setting.kind === 'list') return splitList(text).join(',');
  if (setting.kind === 'integer') return /^\d+$/.test(text) ? Number(text) : text;
  // The platform validates '' as an email address, so null clears that field.
  return setting.kind === 'text' && setting.format === 'email' && text === '' ? null : text;
}

export function getInitialValues(page: SettingsPage, config: AuthConfig): SettingValues {
  return Object.fromEntries(getPageSettings(page).map((setting) => [setting.key, getInitialValue(setting, config)]));
}

export function getEditedSettings(page: SettingsPage, config: AuthConfig, values: Partial<SettingValues>): Setting[] {
  return getPageSettings(page).filter(
    (setting) =>
      convertToWireValue(setting, values[setting.key]) !==
      convertToWireValue(setting, getInitialValue(setting, config)),
  );
}

export function buildConfigPatch(page: SettingsPage, config: AuthConfig, values: SettingValues): AuthConfigPatch {
  return Object.fromEntries(
    getEditedSettings(page, config, values).map((setting) => [
      setting.key,
      convertToWireValue(setting, values[setting.key]),
    ]),
  );
}

function findFormatError(setting: Setting, text: string): string | undefined {
  if (setting.kind === 'integer' && !isIntegerInRange(text, setting.min, setting.max)) {
    return `Enter a whole number from ${setting.min} to ${formatCount(setting.max)}, in digits only.`;
  }
  if (setting.kind !== 'text' || !setting.format || (text === '' && !setting.isRequired)) return undefined;
  return TEXT_FORMATS[setting.format].safeParse(text).error?.issues[0]?.message;
}

/** Returns the required keys without a value. A gap that the stored configuration already has blocks no other edit. */
function findMissingKeys(page: SettingsPage, config: AuthConfig, values: SettingValues): string[] {
  if (!page.prerequisite) return [];
  const { key, requiredKeys } = page.prerequisite;
  const patch = buildConfigPatch(page, config, values);
  const savedConfig = { ...config, ...patch };
  if (!savedConfig[key]) return [];
  return requiredKeys.filter((requiredKey) => !savedConfig[requiredKey] && (!config[key] || requiredKey in patch));
}

/** Validates edited settings only, since the platform may hold values that this form would refuse. */
export function createSettingsSchema(page: SettingsPage, config: AuthConfig): z.ZodType<SettingValues, SettingValues> {
  return z.record(z.string(), z.union([z.string(), z.boolean()])).superRefine((values, context) => {
    for (const setting of getEditedSettings(page, config, values)) {
      const message = findFormatError(setting, String(values[setting.key]).trim());
      if (message) context.addIssue({ code: 'custom', path: [setting.key], message });
    }
    for (const key of findMissingKeys(page, config, values)) {
      context.addIssue({ code: 'custom', path: [key], message: page.prerequisite?.message });
    }
  });
}
