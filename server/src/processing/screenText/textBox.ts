import type { Size } from './rgbImage.js';

/** A rectangle around one row of text, in pixels, rotated by `angle` radians about its centre. */
export interface TextBox extends Size {
  centerX: number;
  centerY: number;
  angle: number;
}

/** One row of text as it was read in one frame. */
export interface TextRow {
  box: TextBox;
  text: string;
  /** The mean probability of the characters, from 0 to 1. */
  confidence: number;
  /** The probability of the least certain character. */
  minConfidence: number;
  /** The probability of the first identified character. */
  firstConfidence: number;
}

/** A reading whose every character is this probable is taken at face value. */
export const CERTAIN_CONFIDENCE = 0.9;

const getLeft = (box: TextBox) => box.centerX - box.width / 2;
const getRight = (box: TextBox) => box.centerX + box.width / 2;

/** Returns the width that the boxes share, which is negative when there is a gap between them. */
export function getHorizontalOverlap(first: TextBox, second: TextBox): number {
  return Math.min(getRight(first), getRight(second)) - Math.max(getLeft(first), getLeft(second));
}

export function isSameRow(first: TextBox, second: TextBox): boolean {
  return Math.abs(first.centerY - second.centerY) < Math.min(first.height, second.height) / 2;
}

export function isSamePosition(first: TextBox, second: TextBox): boolean {
  const overlap = getHorizontalOverlap(first, second);
  return isSameRow(first, second) && overlap > Math.min(first.width, second.width) / 2;
}

export function isInside(inner: TextBox, outer: TextBox): boolean {
  return inner.width < outer.width && isSamePosition(inner, outer);
}

/** Returns the upright box that spans two boxes of one row. */
export function mergeBoxes(first: TextBox, second: TextBox): TextBox {
  const left = Math.min(getLeft(first), getLeft(second));
  const right = Math.max(getRight(first), getRight(second));
  const top = Math.min(first.centerY - first.height / 2, second.centerY - second.height / 2);
  const bottom = Math.max(first.centerY + first.height / 2, second.centerY + second.height / 2);
  return {
    centerX: (left + right) / 2,
    centerY: (top + bottom) / 2,
    width: right - left,
    height: bottom - top,
    angle: 0,
  };
}
