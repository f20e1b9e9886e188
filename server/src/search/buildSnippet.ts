import { truncateText } from '../text/truncateText.js';
import { splitLines } from './language/sentences.js';
import { toLexeme, tokenizeWithVariants, type Token } from './language/tokenize.js';
import type { ItemWithText } from './itemTextQueries.js';
import type { Snippet } from './searchSchemas.js';

const SNIPPET_LENGTH = 140;
/** The app shows two lines, so the first match must come early. */
const LEADING_CONTEXT_LENGTH = 30;
/** How far past a field's first match a better passage is sought. */
const SCAN_LENGTH = 4_000;
const ELLIPSIS = '…';

/** In order of preference. */
const FIELDS = ['title', 'caption', 'screen_text', 'transcript', 'page_text', 'summary'] as const;

type SnippetSource = Pick<ItemWithText, (typeof FIELDS)[number]>;

/** Returns the earliest run of matches that fits in a snippet and has the most distinct lexemes. */
function findBestWindow(text: string, lexemes: ReadonlySet<string>, maxLexemeCount: number) {
  let window: Token[] = [];
  let best = { start: 0, lexemeCount: 0 };
  let scanEnd = text.length;
  for (const match of tokenizeWithVariants(text)) {
    if (match.start > scanEnd) break;
    if (!lexemes.has(toLexeme(match.word))) continue;
    scanEnd = Math.min(scanEnd, match.start + SCAN_LENGTH);
    const minStart = match.end - (SNIPPET_LENGTH - LEADING_CONTEXT_LENGTH);
    window = [...window.filter(({ start }) => start >= minStart), match];
    const lexemeCount = new Set(window.map(({ word }) => toLexeme(word))).size;
    if (lexemeCount > best.lexemeCount) best = { start: (window[0] ?? match).start, lexemeCount };
    if (lexemeCount >= maxLexemeCount) break;
  }
  return best;
}

/** Starts at a line or a sentence where one is near, and else at a word. */
function cutHead(text: string, matchStart: number): string {
  const context = text.slice(Math.max(0, matchStart - LEADING_CONTEXT_LENGTH), matchStart);
  const sentenceStart = /(?:\n|\D[.!?] )(?!.*(?:\n|\D[.!?] ))(.*)$/s.exec(context)?.[1];
  if (sentenceStart !== undefined) return sentenceStart;
  return matchStart > LEADING_CONTEXT_LENGTH ? ELLIPSIS + context.replace(/^\S*\s*/, '') : context;
}

/** Ends at a line where one is near, and else at a word. */
function cutTail(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const body = truncateText(text, maxLength);
  return /^(.+)\n.{0,30}$/s.exec(body)?.[1] ?? body.replace(/\s+\S{0,20}$/, '') + ELLIPSIS;
}

/** Shows line breaks as dots, without the bullets of a list. */
function cutExcerpt(text: string, matchStart: number): string {
  const head = cutHead(text, matchStart);
  const excerpt = head + cutTail(text.slice(matchStart), SNIPPET_LENGTH - head.length);
  return splitLines(excerpt.toWellFormed())
    .map((line) => line.replace(/^[-*•] /, ''))
    .join(' · ');
}

function listHighlights(text: string, lexemes: ReadonlySet<string>): Snippet['highlights'] {
  const highlights: Snippet['highlights'] = [];
  const matches = [...tokenizeWithVariants(text)]
    .filter(({ word }) => lexemes.has(toLexeme(word)))
    .sort((first, second) => first.start - second.start);
  for (const { start, end } of matches) {
    const previous = highlights.at(-1);
    if (previous && start <= previous.end) previous.end = Math.max(previous.end, end);
    else highlights.push({ start, end });
  }
  return highlights;
}

/**
 * Returns the passage with the most of `lexemes`, or null when the item matched only by its link,
 * author or category. The scan ends at the first passage that has `maxLexemeCount` of them.
 */
export function buildSnippet(
  item: SnippetSource,
  lexemes: ReadonlySet<string>,
  maxLexemeCount: number,
): Snippet | null {
  let best: { field: Snippet['field']; start: number; lexemeCount: number } | undefined;
  for (const field of FIELDS) {
    const window = findBestWindow(item[field] ?? '', lexemes, maxLexemeCount);
    if (window.lexemeCount > (best?.lexemeCount ?? 0)) best = { field, ...window };
    if (window.lexemeCount >= maxLexemeCount) break;
  }
  if (!best) return null;
  const fieldText = item[best.field] ?? '';
  const isShortTitle = best.field === 'title' && fieldText.length <= SNIPPET_LENGTH;
  const text = isShortTitle ? fieldText : cutExcerpt(fieldText, best.start);
  return { field: best.field, text, highlights: listHighlights(text, lexemes) };
}
