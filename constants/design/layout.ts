/** A 4 dp grid. `lg` is the margin at the screen edge. */
export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = { sm: 6, md: 10, lg: 14, xl: 20, pill: 999 } as const;

export const ICON_SIZES = { xs: 12, sm: 16, md: 20, lg: 24 } as const;

export const MIN_TOUCH_SIZE = 48;

/** Keeps lines readable on tablets and in landscape. */
export const MAX_CONTENT_WIDTH = 640;

export const OPACITIES = { pressed: 0.65, disabled: 0.45 } as const;

export const ANIMATION_DURATION_MS = 180;
