export const MAX_SHORT_TEXT_LENGTH = 120;
export const MAX_LONG_TEXT_LENGTH = 1_000;
export const MAX_COMMENT_LENGTH = 2_000;
export const MAX_DEFECT_COUNT = 100;
export const MAX_PHOTO_COUNT = 200;
export const MAX_PHOTO_BYTES = 5_000_000;
export const MAX_AMOUNT_CENTS = 1_000_000_000_000;
export const MAX_ODOMETER_KM = 2_000_000;
