import { endsSentence, removeListMarker } from '../dom/strings.js';
import type { TextBlock } from '../dom/textBlocks.js';
import { toStep, type Recipe, type RecipeLine } from './recipe.js';
import { isIngredientsHeading, isOtherSectionHeading, isStepsHeading } from './recipeHeadings.js';

export const MAX_INGREDIENT_LENGTH = 200;

const MAX_SECTION_LINE_COUNT = 80;
/** The number of lines, such as buttons and labels, that may separate two sections. */
const MAX_GAP_LINE_COUNT = 15;
const MIN_SENTENCE_WORD_COUNT = 7;
const MIN_MEASURED_LINE_COUNT = 3;
const MIN_AMOUNT_LINE_RATIO = 0.2;

/** A small number that starts a line, or that ends a short one as in "Eggs: 3" and "卵 2個". */
const AMOUNT_PATTERN = /^\p{N}{1,3}(?!\p{N})|^\P{N}{1,30}\p{N}{1,3}\P{N}{0,6}$/u;
const MEASURE_PATTERN =
  /\p{N} ?(k?g|gr|grams?|[mcd]l|oz|ounces?|lbs?|pounds?|cups?|tb?sps?|t(ea|able)spoons?|cloves?|[et]l|msk|tsk|гр?|мл|шт|ст)(?!\p{L})/iu;

/** Lists of weights to lift, of nutrients and of phone networks resemble ingredients. */
const OTHER_MEASURE_PATTERN =
  /\d ?(kg|lbs?|pounds?|G)\b|\b(protein|fat|carb\w*|fib(er|re)|sodium)$/;

/** Splits blocks at each `<br>`, except list items, which are one ingredient or step each. */
export function splitIntoLines(blocks: TextBlock[]): TextBlock[] {
  return blocks.flatMap((block) =>
    block.type === 'listItem'
      ? { ...block, text: block.text.replaceAll('\n', ' ') }
      : block.text.split('\n').map((text) => ({ ...block, text })),
  );
}

function takeUntil(lines: TextBlock[], isEnd: (line: TextBlock, index: number) => boolean) {
  const candidates = lines.slice(0, MAX_SECTION_LINE_COUNT);
  const endIndex = candidates.findIndex(isEnd);
  return endIndex < 0 ? candidates : candidates.slice(0, endIndex);
}

function isInstruction({ text }: TextBlock): boolean {
  if (text.length > MAX_INGREDIENT_LENGTH || text.endsWith('。')) return true;
  const startsWithQuantity = /^\p{N}/u.test(removeListMarker(text));
  const isLong = text.split(' ').length >= MIN_SENTENCE_WORD_COUNT;
  return isLong && endsSentence(text.replace(/\(.*\)$/, '')) && !startsWithQuantity;
}

const hasNumber = ({ text }: RecipeLine) => /\p{N}/u.test(text);

/** Ingredient lists state quantities; a cosmetic's ingredients and a blog's notes on them do not. */
export function hasQuantities(lines: RecipeLine[]): boolean {
  return lines.filter(hasNumber).length >= Math.max(2, lines.length * MIN_AMOUNT_LINE_RATIO);
}

export function toIngredients(lines: TextBlock[]): RecipeLine[] {
  const isList = lines.filter(({ type }) => type === 'listItem').length * 2 > lines.length;
  return lines
    .filter(({ text, linkDensity }) => /\p{L}/u.test(text) && (isList || linkDensity < 1))
    .map(({ text, type }) => ({
      text: removeListMarker(text).replaceAll(' |', ''),
      isHeading:
        type === 'heading' ||
        text.endsWith(':') ||
        (isList && type !== 'listItem' && !hasNumber({ text })),
    }));
}

/** The section ends at the steps, or at a heading under which no line has a quantity. */
function takeIngredientLines(lines: TextBlock[]): TextBlock[] {
  const section = takeUntil(
    lines,
    (line, index) =>
      index > 0 && (isStepsHeading(line) || isOtherSectionHeading(line) || isInstruction(line)),
  );
  const lastQuantityIndex = section.findLastIndex(hasNumber);
  return takeUntil(section, ({ type }, index) => {
    const lastType = section[lastQuantityIndex]?.type;
    return index > lastQuantityIndex && type !== lastType && section[index + 1]?.type !== lastType;
  });
}

function readSteps(lines: TextBlock[]): RecipeLine[] {
  const startIndex = lines
    .slice(0, MAX_GAP_LINE_COUNT)
    .findIndex((line) => isInstruction(line) || /^\d/.test(line.prefix ?? ''));
  if (startIndex < 0) return [];
  const candidates = lines.slice(startIndex).filter(({ text }) => toStep(text).length > 0);
  const isList = candidates[0]?.type === 'listItem';
  const isStep = (line: TextBlock | undefined) =>
    line !== undefined &&
    line.linkDensity < 1 &&
    (isList ? line.type === 'listItem' : endsSentence(line.text) || isInstruction(line));
  const section = takeUntil(
    candidates,
    (line, index) =>
      isOtherSectionHeading(line) ||
      isIngredientsHeading(line) ||
      !(isStep(line) || isStep(candidates[index + 1])),
  );
  return section.flatMap(({ text, type }) =>
    toStep(text).map((step) => ({ ...step, isHeading: type === 'heading' })),
  );
}

/** The steps follow their heading, on either side of the ingredients, or else the ingredients. */
function findSteps(lines: TextBlock[], startIndex: number, endIndex: number): RecipeLine[] {
  const followingLines = lines.slice(endIndex, endIndex + 2 * MAX_SECTION_LINE_COUNT);
  const precedingLines = lines.slice(Math.max(startIndex - MAX_SECTION_LINE_COUNT, 0), startIndex);
  const headedSections = [followingLines, precedingLines].flatMap((candidates) => {
    const headingIndex = candidates.findIndex(isStepsHeading);
    return headingIndex < 0 ? [] : [candidates.slice(headingIndex + 1)];
  });
  return [...headedSections, followingLines].map(readSteps).find((steps) => steps.length) ?? [];
}

function readRecipeAt(lines: TextBlock[], startIndex: number): Recipe | undefined {
  const section = takeIngredientLines(lines.slice(startIndex, startIndex + MAX_SECTION_LINE_COUNT));
  const ingredients = toIngredients(section.filter((line) => !isInstruction(line)));
  const amountCount = ingredients.filter(
    ({ text }) => AMOUNT_PATTERN.test(text) || MEASURE_PATTERN.test(text),
  ).length;
  if (amountCount < Math.max(2, ingredients.length * MIN_AMOUNT_LINE_RATIO)) return undefined;
  const steps = findSteps(lines, startIndex, startIndex + section.length);
  return steps.length > 0 ? { ingredients, steps, facts: [] } : undefined;
}

const isMeasuredLine = (line: TextBlock) =>
  /^\p{N}/u.test(removeListMarker(line.text)) &&
  MEASURE_PATTERN.test(line.text) &&
  !OTHER_MEASURE_PATTERN.test(line.text) &&
  !endsSentence(line.text);

/** Finds the start of a run of lines such as "200 g flour", for a recipe with no known heading. */
function findMeasuredRun(lines: TextBlock[]): number[] {
  const firstIndex = lines.findIndex(
    (line, index) =>
      isMeasuredLine(line) &&
      lines.slice(index, index + 2 * MIN_MEASURED_LINE_COUNT).filter(isMeasuredLine).length >=
        MIN_MEASURED_LINE_COUNT,
  );
  if (firstIndex < 0) return [];
  const precedingLines = lines.slice(Math.max(firstIndex - MAX_GAP_LINE_COUNT, 0), firstIndex);
  const runLines = takeUntil(
    precedingLines.reverse(),
    (line) =>
      line.type !== lines[firstIndex]?.type || line.linkDensity === 1 || isInstruction(line),
  );
  return [firstIndex - runLines.length];
}

/** Reads a recipe from the text that the page shows, without structured data. */
export function readVisibleRecipe(lines: TextBlock[]): Recipe | undefined {
  const headedIndexes = lines.flatMap((line, index) =>
    isIngredientsHeading(line) ? index + 1 : [],
  );
  for (const startIndex of [...headedIndexes, ...findMeasuredRun(lines)]) {
    const recipe = readRecipeAt(lines, startIndex);
    if (recipe) return recipe;
  }
  return undefined;
}
