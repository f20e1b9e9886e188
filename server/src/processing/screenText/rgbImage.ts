import sharp, { type Sharp } from 'sharp';

export const CHANNEL_COUNT = 3;

const LUMA_WEIGHTS = { red: 0.3, green: 0.59, blue: 0.11 };
/** Coprime with CHANNEL_COUNT, so that all channels are compared. */
const COMPARISON_STRIDE = 5;
const MAX_COMPRESSION_NOISE = 24;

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

/** Returns the brightness of each pixel, from 0 to 255. */
export function computeLuma({ width, height, pixels }: RgbImage): Float32Array {
  const luma = new Float32Array(width * height);
  for (let index = 0; index < luma.length; index++) {
    const offset = index * CHANNEL_COUNT;
    luma[index] =
      LUMA_WEIGHTS.red * (pixels[offset] ?? 0) +
      LUMA_WEIGHTS.green * (pixels[offset + 1] ?? 0) +
      LUMA_WEIGHTS.blue * (pixels[offset + 2] ?? 0);
  }
  return luma;
}

/** Returns whether two frames of one size differ by no more than compression noise. */
export function isSamePicture(first: RgbImage, second: RgbImage): boolean {
  for (let index = 0; index < first.pixels.length; index += COMPARISON_STRIDE) {
    const difference = (first.pixels[index] ?? 0) - (second.pixels[index] ?? 0);
    if (Math.abs(difference) > MAX_COMPRESSION_NOISE) return false;
  }
  return true;
}
