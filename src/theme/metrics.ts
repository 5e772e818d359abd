/** Other distances are multiples of 4. */
export const GUTTER = 24;
export const SECTION_GAP = 14;
export const CARD_PADDING = 16;
export const CARD_RADIUS = 24;
export const CONTROL_RADIUS = 16;
export const BUTTON_HEIGHT = 52;
export const TOUCH_TARGET = 44;
export const CARD_SHADOW = '0 8px 24px rgba(43, 32, 24, 0.07)';

export const PRESSED_SCALE = 0.97;
export const PRESS_SPRING = { damping: 15, stiffness: 400, mass: 1 };
export const ENTER_DURATION_MS = 300;
export const ENTER_STAGGER_MS = 50;
export const RING_DURATION_MS = 500;
