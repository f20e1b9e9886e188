import { endsSentence, toComparisonKey } from '../dom/strings.js';
import { countCharacters, type TextBlock } from '../dom/textBlocks.js';
import { isConsentText } from '../placeholder.js';

const MAX_LABEL_LENGTH = 40;
const MAX_DATELINE_LENGTH = 80;
const MAX_PROMOTION_LENGTH = 200;
const MIN_LINK_LINE_DENSITY = 0.7;
/** The title and the dateline are among this many leading blocks. */
const HEADER_BLOCK_COUNT = 6;
const NOTICE_BLOCK_COUNT = 2;
/** When the rules match more of the text than this, such lines are the page's content. */
const MAX_CLUTTER_RATIO = 0.3;

const WIDGET_LABEL_PATTERN =
  /^(advert(isement|ising)?|ad|sponsored|anzeige|publicidad|publicité|(\d+ )?comments?|share( this.{0,12})?|subscribe|loading|(image |photo )?\d+ (of|\/) \d+|(story|article) continues.{0,25}|continue reading.{0,10})[.:…]*$/i;
const CROSS_LINK_PATTERN =
  /^\W?(related|(read|see|also|watch)( (more|also|next|read|see))?|more|recommended|don.t miss)( \w+)?:/i;
const PROMOTION_PATTERN =
  /\b(click here|subscribe (to|now|here)|sign up (for|to|here)|follow (us|him|her|me|@\w+)|our newsletter|affiliate\b.{0,20} links?)\b/i;
const DATE_PATTERN = /\b(19|20)\d\d\b|\d:\d\d/;
const DATELINE_WORD_COUNT = 2;

const isLinkLine = (block: TextBlock) => block.linkDensity >= MIN_LINK_LINE_DENSITY;

function isLabel({ text, type }: TextBlock): boolean {
  if (type === 'heading') return true;
  return type === 'paragraph' && text.length <= MAX_LABEL_LENGTH && !endsSentence(text);
}

/** A dateline has a date and few other words, as in "Updated 10:01 pm, November 19, 2019". */
function isDateline({ text, type }: TextBlock): boolean {
  if (type !== 'paragraph' || text.length > MAX_DATELINE_LENGTH || endsSentence(text)) return false;
  const numberCount = text.match(/\d+/g)?.length ?? 0;
  const wordCount = text.match(/\p{L}{3,}/gu)?.length ?? 0;
  return (
    DATE_PATTERN.test(text) && numberCount > 1 && wordCount <= numberCount + DATELINE_WORD_COUNT
  );
}

function isInterruption({ text, type, linkDensity }: TextBlock): boolean {
  if (type === 'preformatted' || text.length > MAX_PROMOTION_LENGTH) return false;
  if (WIDGET_LABEL_PATTERN.test(text)) return true;
  return linkDensity > 0 && (CROSS_LINK_PATTERN.test(text) || PROMOTION_PATTERN.test(text));
}

/** Removes the links to other pages that end an article, with the headings that introduce them. */
function removeTrailingLinks(blocks: TextBlock[]): TextBlock[] {
  const tailIndex = blocks.findLastIndex((block) => !isLinkLine(block) && !isLabel(block)) + 1;
  const cutIndex = blocks.findIndex(
    (block, index) =>
      index >= tailIndex && [block, blocks[index + 1]].some((next) => next && isLinkLine(next)),
  );
  return cutIndex < 0 ? blocks : blocks.slice(0, cutIndex);
}

/** Removes the repeated title, datelines, promotions and cross-links that surround the prose. */
export function removeClutter(blocks: TextBlock[], title: string): TextBlock[] {
  const titleKey = toComparisonKey(title);
  const isHeader = (block: TextBlock, index: number) =>
    index < HEADER_BLOCK_COUNT && (toComparisonKey(block.text) === titleKey || isDateline(block));
  const minLength = countCharacters(blocks) * (1 - MAX_CLUTTER_RATIO);

  // An article about cookies quotes notices in its body; a real notice is at one of its ends.
  const isNotice = ({ text }: TextBlock, index: number) =>
    Math.min(index, blocks.length - 1 - index) < NOTICE_BLOCK_COUNT &&
    !/cookie|privacy/i.test(title) &&
    isConsentText(text);

  const body = blocks.filter(
    (block, index) => !isHeader(block, index) && !isNotice(block, index) && !isInterruption(block),
  );
  const candidates = [removeTrailingLinks(body), body];
  return candidates.find((candidate) => countCharacters(candidate) >= minLength) ?? blocks;
}
