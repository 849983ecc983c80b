import sharp from 'sharp';

/** A plain picture, as a sharp pipeline. */
export const picture = (width = 640, height = 480) =>
  sharp({ create: { width, height, channels: 3, background: 'steelblue' } });

export const jpeg = (width, height) => picture(width, height).jpeg().toBuffer();
