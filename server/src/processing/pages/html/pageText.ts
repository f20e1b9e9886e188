import { truncateText } from '../../../text/truncateText.js';
import { MAX_PAGE_TEXT_LENGTH, type PageFields } from '../parsedPage.js';
import { toComparisonKey } from './dom/strings.js';
import { renderBlocks, type TextBlock } from './dom/textBlocks.js';
import { renderProduct, type Product } from './product/product.js';
import { mergeRecipe } from './recipe/mergeRecipe.js';
import { renderRecipe, type Recipe, type RecipeLine } from './recipe/recipe.js';
import { isIngredientsHeading, isStepsHeading } from './recipe/recipeHeadings.js';
import { readVisibleRecipe, splitIntoLines } from './recipe/visibleRecipe.js';

/** The story around a recipe and the reviews under a product must not bury the facts in search. */
const MAX_REMAINDER_LENGTH = 10_000;
/** A shorter paragraph on a recipe or product page is the label of a control. */
const MIN_REMAINDER_PARAGRAPH_LENGTH = 20;

interface PageParts {
  structuredRecipe?: Recipe;
  product?: Product;
  /** The blocks of the whole page. */
  pageBlocks: TextBlock[];
  /** The blocks of the main text. */
  articleBlocks: TextBlock[];
}

function isHeading(block: TextBlock): boolean {
  return block.type === 'heading' || isIngredientsHeading(block) || isStepsHeading(block);
}

function isRemainderContent(block: TextBlock): boolean {
  if (block.linkDensity === 1) return false;
  return block.type !== 'paragraph' || block.text.length >= MIN_REMAINDER_PARAGRAPH_LENGTH;
}

/** Appends to `text` a bounded part of the `blocks` that it does not already contain. */
function appendRemainder(
  text: string,
  blocks: TextBlock[],
  maxLength = MAX_REMAINDER_LENGTH,
): string {
  if (text.length >= MAX_PAGE_TEXT_LENGTH) return text;
  const textKey = toComparisonKey(text);
  const seenKeys = new Set<string>();
  const newFlags = blocks.map((block) => {
    const key = toComparisonKey(block.text.replace(/^\d+[.)]\s/, ''));
    const isNew = isRemainderContent(block) && !seenKeys.has(key) && !textKey.includes(key);
    seenKeys.add(key);
    return isNew;
  });
  const newBlocks = blocks.filter(
    (block, index) => newFlags[index] && (!isHeading(block) || newFlags[index + 1]),
  );
  const remainder = renderBlocks(newBlocks);
  const boundedRemainder =
    remainder.length > maxLength
      ? truncateText(remainder, maxLength).replace(/\n.*$/, '')
      : remainder;
  return `${text}\n\n${boundedRemainder}`.trim();
}

/** Returns the lines of a recipe card's section, provided that `text` holds most of them. */
function listCardBlocks(text: string, section: RecipeLine[] = []): TextBlock[] {
  const textKey = toComparisonKey(text);
  const lines = section.filter((line) => !line.isHeading);
  const omittedLines = lines.filter((line) => !textKey.includes(toComparisonKey(line.text)));
  if (omittedLines.length * 2 > lines.length) return [];
  return omittedLines
    .filter((line) => line.text.includes(' '))
    .map((line) => ({ text: line.text, type: 'listItem', prefix: '- ', linkDensity: 0 }));
}

function buildRecipeText({ structuredRecipe, pageBlocks, articleBlocks }: PageParts) {
  const lines = splitIntoLines(pageBlocks);
  const visibleRecipe = readVisibleRecipe(lines);
  if (!structuredRecipe) {
    // Without structured data, the recipe may be a small part of a long article.
    return (
      visibleRecipe &&
      appendRemainder(renderRecipe(visibleRecipe), articleBlocks, MAX_PAGE_TEXT_LENGTH)
    );
  }
  const recipe = mergeRecipe(structuredRecipe, visibleRecipe, lines);
  const text = appendRemainder(renderRecipe(recipe), articleBlocks);
  // Readability often drops the recipe card, which may hold lines that the structured data omits.
  const cardSections = [visibleRecipe?.ingredients, visibleRecipe?.steps];
  return appendRemainder(
    text,
    cardSections.flatMap((section) => listCardBlocks(text, section)),
  );
}

/** Puts a recipe's or a product's facts before the rest of the page's text. */
export function buildPageText(parts: PageParts): Pick<PageFields, 'pageText' | 'categoryHint'> {
  if (parts.product) {
    const pageText = appendRemainder(renderProduct(parts.product), parts.articleBlocks);
    return { pageText, categoryHint: 'product' };
  }
  const recipeText = buildRecipeText(parts);
  if (recipeText) return { pageText: recipeText, categoryHint: 'recipe' };
  return { pageText: renderBlocks(parts.articleBlocks) };
}
