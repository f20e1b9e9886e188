import { toComparisonKey } from '../dom/strings.js';
import { countCharacters, type TextBlock } from '../dom/textBlocks.js';
import type { Recipe, RecipeLine } from './recipe.js';
import { isIngredientsHeading } from './recipeHeadings.js';
import { hasQuantities, MAX_INGREDIENT_LENGTH, toIngredients } from './visibleRecipe.js';

/** Lines between two ingredients of one list, such as a group heading or a note. */
const MAX_SKIPPED_LINE_COUNT = 2;
/** Structured data with fewer lines than this holds a tag or a teaser, not the list. */
const MIN_COMPLETE_LINE_COUNT = 3;
/** Bounds the search for a list on the page, which is quadratic. */
const MAX_MATCHED_LINE_COUNT = 100;

/** Returns the index after the last of `keys`, when `lineKeys` contain all of them in order. */
function matchInOrder(keys: string[], lineKeys: string[], startIndex: number): number | undefined {
  let index = startIndex;
  for (const key of keys) {
    const window = lineKeys.slice(index, index + MAX_SKIPPED_LINE_COUNT + 1);
    const offset = window.findIndex((lineKey) => lineKey.includes(key));
    if (offset < 0) return undefined;
    index += offset + 1;
  }
  return index;
}

/** Finds `ingredients` on the page, where they also have group headings, notes and quantities. */
function findShownIngredients(ingredients: RecipeLine[], lines: TextBlock[]) {
  const keys = ingredients.map(({ text }) => toComparisonKey(text));
  const lineKeys = lines.map(({ text }) =>
    text.length <= MAX_INGREDIENT_LENGTH ? toComparisonKey(text) : '',
  );
  for (const [startIndex, lineKey] of lineKeys.entries()) {
    const endIndex = lineKey.includes(keys[0] ?? '') && matchInOrder(keys, lineKeys, startIndex);
    if (!endIndex) continue;
    const shownLines = toIngredients(lines.slice(startIndex, endIndex));
    const shownKey = toComparisonKey(shownLines.map(({ text }) => text).join(''));
    if (!hasQuantities(shownLines) || !keys.every((key) => shownKey.includes(key))) continue;
    // When later groups have headings, the line before the first group is its heading.
    const previousLine = lines[startIndex - 1];
    const hasFirstHeading =
      previousLine?.type === 'heading' &&
      !isIngredientsHeading(previousLine) &&
      shownLines.some(({ isHeading }) => isHeading);
    return hasFirstHeading
      ? [{ text: previousLine.text, isHeading: true }, ...shownLines]
      : shownLines;
  }
  return undefined;
}

function chooseLines(structuredLines: RecipeLine[], visibleLines: RecipeLine[] = []): RecipeLine[] {
  const isIncomplete =
    structuredLines.length < MIN_COMPLETE_LINE_COUNT &&
    visibleLines.length > structuredLines.length &&
    countCharacters(visibleLines) > 2 * countCharacters(structuredLines);
  return isIncomplete ? visibleLines : structuredLines;
}

/** Completes a structured recipe with what the page shows and the structured data omits. */
export function mergeRecipe(
  structured: Recipe,
  visible: Recipe | undefined,
  lines: TextBlock[],
): Recipe {
  const ingredientCount = structured.ingredients.length;
  const shownIngredients =
    ingredientCount >= MIN_COMPLETE_LINE_COUNT && ingredientCount <= MAX_MATCHED_LINE_COUNT
      ? findShownIngredients(structured.ingredients, lines)
      : undefined;
  return {
    ingredients: shownIngredients ?? chooseLines(structured.ingredients, visible?.ingredients),
    steps: chooseLines(structured.steps, visible?.steps),
    facts: structured.facts,
  };
}
