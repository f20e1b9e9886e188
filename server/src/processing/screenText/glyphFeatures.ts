import { computeLuma, type RgbImage } from './rgbImage.js';

/** The recogniser emits one time step per this many input columns. */
export const STEP_WIDTH = 8;
export const ROW_HEIGHT = 48;

const CELL_SIDE = 4;
const ORIENTATION_COUNT = 6;
const CELL_ROW_COUNT = ROW_HEIGHT / CELL_SIDE;
const GRADIENT_FEATURE_COUNT = (STEP_WIDTH / CELL_SIDE) * CELL_ROW_COUNT * ORIENTATION_COUNT;
const SAMPLED_CLASS_COUNT = 160;
const FIRST_OTHER_CLASS = 50;
const OTHER_CLASS_STRIDE = 103;
export const FEATURE_COUNT = SAMPLED_CLASS_COUNT + GRADIENT_FEATURE_COUNT;

const MIN_PROBABILITY = 1e-37;

/**
 * Selects the classes whose log-probabilities are features: the blank, the space, ASCII, and others
 * spread over the dictionary. They are linear in the recogniser's 120 hidden features, so they
 * describe a shape even when no class fits it.
 */
export function selectFeatureClasses(dictionary: string[]): number[] {
  const asciiClasses = dictionary.flatMap((entry, index) =>
    /^[!-~°]$/.test(entry) ? index + 1 : [],
  );
  const otherClasses = Array.from(
    { length: SAMPLED_CLASS_COUNT },
    (_value, index) => FIRST_OTHER_CLASS + index * OTHER_CLASS_STRIDE,
  );
  return [0, dictionary.length + 1, ...asciiClasses, ...otherClasses].slice(0, SAMPLED_CLASS_COUNT);
}

/** Returns FEATURE_COUNT values per time step, from a row's image and the recogniser's output. */
export function extractGlyphFeatures(
  row: RgbImage,
  output: Float32Array,
  featureClasses: number[],
): Float32Array {
  const stepCount = row.width / STEP_WIDTH;
  const classCount = output.length / stepCount;
  const histograms = computeGradientHistograms(row);
  const features = new Float32Array(stepCount * FEATURE_COUNT);

  for (let step = 0; step < stepCount; step++) {
    const logs = featureClasses.map((index) =>
      Math.log((output[step * classCount + index] ?? 0) + MIN_PROBABILITY),
    );
    const meanLog = logs.reduce((sum, value) => sum + value) / logs.length;
    features.set(
      logs.map((value) => value - meanLog),
      step * FEATURE_COUNT,
    );
    features.set(
      histograms.subarray(step * GRADIENT_FEATURE_COUNT, (step + 1) * GRADIENT_FEATURE_COUNT),
      step * FEATURE_COUNT + SAMPLED_CLASS_COUNT,
    );
  }
  return features;
}

/** Histograms of oriented gradients, cell column by cell column. They ignore the text's colour. */
function computeGradientHistograms(row: RgbImage): Float32Array {
  const { width, height } = row;
  const luma = computeLuma(row);
  const histograms = new Float32Array((width / STEP_WIDTH) * GRADIENT_FEATURE_COUNT);
  const addToHistogram = (index: number, value: number) =>
    (histograms[index] = (histograms[index] ?? 0) + value);

  for (let y = 1; y < height - 1; y++) {
    for (let x = 1; x < width - 1; x++) {
      const index = y * width + x;
      const gradientX = (luma[index + 1] ?? 0) - (luma[index - 1] ?? 0);
      const gradientY = (luma[index + width] ?? 0) - (luma[index - width] ?? 0);
      const magnitude = Math.sqrt(gradientX * gradientX + gradientY * gradientY);
      const orientation = (Math.atan2(gradientY, gradientX) / Math.PI + 1) * ORIENTATION_COUNT;
      const bin = Math.floor(orientation);
      const cell = Math.floor(x / CELL_SIDE) * CELL_ROW_COUNT + Math.floor(y / CELL_SIDE);
      addToHistogram(
        cell * ORIENTATION_COUNT + (bin % ORIENTATION_COUNT),
        magnitude * (1 - orientation + bin),
      );
      addToHistogram(
        cell * ORIENTATION_COUNT + ((bin + 1) % ORIENTATION_COUNT),
        magnitude * (orientation - bin),
      );
    }
  }
  const mean = histograms.reduce((sum, value) => sum + value) / histograms.length;
  return histograms.map((value) => Math.sqrt(value / (mean + 1)));
}
