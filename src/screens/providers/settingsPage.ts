interface BaseSetting {
  /** The field of the platform's auth configuration. */
  key: string;
  label: string;
  help?: string;
}

interface SwitchSetting extends BaseSetting {
  kind: 'switch';
  /** The switch is on when the field is false. */
  isInverted?: boolean;
}

interface TextSetting extends BaseSetting {
  kind: 'text';
  format?: 'url' | 'email' | 'host' | 'port';
  isRequired?: boolean;
  /** Takes any script, so it needs the user's own keyboard. */
  isDisplayName?: boolean;
}

interface IntegerSetting extends BaseSetting {
  kind: 'integer';
  min: number;
  max: number;
}

/** Comma-separated on the wire, and one item a line in the form. */
interface ListSetting extends BaseSetting {
  kind: 'list';
  /** A field in which the platform returns the items after the first. All items are written to `key`. */
  continuationKey?: string;
}

/** Write-only: the input starts empty, and an empty input keeps the stored secret. */
interface SecretSetting extends BaseSetting {
  kind: 'secret';
}

export type Setting = SwitchSetting | TextSetting | IntegerSetting | ListSetting | SecretSetting;

/** One form over a part of the auth configuration. */
export interface SettingsPage {
  id: string;
  title: string;
  sections: { title?: string; settings: Setting[] }[];
  /** While the setting `key` is on or filled in, each of `requiredKeys` needs a value. */
  prerequisite?: { key: string; requiredKeys: string[]; message: string };
  hasCallbackUrl?: boolean;
}

export function getPageSettings(page: SettingsPage): Setting[] {
  return page.sections.flatMap((section) => section.settings);
}
