import { getHorizontalOverlap, isSameRow, mergeBoxes, type TextRow } from './textBox.js';

/** The greatest distance between the centres of consecutive rows of a block, in box heights. */
const MAX_ROW_PITCH = 1.7;
const MAX_HEIGHT_RATIO = 1.7;
/** A table cell such as "200 g" or "$4.50", or a step number that stands apart from its text. */
const BARE_QUANTITY = /^\p{Sc}?[\p{N}.,/) ]+(?:\p{L}{1,3}|\p{Sc})?$/u;

/** Groups the rows of one image into paragraphs and lists, in reading order. */
export function groupBlocks(rows: TextRow[]): TextRow[][] {
  const blocks: TextRow[][] = [];
  for (const row of joinTableCells(sortRows(rows))) {
    const block = blocks.findLast((candidate) => isDirectlyBelow(row, candidate.at(-1)));
    if (block) block.push(row);
    else blocks.push([row]);
  }
  return blocks;
}

/** Returns the rows from top to bottom; rows at the same height form a group, from left to right. */
function sortRows(rows: TextRow[]): TextRow[][] {
  const groups: TextRow[][] = [];
  for (const row of rows.toSorted((first, second) => first.box.centerY - second.box.centerY)) {
    const group = groups.at(-1);
    if (group?.every(({ box }) => isSameRow(box, row.box))) group.push(row);
    else groups.push([row]);
  }
  return groups.map((group) =>
    group.sort((first, second) => first.box.centerX - second.box.centerX),
  );
}

function joinTableCells(groups: TextRow[][]): TextRow[] {
  return groups.flatMap((group) => {
    const [left, right] = group;
    if (!left || !right || group.length > 2) return group;
    if (BARE_QUANTITY.test(left.text) === BARE_QUANTITY.test(right.text)) return group;
    return { ...left, box: mergeBoxes(left.box, right.box), text: `${left.text} ${right.text}` };
  });
}

function isDirectlyBelow({ box }: TextRow, above: TextRow | undefined): boolean {
  if (!above || isSameRow(box, above.box)) return false;
  const maxHeight = Math.max(box.height, above.box.height);
  return (
    getHorizontalOverlap(box, above.box) > 0 &&
    box.centerY - above.box.centerY < MAX_ROW_PITCH * maxHeight &&
    maxHeight < MAX_HEIGHT_RATIO * Math.min(box.height, above.box.height)
  );
}
