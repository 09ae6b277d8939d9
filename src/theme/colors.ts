export const darkColors = {
  background: '#000000',
  surface: '#14161B',
  surfaceVariant: '#1F232A',
  codeSurface: '#0A0B0E',
  sheetSurface: '#111318',
  outline: '#FFFFFF24',
  outlineVariant: '#FFFFFF17',
  onSurface: '#F2F4F8',
  onSurfaceVariant: '#C7CEDA',
  onSurfaceMuted: '#969EAC',
  primary: '#F2F4F8',
  onPrimary: '#000000',
  accent: '#A9BCF5',
  success: '#43D17A',
  warning: '#F5CE76',
  error: '#FF7068',
  syntaxString: '#8FDCA4',
  syntaxFunction: '#7FD3E6',
  switchThumb: '#FFFFFF',
  backdrop: '#0000009E',
  shadow: '#00000080',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

export const lightColors: Colors = {
  background: '#F7F9FC',
  surface: '#FFFFFF',
  surfaceVariant: '#E8EDF4',
  codeSurface: '#F0F3F8',
  sheetSurface: '#F7F9FC',
  outline: '#101E3026',
  outlineVariant: '#101E301A',
  onSurface: '#101E30',
  onSurfaceVariant: '#33465D',
  onSurfaceMuted: '#526379',
  primary: '#101E30',
  onPrimary: '#FFFFFF',
  accent: '#3447B8',
  success: '#0A6B41',
  warning: '#835000',
  error: '#BC2619',
  syntaxString: '#17693C',
  syntaxFunction: '#0A667A',
  switchThumb: '#FFFFFF',
  backdrop: '#101E3059',
  shadow: '#101E302E',
};

/** Returns the opaque `#RRGGBB` `color` at 15% opacity. */
export function getTint(color: string): string {
  return `${color}26`;
}
