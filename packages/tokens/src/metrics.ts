export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 28, xxl: 40 } as const;

export const radii = { small: 6, control: 14, panel: 18, card: 22, sheet: 26, full: 999 } as const;

/** The brand's card shape: two large and two small corners. */
export const leafCorners = {
  borderTopLeftRadius: radii.small,
  borderTopRightRadius: radii.card,
  borderBottomRightRadius: radii.small,
  borderBottomLeftRadius: radii.card,
} as const;

export const sizes = { screenMargin: 16, gridGap: 10, touchTarget: 44, control: 52 } as const;

/** Animation durations in milliseconds. */
export const durations = { short: 160, medium: 240 } as const;
