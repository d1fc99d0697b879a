export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32} as const;
export const SCREEN_MARGIN = SPACING.xl;

export const RADIUS = {card: 20, sheet: 28, pill: 999} as const;

export const TOUCH_TARGET_SIZE = 48;
export const BUTTON_HEIGHT = 56;
export const ROW_HEIGHT = 56;

export const FLOATING_SHADOW = '0 3px 12px rgba(36, 22, 15, 0.18)';
