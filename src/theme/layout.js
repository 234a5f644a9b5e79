// Spacing, radii and touch target sizes, in points.

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, screen: 22 };
export const RADII = { thumbnail: 10, card: 16, sheet: 22, full: 999 };
export const TOUCH_TARGET = { standard: 44, driving: 56 };
