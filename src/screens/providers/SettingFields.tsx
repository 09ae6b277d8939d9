import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, type KeyboardTypeOptions } from 'react-native';

import type { AuthConfig } from '../../api/authConfig';
import { Group } from '../../components/Group';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { space } from '../../theme';
import type { SettingValues } from './settingsForm';
import type { Setting, SettingsPage } from './settingsPage';

const KEYBOARD_TYPES = { url: 'url', host: 'url', email: 'email-address', port: 'number-pad' } as const;

interface SettingProps {
  control: Control<SettingValues>;
  setting: Setting;
}

/** Without a `keyboardType` the input uses the code keyboard, on which iOS does not turn `--` into a dash. */
function getKeyboardProps(setting: Setting): { keyboardType?: KeyboardTypeOptions } {
  if (setting.kind === 'integer') return { keyboardType: 'number-pad' };
  if (setting.kind !== 'text') return {};
  if (setting.isDisplayName) return { keyboardType: 'default' };
  return setting.format ? { keyboardType: KEYBOARD_TYPES[setting.format] } : {};
}

function SettingSwitch({ control, setting }: SettingProps): ReactElement {
  const { value, onChange } = useController({ control, name: setting.key }).field;
  return <SwitchRow title={setting.label} description={setting.help} value={value === true} onChange={onChange} />;
}

function SettingInput({ control, setting, isStored }: SettingProps & { isStored: boolean }): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, isDirty },
  } = useController({ control, name: setting.key });
  const secretProps = setting.kind === 'secret' && {
    secureTextEntry: true,
    placeholder: isStored ? 'Type to replace' : undefined,
    help: isStored ? "Supabase doesn't show a saved secret. Leave this empty to keep it." : undefined,
    trailing: (
      <Text variant="labelStrong" color={isStored ? 'success' : 'onSurfaceMuted'} style={styles.secretStatus}>
        {isStored ? 'Set' : 'Not set'}
      </Text>
    ),
  };

  return (
    <TextField
      isCode
      ref={ref}
      label={setting.label}
      help={setting.help}
      error={error?.message}
      value={String(value)}
      onChangeText={onChange}
      onBlur={onBlur}
      multiline={setting.kind === 'list'}
      borderColor={isDirty ? 'warning' : undefined}
      {...getKeyboardProps(setting)}
      {...secretProps}
    />
  );
}

/** Splits `settings` so that consecutive switches share one card and every input stands alone. */
function groupSwitches(settings: Setting[]): [Setting, ...Setting[]][] {
  const groups: [Setting, ...Setting[]][] = [];
  for (const setting of settings) {
    const lastGroup = groups.at(-1);
    if (setting.kind === 'switch' && lastGroup?.[0].kind === 'switch') lastGroup.push(setting);
    else groups.push([setting]);
  }
  return groups;
}

interface SettingFieldsProps {
  control: Control<SettingValues>;
  section: SettingsPage['sections'][number];
  config: AuthConfig;
}

export function SettingFields({ control, section, config }: SettingFieldsProps): ReactElement {
  return (
    <>
      {section.title !== undefined && (
        <Text role="heading" variant="header" style={styles.heading}>
          {section.title}
        </Text>
      )}
      {groupSwitches(section.settings).map((group) => {
        const [first] = group;
        return first.kind === 'switch' ? (
          <Group key={first.key}>
            {group.map((setting) => (
              <SettingSwitch key={setting.key} control={control} setting={setting} />
            ))}
          </Group>
        ) : (
          <SettingInput key={first.key} control={control} setting={first} isStored={Boolean(config[first.key])} />
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.md, paddingHorizontal: space.xxs },
  secretStatus: { paddingRight: space.md },
});
