export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { small: 10, card: 14, panel: 20, pill: 999 } as const;

/** Minimum control sizes in points; "riding" controls are pressed with gloves on. */
export const TOUCH_SIZE = { regular: 48, riding: 56 } as const;

export const PRESSED_OPACITY = 0.7;
export const FLOATING_SHADOW = "0 2px 8px rgba(15, 23, 42, 0.22)";

/** The widest that a column of text and cards grows on a tablet. */
export const MAX_CONTENT_WIDTH = 640;
