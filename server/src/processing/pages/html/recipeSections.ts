import { toStep, type Recipe, type RecipeLine } from './recipe.js';
import { removeListMarker, type TextBlock } from './textBlocks.js';

const MAX_HEADING_LENGTH = 40;
const MAX_INGREDIENT_LENGTH = 200;
const MAX_SECTION_LINE_COUNT = 60;
const MIN_INGREDIENT_COUNT = 2;

const INGREDIENTS_HEADING_PATTERN =
  /^(the |recipe )?(ingr[eé]di[eë]n\p{L}*|zutaten|składniki|suroviny|hozzávalók|ainekset|malzemeler|ингредиенты|продукты|υλικά|材料|食材|재료|(what )?you(.ll| will)? need)(?!\p{L})/iu;
const STEPS_HEADING_PATTERN =
  /^(the |recipe |cooking )?(instructions?|directions?|method|steps|preparation|procedure|how to (make|cook|prepare)|zubereitung|anleitung|préparation|étapes|preparación|elaboración|instrucciones|preparazione|procedimento|modo de (preparo|fazer)|preparação|bereiding\p{L}*|gör så här|fre?a?mgangsmåd?t?e|przygotowanie|postup|elkészítés|hazırlanışı|(способ )?приготовлени[ея]|εκτέλεση|作り方|做法|만드는 법)(?!\p{L}| ?time)/iu;
const CLOSING_HEADING_PATTERN = /^(recipe )?(notes?|tips?|nutrition\w*|comments?|reviews?)\b/i;

const isShortLine = ({ text }: TextBlock) => text.length <= MAX_HEADING_LENGTH;
const matchesHeading = (pattern: RegExp) => (block: TextBlock) =>
  isShortLine(block) && block.linkDensity < 1 && pattern.test(block.text);
export const isIngredientsHeading = matchesHeading(INGREDIENTS_HEADING_PATTERN);
export const isStepsHeading = matchesHeading(STEPS_HEADING_PATTERN);

function splitLines(block: TextBlock): TextBlock[] {
  if (block.type === 'listItem') return [{ ...block, text: block.text.replaceAll('\n', ' ') }];
  return block.text.split('\n').map((text) => ({ ...block, text }));
}

/** Returns the blocks before the first one that cannot belong to the section. */
function takeSection(blocks: TextBlock[], isEnd: (block: TextBlock, index: number) => boolean) {
  const candidates = blocks.slice(0, MAX_SECTION_LINE_COUNT);
  const endIndex = candidates.findIndex(isEnd);
  return endIndex < 0 ? candidates : candidates.slice(0, endIndex);
}

function readIngredients(blocks: TextBlock[]): RecipeLine[] {
  const section = takeSection(
    blocks,
    (block) =>
      isStepsHeading(block) ||
      block.text.length > MAX_INGREDIENT_LENGTH ||
      CLOSING_HEADING_PATTERN.test(block.text),
  );
  const hasList = section.some(({ type }) => type === 'listItem');
  const lastIndex = section.findLastIndex(({ type }) =>
    hasList ? type === 'listItem' : type !== 'heading',
  );
  return section.slice(0, lastIndex + 1).map(({ text, type }) => ({
    text: removeListMarker(text).replaceAll(' | ', ' '),
    isHeading: type === 'heading' || text.endsWith(':') || (hasList && type !== 'listItem'),
  }));
}

function readSteps(blocks: TextBlock[]): RecipeLine[] {
  const isList = blocks[0]?.type === 'listItem';
  const section = takeSection(blocks, (block, index) => {
    if (block.linkDensity === 1 || matchesHeading(CLOSING_HEADING_PATTERN)(block)) return true;
    if (index === 0 || block.type === 'listItem' || toStep(block.text).length === 0) return false;
    return isList ? blocks[index + 1]?.type !== 'listItem' : block.type === 'heading';
  });
  return section.flatMap(({ text, type }) =>
    toStep(text).map((step) => ({ ...step, isHeading: type === 'heading' })),
  );
}

/** Ingredient lists state quantities; a list of cosmetic ingredients or of tools does not. */
function hasQuantities(ingredients: RecipeLine[]): boolean {
  const count = ingredients.filter(({ text }) => /\p{N}/u.test(text)).length;
  return count >= MIN_INGREDIENT_COUNT && count * 3 >= ingredients.length;
}

/** Reads a recipe from its visible "Ingredients" and "Method" sections. */
export function readRecipeSections(pageBlocks: TextBlock[]): Recipe | undefined {
  const blocks = pageBlocks.flatMap(splitLines);
  for (const [index, block] of blocks.entries()) {
    if (!isIngredientsHeading(block)) continue;
    const followingBlocks = blocks.slice(index + 1, index + 1 + 2 * MAX_SECTION_LINE_COUNT);
    const ingredients = readIngredients(followingBlocks);
    const stepsIndex = followingBlocks.findIndex(isStepsHeading);
    if (stepsIndex < 0 || !hasQuantities(ingredients)) continue;
    const steps = readSteps(followingBlocks.slice(stepsIndex + 1));
    if (steps.length > 0) return { ingredients, steps, facts: [] };
  }
  return undefined;
}
