export const SPACING = { tiny: 4, small: 8, gap: 12, gutter: 14, large: 20 };

export const RADIUS = { chip: 8, input: 10, card: 14, sheet: 24, round: 999 };

export const BUTTON_HEIGHT = 52;
export const TOUCH_TARGET_SIZE = 48;

export const SHADOWS = {
  card: '0 6px 14px rgba(15, 23, 42, 0.05)',
  chip: '0 1px 3px rgba(15, 23, 42, 0.25)',
  floating: '0 8px 20px rgba(15, 23, 42, 0.25)',
};

export const DURATIONS_MS = { imageFade: 150, toast: 180, transition: 220 };
