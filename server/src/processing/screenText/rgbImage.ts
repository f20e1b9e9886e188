import sharp, { type Sharp } from 'sharp';

export const CHANNEL_COUNT = 3;

export interface Size {
  width: number;
  height: number;
}

/** Interleaved 8-bit RGB pixels, row by row. */
export interface RgbImage extends Size {
  pixels: Uint8Array;
}

/** Returns the largest size of the same shape with at most `maxPixels`, without enlarging. */
export function fitSize({ width, height }: Size, maxPixels: number): Size {
  const scale = Math.min(1, Math.sqrt(maxPixels / (width * height)));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

export function toSharp({ width, height, pixels }: RgbImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: CHANNEL_COUNT } });
}
