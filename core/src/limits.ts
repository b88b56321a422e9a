export const NAME_MAX_CHARS = 60;
export const ROUTE_MAX_POINTS = 2000;
export const TRACK_MAX_S = 24 * 60 * 60;

export const EMAIL_MAX_CHARS = 254;
export const PASSWORD_MIN_CHARS = 8;
/** bcrypt ignores whatever follows. */
export const PASSWORD_MAX_BYTES = 72;
