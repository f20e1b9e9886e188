import { getStepNumber } from './stepNumbers.js';
import type { TextRow } from './textBox.js';
import { countWords } from './textSimilarity.js';

const BULLET = /^[-–—•·*]/;
const STARTS_WITH_QUANTITY = /^(?:\p{N}|\[\?\])/u;
const STARTS_WITH_LOWER_CASE = /^\(?\p{Ll}/u;
const ENDS_SENTENCE = /[.!?:]$/;
/** A line cannot end with these, so the next row continues it. */
const ENDS_MID_PHRASE = /(?:[,&]| (?:a|an|and|at|by|for|from|into|of|or|the|to|until|with))$/i;
const HAS_LOWER_CASE_WORD = /(?:^| )\p{Ll}{4}/u;
/** Rows with fewer words on average are the entries of a list. */
const MIN_PARAGRAPH_WORDS_PER_ROW = 3;
const MAX_TITLE_ROW_COUNT = 3;
/** Allows for the error of estimating a word's width from its length. */
const WRAP_WIDTH_TOLERANCE = 0.9;

/** Returns the lines of one block. A line is the rows that one sentence, title or entry wraps over. */
export function joinWrappedRows(block: TextRow[]): TextRow[][] {
  const blockWidth = Math.max(...block.map(({ box }) => box.width));
  const isList = isListBlock(block);
  const lines: TextRow[][] = [];

  function continuesLine(line: TextRow[], row: TextRow): boolean {
    const [first] = line;
    const above = line.at(-1);
    if (!first || !above || hasMarker(row)) return false;
    if (ENDS_MID_PHRASE.test(above.text)) return true;

    const startsWithLowerCase = STARTS_WITH_LOWER_CASE.test(row.text);
    const isWrapped = isWrappedAfter(above, row, blockWidth);
    if (hasMarker(first)) {
      const isMarkerOnly =
        countWords(above.text) <= 2 && /\d\W?$/.test(above.text) && above === first;
      return startsWithLowerCase || isMarkerOnly || (isWrapped && !ENDS_SENTENCE.test(above.text));
    }
    if (isList || !isWrapped || ENDS_SENTENCE.test(above.text)) return false;
    return (
      startsWithLowerCase || (block.length <= MAX_TITLE_ROW_COUNT && isWrappedTitle(above, row))
    );
  }

  for (const row of block) {
    const line = lines.at(-1);
    if (line && continuesLine(line, row)) line.push(row);
    else lines.push([row]);
  }
  return lines;
}

function hasMarker({ text }: TextRow): boolean {
  return getStepNumber(text) !== undefined || BULLET.test(text);
}

function isListBlock(block: TextRow[]): boolean {
  const unmarkedRows = block.filter((row) => !hasMarker(row));
  const quantityCount = unmarkedRows.filter(({ text }) => STARTS_WITH_QUANTITY.test(text)).length;
  const fullRows = block.slice(0, -1);
  const wordCount = fullRows.reduce((sum, { text }) => sum + countWords(text), 0);
  const hasShortRows =
    block.length > 2 && wordCount < MIN_PARAGRAPH_WORDS_PER_ROW * fullRows.length;
  return quantityCount >= Math.max(2, block.length / 3) || hasShortRows;
}

/** Text wraps only when the next word does not fit on the row above. */
function isWrappedAfter(above: TextRow, row: TextRow, blockWidth: number): boolean {
  const [firstWord = ''] = row.text.split(' ');
  const wordWidth = ((firstWord.length + 1) * above.box.width) / above.text.length;
  return above.box.width + wordWidth > WRAP_WIDTH_TOLERANCE * blockWidth;
}

/** In capitals or title case, a capital letter does not mark the start of a line. */
function isWrappedTitle(above: TextRow, row: TextRow): boolean {
  return (
    countWords(above.text) > 1 &&
    !HAS_LOWER_CASE_WORD.test(`${above.text} ${row.text}`) &&
    !/\p{N}/u.test(row.text)
  );
}
