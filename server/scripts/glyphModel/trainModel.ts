import {
  GlyphModel,
  splitIntoInputs,
  WEIGHT_COUNT,
} from '../../src/processing/screenText/glyphModel.js';
import { getRandomNumber } from './random.js';
import {
  addScaled,
  fitWhitening,
  foldWhitening,
  splitIntoSteps,
  whitenInPlace,
} from './whitening.js';

const EPOCH_COUNT = 16;
const INITIAL_LEARNING_RATE = 0.003;
const INITIAL_WEIGHT_RANGE = 0.03;
const DROPOUT_RATE = 0.25;
const WEIGHT_DECAY_PER_EPOCH = 0.08;
const WHITENING_ROW_COUNT = 500;
/** A step whose error was below this is revisited only at EASY_SAMPLING_RATE. */
const EASY_ERROR = 0.003;
const EASY_SAMPLING_RATE = 0.2;

export interface TrainingRow {
  features: Float32Array;
  /** The index in GLYPH_CLASSES of each time step. */
  classIndexes: number[];
}

/** Trains by stochastic gradient descent on the cross-entropy. It overwrites the rows' features. */
export function trainModel(rows: TrainingRow[]): GlyphModel {
  const whitening = fitWhitening(
    rows.slice(0, WHITENING_ROW_COUNT).flatMap(({ features }) => splitIntoSteps(features)),
  );
  const samples = rows.flatMap(({ features, classIndexes }) => {
    whitenInPlace(features, whitening);
    return splitIntoInputs(features).map((input, step) => ({
      input,
      classIndex: classIndexes[step] ?? 0,
      error: 1,
      sortKey: 0,
    }));
  });
  const model = new GlyphModel(
    new Float32Array(WEIGHT_COUNT).map(() =>
      getRandomNumber(-INITIAL_WEIGHT_RANGE, INITIAL_WEIGHT_RANGE),
    ),
  );

  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    const schedule = 1 - epoch / EPOCH_COUNT;
    addScaled(model.weights, model.weights, -WEIGHT_DECAY_PER_EPOCH * schedule);
    const selected = samples.filter(
      ({ error }) => error > EASY_ERROR || getRandomNumber() < EASY_SAMPLING_RATE,
    );
    for (const sample of selected) sample.sortKey = getRandomNumber();
    for (const sample of selected.sort((first, second) => first.sortKey - second.sortKey)) {
      sample.error = updateWeights(model, sample, INITIAL_LEARNING_RATE * schedule);
    }
    const meanError = samples.reduce((sum, { error }) => sum + error, 0) / samples.length;
    console.log(`Epoch ${epoch + 1}: ${selected.length} steps, mean error ${meanError.toFixed(4)}`);
  }

  for (const neuron of model.hiddenNeurons) foldWhitening(neuron, whitening);
  return model;
}

/** Returns the probability that the model gave to the wrong classes. */
function updateWeights(
  model: GlyphModel,
  sample: { input: Float32Array; classIndex: number },
  learningRate: number,
): number {
  const input = sample.input.map((value) =>
    getRandomNumber() < DROPOUT_RATE ? 0 : value / (1 - DROPOUT_RATE),
  );
  const { hidden, probabilities } = model.runLayers(input);
  const error = 1 - (probabilities[sample.classIndex] ?? 0);
  if (error < EASY_ERROR) return error;

  const hiddenGradients = new Float32Array(hidden.length + 1);
  model.outputNeurons.forEach((neuron, index) => {
    const gradient = (probabilities[index] ?? 0) - Number(index === sample.classIndex);
    addScaled(hiddenGradients, neuron, gradient);
    updateNeuron(neuron, hidden, -learningRate * gradient);
  });
  model.hiddenNeurons.forEach((neuron, index) => {
    if (hidden[index]) updateNeuron(neuron, input, -learningRate * (hiddenGradients[index] ?? 0));
  });
  return error;
}

function updateNeuron(neuron: Float32Array, input: Float32Array, scale: number): void {
  addScaled(neuron, input, scale);
  neuron[input.length] = (neuron[input.length] ?? 0) + scale;
}
