export const MAX_PUSH_ITEM_COUNT = 500;
export const MAX_PUSH_BYTES = 10 * 1024 * 1024;
export const MAX_NAME_LENGTH = 200;
export const MAX_TEXT_LENGTH = 4000;
export const MAX_SIGNATURE_PATH_LENGTH = 100 * 1024;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTO_SIDE_PIXELS = 1600;
export const MAX_STEP_COUNT = 500;
export const MAX_ASSET_TEMPLATE_COUNT = 500;
export const MAX_USER_TEAM_COUNT = 500;
export const MAX_INTERVAL_DAYS = 3660;
export const MIN_PASSWORD_LENGTH = 8;
/** bcrypt ignores input beyond 72 bytes. */
export const MAX_PASSWORD_BYTES = 72;

/** Size of the coordinate space of `svgPath`. */
export const SIGNATURE_WIDTH = 600;
export const SIGNATURE_HEIGHT = 300;
