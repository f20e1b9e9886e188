/** The model underrates spaces, so one is inserted from this probability on. */
const SPACE_THRESHOLD = 0.2;
/** Between two letters it underrates them most. */
const WORD_SPACE_THRESHOLD = 0.05;
const TWO_LETTERS = /^\p{L}{2}$/u;
const SUPPORTED_CHARACTER = /^[!-~°·•×¥£–—’“”ÉËÓÜàáäèéìíòóúü]$/;
const BLANK_INDEX = 0;

export interface DecodedCharacter {
  character: string;
  /** Includes the probability of the other letter case, which the model often cannot tell. */
  probability: number;
  /** The time step at which the character is most probable. */
  stepIndex: number;
}

/** Greedy CTC decoding of the recogniser's output, restricted to Latin characters. */
export class CtcDecoder {
  /** The classes are the blank, the dictionary's characters, and the space. */
  readonly classCount: number;
  /** Full-width forms count as their ASCII character, so a character can have two classes. */
  private readonly classIndexes = new Map<string, number[]>();

  constructor(dictionary: string[]) {
    this.classCount = dictionary.length + 2;
    dictionary.forEach((entry, index) => {
      const character = entry.normalize('NFKC');
      if (!SUPPORTED_CHARACTER.test(character)) return;
      this.classIndexes.set(character, [...(this.classIndexes.get(character) ?? []), index + 1]);
    });
  }

  decode(output: Float32Array): DecodedCharacter[] {
    const characters: DecodedCharacter[] = [];
    let previous: DecodedCharacter | undefined;
    for (let stepIndex = 0; stepIndex * this.classCount < output.length; stepIndex++) {
      const step = output.subarray(stepIndex * this.classCount, (stepIndex + 1) * this.classCount);
      const current = this.decodeStep(step, stepIndex);
      if (current && current.character === previous?.character) {
        if (current.probability > previous.probability) Object.assign(previous, current);
        continue;
      }
      if (current) characters.push(current);
      previous = current;
    }
    return this.insertWordSpaces(characters, output);
  }

  private insertWordSpaces(characters: DecodedCharacter[], output: Float32Array) {
    return characters.flatMap((current, index) => {
      const next = characters[index + 1];
      if (!next || !TWO_LETTERS.test(current.character + next.character)) return current;
      for (let stepIndex = current.stepIndex + 1; stepIndex < next.stepIndex; stepIndex++) {
        const probability = output[(stepIndex + 1) * this.classCount - 1] ?? 0;
        if (probability >= WORD_SPACE_THRESHOLD) {
          return [current, { character: ' ', probability, stepIndex }];
        }
      }
      return current;
    });
  }

  private decodeStep(step: Float32Array, stepIndex: number): DecodedCharacter | undefined {
    let character = '';
    let bestProbability = step[BLANK_INDEX] ?? 0;
    for (const candidate of this.classIndexes.keys()) {
      const probability = this.getProbability(step, candidate);
      if (probability > bestProbability) [character, bestProbability] = [candidate, probability];
    }
    const spaceProbability = step[this.classCount - 1] ?? 0;
    if (spaceProbability >= (character ? bestProbability : SPACE_THRESHOLD)) {
      return { character: ' ', probability: spaceProbability, stepIndex };
    }
    if (!character) return undefined;

    const cases = [...new Set([character.toLowerCase(), character.toUpperCase()])];
    const probability = cases.reduce((sum, variant) => sum + this.getProbability(step, variant), 0);
    return { character, probability, stepIndex };
  }

  private getProbability(step: Float32Array, character: string): number {
    const indexes = this.classIndexes.get(character) ?? [];
    return indexes.reduce((sum, index) => sum + (step[index] ?? 0), 0);
  }
}
