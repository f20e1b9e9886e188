import { CHANNEL_COUNT, type RgbImage, type Size } from './rgbImage.js';
import type { TextBox } from './textBox.js';

/**
 * Returns the content of `box`, upright and scaled to `size`, by bilinear interpolation.
 * Where the box extends past the image, the edge pixels repeat.
 */
export function cropBox(image: RgbImage, box: TextBox, { width, height }: Size): RgbImage {
  const pixels = new Uint8Array(width * height * CHANNEL_COUNT);
  const cos = Math.cos(box.angle);
  const sin = Math.sin(box.angle);
  const rowLength = image.width * CHANNEL_COUNT;
  const source = image.pixels;
  let outputIndex = 0;

  for (let row = 0; row < height; row++) {
    const across = ((row + 0.5) / height - 0.5) * box.height;
    for (let column = 0; column < width; column++) {
      const along = ((column + 0.5) / width - 0.5) * box.width;
      const x = clampCoordinate(box.centerX + along * cos - across * sin - 0.5, image.width - 1);
      const y = clampCoordinate(box.centerY + along * sin + across * cos - 0.5, image.height - 1);
      const topLeft = Math.floor(y) * rowLength + Math.floor(x) * CHANNEL_COUNT;
      const rightWeight = x - Math.floor(x);
      const bottomWeight = y - Math.floor(y);
      for (let index = topLeft; index < topLeft + CHANNEL_COUNT; index++) {
        const below = index + rowLength;
        const top = interpolate(source[index], source[index + CHANNEL_COUNT], rightWeight);
        const bottom = interpolate(source[below], source[below + CHANNEL_COUNT], rightWeight);
        pixels[outputIndex++] = interpolate(top, bottom, bottomWeight) + 0.5;
      }
    }
  }
  return { width, height, pixels };
}

function clampCoordinate(value: number, max: number): number {
  return Math.max(0, Math.min(max, value));
}

function interpolate(from = 0, to = 0, weight: number): number {
  return from + (to - from) * weight;
}
