import type { Size } from './rgbImage.js';
import { computeCovariance, measureRange } from './statistics.js';
import type { TextBox } from './textBox.js';

/** The detector marks a shrunk core of each row, which these "unclip" ratios expand. */
const EXPANSION_RATIOS = { width: 1.9, height: 1.6 };
/** The axis of a region that is less elongated than this says nothing about the text direction. */
const MIN_ELONGATION = 2.5;
const MIN_ANGLE_RADIANS = 0.03;
const MAX_ANGLE_RADIANS = Math.PI / 4;

/** The coordinates of a set of pixels. */
export interface Region {
  xs: number[];
  ys: number[];
}

/** Returns the box of a detected region. `pixelSize` is the size of its pixels in the full image. */
export function fitBox(region: Region, pixelSize: Size): TextBox {
  const xs = region.xs.map((x) => (x + 0.5) * pixelSize.width);
  const ys = region.ys.map((y) => (y + 0.5) * pixelSize.height);
  const angle = estimateAngle({ xs, ys });
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  const along = measureRange(xs.map((x, index) => x * cos + (ys[index] ?? 0) * sin));
  const across = measureRange(xs.map((x, index) => (ys[index] ?? 0) * cos - x * sin));
  const width = along.length + pixelSize.width;
  const height = across.length + pixelSize.height;
  const areaPerHalfPerimeter = (width * height) / (width + height);
  return {
    centerX: along.center * cos - across.center * sin,
    centerY: along.center * sin + across.center * cos,
    width: width + EXPANSION_RATIOS.width * areaPerHalfPerimeter,
    height: height + EXPANSION_RATIOS.height * areaPerHalfPerimeter,
    angle,
  };
}

/** Returns the direction of the principal axis, or 0 when the text is not clearly tilted. */
function estimateAngle({ xs, ys }: Region): number {
  const varianceX = computeCovariance(xs, xs);
  const varianceY = computeCovariance(ys, ys);
  const covariance = computeCovariance(xs, ys);

  const angle = Math.atan2(2 * covariance, varianceX - varianceY) / 2;
  const totalVariance = varianceX + varianceY;
  const difference = Math.hypot(2 * covariance, varianceX - varianceY);
  const elongation = Math.sqrt((totalVariance + difference) / (totalVariance - difference));
  const isTilted = Math.abs(angle) > MIN_ANGLE_RADIANS && Math.abs(angle) < MAX_ANGLE_RADIANS;
  return isTilted && elongation >= MIN_ELONGATION ? angle : 0;
}
