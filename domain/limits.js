export const MAX_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 500;
export const MAX_LASER_NOTE_LENGTH = 200;
export const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 8;
/** bcrypt ignores input beyond 72 bytes. */
export const MAX_PASSWORD_BYTES = 72;

/** Minimum side of a rectangle, as a fraction of the image side. */
export const MIN_RECT_SIDE = 0.05;
export const MAX_PHOTO_BYTES = 15 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 50_000_000;

export const MAX_TREATMENT_COUNT = 20;
export const MAX_PRIOR_TREATMENT_COUNT = 100;
export const MIN_GOAL_FADE_PCT = 10;
export const MAX_GOAL_FADE_PCT = 99;
export const MAX_COST_MINOR = 100_000_000_000;

export const FREE_TATTOO_COUNT = 1;
export const MAX_TATTOO_COUNT = 1000;
export const MAX_SESSION_COUNT = 500;
export const MAX_LEDGER_ENTRY_COUNT = 5000;
