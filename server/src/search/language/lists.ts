import { cleanLines, listContentSentences } from './prose.js';
import { countWords, isTerminated } from './sentences.js';

const MIN_LIST_LENGTH = 2;
const MAX_INGREDIENT_WORD_COUNT = 30;
const MIN_PROSE_WORD_COUNT = 7;
const MAX_CAPTION_LINE_COUNT = 30;

const STEP_PATTERN = /^(?:step (\d{1,2})\b[.):]?|(\d{1,2})(?:[.):](?!\d)| [-–]))\s*(\S.*)$/i;
const INGREDIENTS_HEADING_PATTERN =
  /^(?:ingredients?|(?:what )?you(?:['’]ll| will)? need)(?: \([^)]*\))?(?::\s*(.*))?$/i;
const STEPS_HEADING_PATTERN = /^(?:steps|method|instructions|directions|preparation):?$/i;
const OTHER_HEADING_PATTERN = /^(?:notes?|tips?|nutrition|equipment):?$/i;

const NUMBER = String.raw`[\d¼-¾⅐-⅞][\d¼-¾⅐-⅞.,/⁄ –-]{0,12}`;
const FOOD_UNIT = String.raw`(?:k?g|gr|grams?|ml|l|litres?|liters?|ozs?|ounces?|lbs?|pounds?|cups?|c|tsps?|tbsps?|tbs|teaspoons?|tablespoons?|cans?|tins?|jars?|cloves?|sticks?|slices?|sprigs?|stalks?|bunch(?:es)?|pinch(?:es)?|dash(?:es)?|handfuls?|packages?|packets?|heads?|loaf|quarts?|pints?)\b\.?`;
const MEASURE_PATTERN = new RegExp(`${NUMBER}${FOOD_UNIT}`, 'i');
const KITCHEN_WORD_PATTERN =
  /\b(?:ingredients|recipe|cups?|tsp|tbsp|(?:tea|table)spoons?|pinch|salt|sugar|butter|eggs?|oven|bake|blend|boil|chop|cook|fry|roast|serve|simmer|stir|whisk)\b/i;
const QUANTITY_LINE_PATTERN = new RegExp(
  String.raw`^(?!${NUMBER}(?:s|secs?|seconds?|mins?|minutes?|hours?|days?|°|[cf]\b|ingredients?|steps?)\b)${NUMBER}\p{L}|${NUMBER}${FOOD_UNIT}$`,
  'iu',
);
/** `flour - 200 g`, with a unit of any language. */
const TRAILING_QUANTITY_PATTERN = new RegExp(` [-–—] ${NUMBER}`);
const AMOUNT_PATTERN = new RegExp(
  String.raw`^(?:(?:${NUMBER}|/|${FOOD_UNIT}|(?:an?|x|to|of|about|plus|one|two|three|half|large|medium|small|heaped|heaping|level|whole|fresh(?:ly)?|finely|thinly|roughly|chopped|sliced|diced|minced|boneless,?|skinless|as needed|grated|packed)\b)\s*)+`,
  'i',
);

export interface Lists {
  /** The line above the lists, when they open the text. */
  heading?: string;
  ingredients: string[];
  /** Without their numbers. */
  steps: string[];
  /** False for a list of tools or materials. */
  isRecipe: boolean;
  /** The lines outside both lists. */
  otherLines: string[];
}

/** Puts each entry of "1. Mix 2. Bake" on its own line, and turns keycap emoji into numbers. */
function breakInlineSteps(text: string): string {
  return text
    .replace(/(\d)\ufe0f?\u20e3 ?/g, '\n$1. ')
    .split('\n')
    .map((line) =>
      /(?:^| )1[.)] .{1,400} 2[.)] /.test(line) ? line.replace(/ (?=\d{1,2}[.)] )/g, '\n') : line,
    )
    .join('\n');
}

function takeWhile(lines: string[], predicate: (line: string) => boolean): string[] {
  const endIndex = lines.findIndex((line) => !predicate(line));
  return endIndex === -1 ? lines : lines.slice(0, endIndex);
}

function isHeading(line: string): boolean {
  return [INGREDIENTS_HEADING_PATTERN, STEPS_HEADING_PATTERN, OTHER_HEADING_PATTERN].some(
    (pattern) => pattern.test(line),
  );
}

/** Returns the first run of ascending numbered lines, or else the lines under a steps heading. */
function findStepLines(lines: string[]): string[] {
  const stepLines: string[] = [];
  let previousNumber = 0;
  for (const line of lines) {
    const match = STEP_PATTERN.exec(line);
    if (!match) continue;
    const stepNumber = Number(match[1] ?? match[2]);
    if (stepNumber <= previousNumber) break;
    // One number may be missing, since OCR can miss a frame.
    if (stepNumber > previousNumber + 2) continue;
    stepLines.push(line);
    previousNumber = stepNumber;
  }
  if (stepLines.length >= MIN_LIST_LENGTH) return stepLines;
  const headingIndex = lines.findIndex((line) => STEPS_HEADING_PATTERN.test(line));
  if (headingIndex === -1) return [];
  return takeWhile(lines.slice(headingIndex + 1), (line) => !isHeading(line));
}

function canBeIngredient(line: string): boolean {
  const hasQuantity = QUANTITY_LINE_PATTERN.test(line) || TRAILING_QUANTITY_PATTERN.test(line);
  const isProse = isTerminated(line) && countWords(line) >= MIN_PROSE_WORD_COUNT && !hasQuantity;
  const isShort = countWords(line) <= MAX_INGREDIENT_WORD_COUNT;
  return isShort && !isProse && !STEP_PATTERN.test(line) && !isHeading(line);
}

/** Returns the lines under an ingredients heading, or else a run of lines with quantities. */
function findIngredientLines(lines: string[]): string[] {
  for (const [index, line] of lines.entries()) {
    const match = INGREDIENTS_HEADING_PATTERN.exec(line);
    if (!match) continue;
    const inlineList = match[1]?.replace(/\.$/, '');
    return inlineList
      ? inlineList.split(/,? and |, /)
      : takeWhile(lines.slice(index + 1), canBeIngredient);
  }
  const isQuantityLine = (line: string) =>
    canBeIngredient(line) && !isTerminated(line) && QUANTITY_LINE_PATTERN.test(line);
  const startIndex = lines.findIndex(isQuantityLine);
  if (startIndex === -1) return [];
  const run = takeWhile(lines.slice(startIndex), canBeIngredient);
  const isFollowedBySteps = STEP_PATTERN.test(lines[startIndex + run.length] ?? '');
  const list = isFollowedBySteps ? run : run.slice(0, run.findLastIndex(isQuantityLine) + 1);
  // In a long page, such a run is a table of specifications unless steps follow it.
  const isPlausible = isFollowedBySteps || lines.length <= MAX_CAPTION_LINE_COUNT;
  const hasQuantities = list.filter(isQuantityLine).length >= MIN_LIST_LENGTH;
  return isPlausible && hasQuantities && hasFoodMeasure(list) ? list : [];
}

function hasFoodMeasure(ingredients: string[]): boolean {
  return ingredients.some((line) => MEASURE_PATTERN.test(line));
}

/** Paint and glue are measured too, so a single measure needs a word from the kitchen beside it. */
function isRecipe(text: string, ingredients: string[], stepLines: string[]): boolean {
  const measureCount = ingredients.filter((line) => MEASURE_PATTERN.test(line)).length;
  if (measureCount > 1 || (measureCount === 1 && KITCHEN_WORD_PATTERN.test(text))) return true;
  return ingredients.length > 0 && stepLines.length > 0 && /\bingredients\b/i.test(text);
}

/** Finds the ingredient list and the steps in a caption, screen text or page text. */
export function parseLists(text: string): Lists {
  const lines = cleanLines(breakInlineSteps(text)).filter(
    (line) => listContentSentences(line).length > 0,
  );
  const stepLines = findStepLines(lines);
  const ingredients = findIngredientLines(lines);
  const listLines = new Set([...stepLines, ...ingredients]);
  const otherLines = lines.filter((line) => !listLines.has(line) && !isHeading(line));
  return {
    heading: listLines.size > 0 && otherLines[0] === lines[0] ? lines[0] : undefined,
    ingredients,
    isRecipe: isRecipe(text, ingredients, stepLines),
    steps: stepLines.map((line) => STEP_PATTERN.exec(line)?.[3] ?? line),
    otherLines,
  };
}

/** Returns `red lentils` for `1 cup (200 g) red lentils, rinsed`. */
export function getIngredientName(line: string): string {
  const [name = ''] = line
    .replace(/\(+[^)]*\)+/g, ' ')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(AMOUNT_PATTERN, '')
    .split(/[,;:*]| [-–] | (?:or|for|to|plus|at) | \d/);
  return name.trim().toLowerCase();
}
