export interface ListEntry {
  /** The step number as written, or null for a bullet. */
  number: string | null;
  text: string;
}

export type TextBlock =
  { type: 'heading' | 'paragraph'; text: string } | { type: 'list'; entries: ListEntry[] };

/** Blocks are the rows of a virtualized list, so their size is bounded. */
const MAX_PARAGRAPH_LENGTH = 700;
const MAX_LIST_ENTRY_COUNT = 25;
const MAX_HEADING_LENGTH = 60;
const MIN_BODY_PARAGRAPH_LENGTH = 100;

const STEP_PATTERN = /^(?:step (\d{1,3})[.):]?|(\d{1,3})[.)])\s+(.+)/i;
const BULLET_PATTERN = /^[*•-]\s+(.+)/;
const CLAUSE_END_PATTERN = /[.,;!…。"”)\]]$/;
/** Places to split a long paragraph, best first. Each matches up to the last occurrence. */
const SPLIT_PATTERNS = [/^.{200,}(?:[.!?]\s|[。！？])/u, /^.{200,}\s/u, /^.*[^\uD800-\uDBFF]/];

function parseListEntry(line: string): ListEntry | null {
  const [, namedNumber, plainNumber, stepText] = STEP_PATTERN.exec(line) ?? [];
  if (stepText) return { number: namedNumber ?? plainNumber ?? null, text: stepText };

  const [, bulletText] = BULLET_PATTERN.exec(line) ?? [];
  return bulletText ? { number: null, text: bulletText } : null;
}

/** A heading is a short line that is not a sentence and introduces a list or a paragraph. */
function isHeading(line: string, nextLine = ''): boolean {
  return (
    line.length <= MAX_HEADING_LENGTH &&
    !CLAUSE_END_PATTERN.test(line) &&
    (nextLine.length >= MIN_BODY_PARAGRAPH_LENGTH || parseListEntry(nextLine) !== null)
  );
}

function splitParagraph(paragraph: string): string[] {
  const parts: string[] = [];
  let start = 0;
  while (paragraph.length - start > MAX_PARAGRAPH_LENGTH) {
    const segment = paragraph.slice(start, start + MAX_PARAGRAPH_LENGTH);
    const part =
      SPLIT_PATTERNS.map((pattern) => pattern.exec(segment)?.[0]).find(Boolean) ?? segment;
    parts.push(part.trim());
    start += part.length;
  }
  return [...parts, paragraph.slice(start).trim()];
}

/** Recovers headings, paragraphs and lists from plain text that has one of them per line. */
export function parseTextBlocks(text: string): TextBlock[] {
  const lines = text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
  const blocks: TextBlock[] = [];

  lines.forEach((line, index) => {
    const entry = parseListEntry(line);
    const lastBlock = blocks.at(-1);

    if (entry && lastBlock?.type === 'list' && lastBlock.entries.length < MAX_LIST_ENTRY_COUNT) {
      lastBlock.entries.push(entry);
    } else if (entry) {
      blocks.push({ type: 'list', entries: [entry] });
    } else if (isHeading(line, lines[index + 1])) {
      blocks.push({ type: 'heading', text: line });
    } else {
      splitParagraph(line).forEach((part) => blocks.push({ type: 'paragraph', text: part }));
    }
  });
  return blocks;
}
