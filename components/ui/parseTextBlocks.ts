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
const MAX_LABEL_LENGTH = 60;
const MIN_BODY_PARAGRAPH_LENGTH = 100;

const STEP_PATTERN = /^(?:step (\d{1,3})[.):]?|(\d{1,3})[.)])\s+(.+)/i;
const BULLET_PATTERN = /^[*•-]\s+(.+)/;
const INGREDIENTS_HEADING_PATTERN = /^ingredients:?$/i;
/** The next heading, or the author's handle. */
const INGREDIENTS_END_PATTERN = /^(?:steps|method|instructions|directions)$|:$|^@/i;
const QUANTITY_PATTERN = /^\p{Number}/u;
const CLAUSE_END_PATTERN = /[.,;!…。"”)\]]$/;
/** Each matches up to a split point: the last sentence end, else space, else whole character. */
const SPLIT_PATTERNS = [/^.{200,}(?:[.!?]\s|[。！？])/u, /^.{200,}\s/u, /^.*[^\uD800-\uDBFF]/];

function parseListEntry(line: string): ListEntry | null {
  const [, namedNumber, plainNumber, stepText] = STEP_PATTERN.exec(line) ?? [];
  if (stepText) return { number: namedNumber ?? plainNumber ?? null, text: stepText };

  const [, bulletText] = BULLET_PATTERN.exec(line) ?? [];
  return bulletText ? { number: null, text: bulletText } : null;
}

/** A label is a short line that is not a sentence. */
function isLabel(line: string): boolean {
  return line.length <= MAX_LABEL_LENGTH && !CLAUSE_END_PATTERN.test(line);
}

/** A heading is a label that introduces a list or a paragraph, and is not a quantity. */
function isHeading(line: string, nextLine = ''): boolean {
  const introducesBlock =
    nextLine.length >= MIN_BODY_PARAGRAPH_LENGTH || parseListEntry(nextLine) !== null;
  return (
    INGREDIENTS_HEADING_PATTERN.test(line) ||
    (isLabel(line) && introducesBlock && !QUANTITY_PATTERN.test(line))
  );
}

/** Videos list ingredients without bullets. Adds one to each label under an Ingredients heading. */
function addIngredientBullets(lines: string[]): string[] {
  let isInIngredients = false;

  return lines.map((line) => {
    const isIngredient =
      isInIngredients &&
      isLabel(line) &&
      !parseListEntry(line) &&
      !INGREDIENTS_END_PATTERN.test(line);
    isInIngredients = isIngredient || INGREDIENTS_HEADING_PATTERN.test(line);
    return isIngredient ? `- ${line}` : line;
  });
}

function canContinueList(entries: ListEntry[], entry: ListEntry): boolean {
  const isSameKind = (entries[0]?.number === null) === (entry.number === null);
  return isSameKind && entries.length < MAX_LIST_ENTRY_COUNT;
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
  const lines = addIngredientBullets(
    text
      .split('\n')
      .map((line) => line.trim())
      .filter(Boolean),
  );
  const blocks: TextBlock[] = [];

  lines.forEach((line, index) => {
    const entry = parseListEntry(line);
    const lastBlock = blocks.at(-1);

    if (entry && lastBlock?.type === 'list' && canContinueList(lastBlock.entries, entry)) {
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
