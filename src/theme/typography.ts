import type { TextStyle } from 'react-native';

export const fontFamily = {
  regular: 'IBMPlexSans_400Regular',
  medium: 'IBMPlexSans_500Medium',
  semibold: 'IBMPlexSans_600SemiBold',
  mono: 'JetBrainsMono_400Regular',
  // iOS does not slant a bundled font for `fontStyle`.
  monoItalic: 'JetBrainsMono_400Regular_Italic',
  monoMedium: 'JetBrainsMono_500Medium',
} as const;

/** Advance width of a JetBrains Mono glyph, as a fraction of the font size. */
export const MONO_GLYPH_WIDTH_RATIO = 0.6;

interface TypeStyle extends Pick<TextStyle, 'fontVariant'> {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

function createTypeStyle(family: string, fontSize: number, lineHeight: number): TypeStyle {
  // Ligatures would draw `>=` as one glyph.
  return { fontFamily: family, fontSize, lineHeight, fontVariant: ['no-common-ligatures', 'no-contextual'] };
}

export const typography = {
  hero: createTypeStyle(fontFamily.semibold, 26, 32),
  rootTitle: createTypeStyle(fontFamily.semibold, 22, 28),
  header: createTypeStyle(fontFamily.semibold, 17, 22),
  body: createTypeStyle(fontFamily.regular, 16, 22),
  bodyStrong: createTypeStyle(fontFamily.semibold, 16, 22),
  detail: createTypeStyle(fontFamily.regular, 14, 20),
  detailStrong: createTypeStyle(fontFamily.semibold, 14, 20),
  label: createTypeStyle(fontFamily.regular, 13, 18),
  labelStrong: createTypeStyle(fontFamily.medium, 13, 18),
  pill: createTypeStyle(fontFamily.semibold, 11, 14),
  monoFigure: createTypeStyle(fontFamily.monoMedium, 22, 28),
  monoName: createTypeStyle(fontFamily.monoMedium, 14, 21),
  monoInput: createTypeStyle(fontFamily.mono, 14, 21),
  monoCode: createTypeStyle(fontFamily.mono, 13, 20),
  monoSmall: createTypeStyle(fontFamily.mono, 12, 18),
  monoSmallStrong: createTypeStyle(fontFamily.monoMedium, 12, 18),
};

export type TextVariant = keyof typeof typography;
