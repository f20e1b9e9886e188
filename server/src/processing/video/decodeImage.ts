import sharp from 'sharp';
import { fitSize, type RgbImage } from '../screenText/rgbImage.js';

const MAX_INPUT_PIXELS = 64_000_000;
const MAX_OUTPUT_PIXELS = 2048 * 2048;
const DECODE_TIMEOUT_SECONDS = 20;

/** Returns the upright pixels of a photo, or undefined when it is corrupt or too large. */
export async function decodeImage(path: string): Promise<RgbImage | undefined> {
  try {
    const image = sharp(path, {
      autoOrient: true,
      failOn: 'none',
      limitInputPixels: MAX_INPUT_PIXELS,
    });
    const { autoOrient: uprightSize } = await image.metadata();
    const { width, height } = fitSize(uprightSize, MAX_OUTPUT_PIXELS);
    const pixels = await image
      .timeout({ seconds: DECODE_TIMEOUT_SECONDS })
      .resize(width, height, { fit: 'fill' })
      // Both black and white text on a transparent background contrast with grey.
      .flatten({ background: 'grey' })
      .toColourspace('srgb')
      .raw()
      .toBuffer();
    return { width, height, pixels };
  } catch {
    return undefined;
  }
}
