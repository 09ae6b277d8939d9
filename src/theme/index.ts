export { getTint, type ColorName } from './colors';
export { createStyles, useTheme } from './theme';
export * from './tokens';
export * from './typography';
