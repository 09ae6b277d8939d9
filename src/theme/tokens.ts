export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { tile: 9, code: 12, field: 14, card: 20, sheet: 30, capsule: 999 } as const;

export const size = {
  touchTarget: 44,
  listRow: 58,
  gridRow: 40,
  field: 44,
  button: 50,
  chip: 32,
  tile: 32,
  tabBar: 62,
  maxContentWidth: 720,
} as const;

export const iconSize = { dot: 8, small: 12, inline: 16, regular: 20, large: 24, hero: 30 } as const;

export const opacity = { pressed: 0.6, disabled: 0.4 } as const;

export const durationMs = { stateChange: 200 } as const;

/** Font scale limit for controls whose height is fixed: header, tab bar, grid cells. */
export const MAX_COMPACT_FONT_SCALE = 1.3;
