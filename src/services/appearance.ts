import { Appearance } from 'react-native';

export interface NativeAppearance {
  /** Sets the color scheme of pickers, share sheets and system bars. */
  setColorScheme(appearance: 'system' | 'dark' | 'light'): void;
}

export const systemAppearance: NativeAppearance = {
  setColorScheme: (appearance) => Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
};
