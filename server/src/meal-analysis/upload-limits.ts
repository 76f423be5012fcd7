export const MAX_BODY_BYTES = 2 * 1024 * 1024;
export const MAX_PHOTO_SIDE_PX = 1024;
