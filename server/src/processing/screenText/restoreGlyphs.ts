import type { DecodedCharacter } from './ctcDecoder.js';
import { DEGREE_SIGN, DIACRITICS, GLYPH_CLASSES, SYMBOLS, UNKNOWN_GLYPH } from './glyphClasses.js';

/** Steps with this probability of any symbol form a run. */
const SYMBOL_STEP_THRESHOLD = 0.3;
/** A run's summed probability, in steps, below which it is ignored and below which it is marked. */
const MIN_SYMBOL_EVIDENCE = 0.9;
const MIN_CERTAIN_EVIDENCE = 1.2;
/** The share of a run's score that one symbol needs. Otherwise the glyph is marked as unknown. */
const MIN_SYMBOL_SHARE = 0.9;
const MIN_CONFIRMED_SYMBOL_SHARE = 0.5;
const PROBABILITY_FLOOR = 0.001;
const UNKNOWN_SYMBOL = { character: UNKNOWN_GLYPH, probability: 0 };
const MIN_MARK_PROBABILITY = 0.9;
const FRACTION = /\p{No}/u;
/** What PP-OCR makes of the parts of a fraction. */
const FRACTION_PART = /[\d/%]/;

/** The probabilities of GLYPH_CLASSES at each time step. */
type StepProbabilities = number[][];

interface SymbolRun {
  firstStep: number;
  lastStep: number;
  steps: StepProbabilities;
}

/** Puts the glyphs that PP-OCR lacks in place of what it read for them. */
export function restoreGlyphs(
  characters: DecodedCharacter[],
  steps: StepProbabilities,
): DecodedCharacter[] {
  const marked = addDegreeSigns(addDiacritics(characters, steps), steps);
  return findSymbolRuns(steps).reduce(replaceRun, marked);
}

export function mayContainSymbol(steps: StepProbabilities): boolean {
  return steps.some((step) => sumProbabilities([step], SYMBOLS) >= SYMBOL_STEP_THRESHOLD);
}

function sumProbabilities(steps: StepProbabilities, glyphs: string[]): number {
  let sum = 0;
  for (const step of steps) {
    for (const glyph of glyphs) sum += step[GLYPH_CLASSES.indexOf(glyph)] ?? 0;
  }
  return sum;
}

function addDiacritics(characters: DecodedCharacter[], steps: StepProbabilities) {
  return characters.map((decoded) => {
    const step = steps.slice(decoded.stepIndex, decoded.stepIndex + 1);
    const mark = DIACRITICS.find(
      (diacritic) => sumProbabilities(step, [diacritic]) >= MIN_MARK_PROBABILITY,
    );
    const character = `${decoded.character}${mark ?? ''}`.normalize('NFC');
    // Latin-1 holds the accented letters that the model was trained on.
    return /^[À-ÿ]$/.test(character) ? { ...decoded, character } : decoded;
  });
}

/** PP-OCR has the degree sign, but often skips it. */
function addDegreeSigns(characters: DecodedCharacter[], steps: StepProbabilities) {
  return characters.flatMap((decoded, index) => {
    const next = characters[index + 1];
    if (!/\d/.test(decoded.character) || /[\d°]/.test(next?.character ?? '')) return decoded;
    const stepIndex = decoded.stepIndex + 1;
    const gap = steps.slice(stepIndex, next?.stepIndex);
    if (sumProbabilities(gap, [DEGREE_SIGN]) < MIN_MARK_PROBABILITY) return decoded;
    return [decoded, { character: DEGREE_SIGN, probability: 1, stepIndex }];
  });
}

function findSymbolRuns(steps: StepProbabilities): SymbolRun[] {
  const runs: SymbolRun[] = [];
  steps.forEach((step, index) => {
    if (sumProbabilities([step], SYMBOLS) < SYMBOL_STEP_THRESHOLD) return;
    const run = runs.at(-1);
    if (run?.lastStep === index - 1) {
      run.lastStep = index;
      run.steps.push(step);
    } else {
      runs.push({ firstStep: index, lastStep: index, steps: [step] });
    }
  });
  return runs.filter((run) => sumProbabilities(run.steps, SYMBOLS) >= MIN_SYMBOL_EVIDENCE);
}

function replaceRun(characters: DecodedCharacter[], run: SymbolRun): DecodedCharacter[] {
  // A space at either end of a run belongs to the surrounding text.
  const getInset = ({ character }: DecodedCharacter) => Number(character === ' ');
  const before = characters.filter(
    (decoded) => decoded.stepIndex < run.firstStep + getInset(decoded),
  );
  const remainder = characters.slice(before.length);
  const after = remainder.filter((decoded) => decoded.stepIndex > run.lastStep - getInset(decoded));
  const replacedText = remainder
    .slice(0, remainder.length - after.length)
    .map(({ character }) => character)
    .join('');

  let symbol = identifySymbol(run, replacedText.trim());
  if (FRACTION.test(symbol.character)) {
    const [next] = after;
    if (next?.stepIndex === run.lastStep + 1 && FRACTION_PART.test(next.character)) after.shift();
    // A lone 1 that touches ½ may be its numerator or a whole number.
    const previous = before.at(-1);
    const [numerator = ''] = toAsciiFraction(symbol.character);
    const isTouching = previous?.stepIndex === run.firstStep - 1;
    if (isTouching && previous.character === numerator && !replacedText.startsWith(numerator)) {
      before.pop();
      symbol = UNKNOWN_SYMBOL;
    }
  }
  return [...before, { ...symbol, stepIndex: run.firstStep }, ...after];
}

function identifySymbol({ steps }: SymbolRun, replacedText: string) {
  const evidence = sumProbabilities(steps, SYMBOLS);
  // The ends of a run show only a numerator or a denominator, so the steps' probabilities multiply.
  const scores = SYMBOLS.map((character) => {
    const logSum = steps.reduce((sum, step) => {
      const weight = sumProbabilities([step], SYMBOLS);
      return (
        sum + weight * Math.log(sumProbabilities([step], [character]) / weight + PROBABILITY_FLOOR)
      );
    }, 0);
    return { character, score: Math.exp(logSum / evidence) };
  });
  const totalScore = scores.reduce((sum, { score }) => sum + score, 0);
  const candidates = scores.map(({ character, score }) => ({
    character,
    probability: score / totalScore,
  }));
  const symbol = candidates.find(({ character, probability }) => {
    // PP-OCR reads some fractions as "3/4", which is independent confirmation.
    const isConfirmed = replacedText === toAsciiFraction(character);
    return probability >= (isConfirmed ? MIN_CONFIRMED_SYMBOL_SHARE : MIN_SYMBOL_SHARE);
  });
  return symbol && evidence >= MIN_CERTAIN_EVIDENCE ? symbol : UNKNOWN_SYMBOL;
}

function toAsciiFraction(fraction: string): string {
  return fraction.normalize('NFKC').replace('⁄', '/');
}
