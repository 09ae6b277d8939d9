export { getTint, type ColorName } from './colors';
export { createStyles, useTheme, type Theme } from './theme';
export * from './tokens';
export * from './typography';
