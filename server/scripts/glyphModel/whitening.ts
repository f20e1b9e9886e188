import { FEATURE_COUNT } from '../../src/processing/screenText/glyphFeatures.js';
import { computeDotProduct } from '../../src/processing/screenText/glyphModel.js';

/** Added to each variance, so that directions with almost none are not amplified. */
const RIDGE = 0.15;

/** The affine map `rows × (features − mean)`, after which features are nearly uncorrelated. */
interface Whitening {
  mean: Float32Array;
  rows: Float32Array[];
}

/** Adds `scale × source` to the start of `target`. */
export function addScaled(target: Float32Array, source: Float32Array, scale: number): void {
  for (let index = 0; index < source.length; index++) {
    target[index] = (target[index] ?? 0) + scale * (source[index] ?? 0);
  }
}

export function splitIntoSteps(values: Float32Array): Float32Array[] {
  return Array.from({ length: Math.floor(values.length / FEATURE_COUNT) }, (_value, step) =>
    values.subarray(step * FEATURE_COUNT, (step + 1) * FEATURE_COUNT),
  );
}

/** Orthonormalises the unit vectors by Gram-Schmidt, with the covariance as the inner product. */
export function fitWhitening(steps: Float32Array[]): Whitening {
  const mean = new Float32Array(FEATURE_COUNT);
  for (const step of steps) addScaled(mean, step, 1 / steps.length);

  const covariance = splitIntoSteps(new Float32Array(FEATURE_COUNT ** 2));
  covariance.forEach((row, index) => (row[index] = RIDGE));
  for (const step of steps) {
    const centered = step.map((value, index) => value - (mean[index] ?? 0));
    covariance.forEach((row, index) =>
      addScaled(row, centered, (centered[index] ?? 0) / steps.length),
    );
  }

  const basis: { row: Float32Array; image: Float32Array }[] = [];
  for (let index = 0; index < FEATURE_COUNT; index++) {
    const row = new Float32Array(FEATURE_COUNT);
    row[index] = 1;
    for (const other of basis) addScaled(row, other.row, -computeDotProduct(row, other.image));
    const image = Float32Array.from(covariance, (values) => computeDotProduct(values, row));
    const norm = Math.sqrt(computeDotProduct(row, image));
    basis.push({
      row: row.map((value) => value / norm),
      image: image.map((value) => value / norm),
    });
  }
  return { mean, rows: basis.map(({ row }) => row) };
}

export function whitenInPlace(features: Float32Array, { mean, rows }: Whitening): void {
  for (const step of splitIntoSteps(features)) {
    addScaled(step, mean, -1);
    step.set(rows.map((row) => computeDotProduct(row, step)));
  }
}

/** Rewrites a neuron that was trained on whitened features so that it takes the raw features. */
export function foldWhitening(neuron: Float32Array, { mean, rows }: Whitening): void {
  const bias = neuron.subarray(-1);
  for (const stepWeights of splitIntoSteps(neuron)) {
    const whitenedWeights = stepWeights.slice();
    stepWeights.fill(0);
    rows.forEach((row, index) => addScaled(stepWeights, row, whitenedWeights[index] ?? 0));
    bias[0] = (bias[0] ?? 0) - computeDotProduct(stepWeights, mean);
  }
}
