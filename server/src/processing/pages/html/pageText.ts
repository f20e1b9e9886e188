import { truncateText } from '../../../text/truncateText.js';
import { isIngredientsHeading, isStepsHeading } from './recipeSections.js';
import { renderBlocks, toComparisonKey, type TextBlock } from './textBlocks.js';

/** The story around a recipe and the reviews under a product must not bury the facts in search. */
const MAX_REMAINDER_LENGTH = 5_000;

/** Appends to `leadText` a bounded part of the page's text that it does not already contain. */
export function appendRemainder(leadText: string, blocks: TextBlock[]): string {
  const leadKey = toComparisonKey(leadText);
  const isNew = (block: TextBlock) =>
    !leadKey.includes(toComparisonKey(block.text)) &&
    !isIngredientsHeading(block) &&
    !isStepsHeading(block);
  const newBlocks = blocks.filter((block, index) => {
    const nextBlock = blocks[index + 1];
    return isNew(block) && (block.type !== 'heading' || (nextBlock && isNew(nextBlock)));
  });
  let remainder = renderBlocks(newBlocks);
  if (remainder.length > MAX_REMAINDER_LENGTH) {
    remainder = truncateText(remainder, MAX_REMAINDER_LENGTH).replace(/\n.*$/, '');
  }
  return `${leadText}\n\n${remainder}`.trim();
}
