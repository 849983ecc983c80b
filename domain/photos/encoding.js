export const PHOTO_LONG_SIDE = 1600;
export const PHOTO_QUALITY = 70;
