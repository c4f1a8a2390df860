export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  tile: 20,
};

export const radii = {control: 12, tile: 16, sheet: 24, pill: 999};

export const sizes = {
  touchTarget: 44,
  control: 48,
  scoreButton: 76,
  rail: 96,
  form: 680,
};

export const breakpoints = {
  /** The shorter side of the smallest window with a rail. */
  tablet: 600,
  /** The width from which a screen shows two panes. */
  twoPanes: 1000,
};
