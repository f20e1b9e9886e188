import { readFile } from 'node:fs/promises';
import { GLYPH_CLASSES } from './glyphClasses.js';
import { FEATURE_COUNT } from './glyphFeatures.js';

/** Little-endian float32 weights, written by scripts/glyphModel. */
export const GLYPH_MODEL_URL = new URL('../../../models/glyphModel.bin', import.meta.url);

/** Each step is classified together with this many steps on either side. */
const CONTEXT_STEP_COUNT = 2;
const INPUT_COUNT = (2 * CONTEXT_STEP_COUNT + 1) * FEATURE_COUNT;
const HIDDEN_COUNT = 64;
export const WEIGHT_COUNT =
  HIDDEN_COUNT * (INPUT_COUNT + 1) + GLYPH_CLASSES.length * (HIDDEN_COUNT + 1);

/** A perceptron with one hidden layer that finds the glyphs of GLYPH_CLASSES in a row of text. */
export class GlyphModel {
  /** Each neuron is a view of `weights`: one weight per input, then the bias. */
  readonly hiddenNeurons: Float32Array[];
  readonly outputNeurons: Float32Array[];

  constructor(readonly weights: Float32Array) {
    if (weights.length !== WEIGHT_COUNT) {
      throw new RangeError(`Glyph model has ${weights.length} weights, expected ${WEIGHT_COUNT}`);
    }
    let offset = 0;
    const takeNeurons = (neuronCount: number, inputCount: number) =>
      Array.from({ length: neuronCount }, () =>
        weights.subarray(offset, (offset += inputCount + 1)),
      );
    this.hiddenNeurons = takeNeurons(HIDDEN_COUNT, INPUT_COUNT);
    this.outputNeurons = takeNeurons(GLYPH_CLASSES.length, HIDDEN_COUNT);
  }

  static async load(): Promise<GlyphModel> {
    return new GlyphModel(new Float32Array(new Uint8Array(await readFile(GLYPH_MODEL_URL)).buffer));
  }

  /** Returns the probabilities of GLYPH_CLASSES at each time step of a row. */
  classifySteps(features: Float32Array): number[][] {
    return splitIntoInputs(features).map((input) => this.runLayers(input).probabilities);
  }

  runLayers(input: Float32Array): { hidden: Float32Array; probabilities: number[] } {
    const hidden = Float32Array.from(this.hiddenNeurons, (neuron) =>
      Math.max(0, computeWeightedSum(neuron, input)),
    );
    const logits = this.outputNeurons.map((neuron) => computeWeightedSum(neuron, hidden));
    const maxLogit = Math.max(...logits);
    const exponentials = logits.map((logit) => Math.exp(logit - maxLogit));
    const total = exponentials.reduce((sum, value) => sum + value);
    return { hidden, probabilities: exponentials.map((value) => value / total) };
  }
}

/** Returns one model input per step. The first and last step repeat as context at the row's ends. */
export function splitIntoInputs(features: Float32Array): Float32Array[] {
  const stepCount = features.length / FEATURE_COUNT;
  const padded = new Float32Array(features.length + 2 * CONTEXT_STEP_COUNT * FEATURE_COUNT);
  for (let index = 0; index * FEATURE_COUNT < padded.length; index++) {
    const step = Math.max(0, Math.min(stepCount - 1, index - CONTEXT_STEP_COUNT));
    padded.set(
      features.subarray(step * FEATURE_COUNT, (step + 1) * FEATURE_COUNT),
      index * FEATURE_COUNT,
    );
  }
  return Array.from({ length: stepCount }, (_value, step) =>
    padded.subarray(step * FEATURE_COUNT, step * FEATURE_COUNT + INPUT_COUNT),
  );
}

function computeWeightedSum(neuron: Float32Array, input: Float32Array): number {
  return computeDotProduct(neuron, input) + (neuron[input.length] ?? 0);
}

/** `second` has an even length, which two independent sums exploit, and `first` is no shorter. */
export function computeDotProduct(first: Float32Array, second: Float32Array): number {
  let evenSum = 0;
  let oddSum = 0;
  for (let index = 0; index < second.length; index += 2) {
    evenSum += (first[index] ?? 0) * (second[index] ?? 0);
    oddSum += (first[index + 1] ?? 0) * (second[index + 1] ?? 0);
  }
  return evenSum + oddSum;
}
