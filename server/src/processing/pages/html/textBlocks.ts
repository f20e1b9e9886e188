import { parseHtml } from './parseHtml.js';

/** A paragraph, heading, list item or table row. */
export interface TextBlock {
  /** Contains a line feed for each `<br>`. */
  text: string;
  type: 'paragraph' | 'heading' | 'listItem' | 'tableRow' | 'preformatted';
  /** The indentation and the bullet or number of a list item. */
  prefix?: string;
  /** The share of the text that is inside links, from 0 to 1. */
  linkDensity: number;
}

const BLOCK_TAG_PATTERN =
  /^(p|div|section|article|main|header|footer|aside|nav|blockquote|figure|figcaption|address|center|details|summary|form|fieldset|legend|hr|[oud]l|li|d[dt]|table|caption|t[rdh]|pre|h[1-6])$/;
const SKIPPED_TAG_PATTERN = /^(script|title|iframe|video|audio|object|canvas|button|rt|rp)$/;
const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u200b\u2060\ufeff]|(?![\t\n\r])\p{Cc}/gu;
const LIST_MARKER_PATTERN = /^(?:[-–•*·▢□]|\d{1,2}[.)])\s+/;

export function collapseWhitespace(text: string): string {
  return text.replace(INVISIBLE_CHARACTER_PATTERN, '').replace(/\s+/g, ' ').trim();
}

/** Keeps lower-case letters and digits only, for comparisons that ignore formatting. */
export function toComparisonKey(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, '');
}

export function isElement(node: Node): node is Element {
  return node.nodeType === node.ELEMENT_NODE;
}

class BlockCollector {
  readonly blocks: TextBlock[] = [];
  private text = '';
  private linkLength = 0;
  private type: TextBlock['type'] = 'paragraph';
  private pendingPrefix: string | undefined;
  private isInsideLink = false;
  /** The next number of each open list; null for a bulleted list. */
  private readonly listCounters: (number | null)[] = [];

  visitChildren(parent: Node): void {
    for (let node = parent.firstChild; node; node = node.nextSibling) {
      if (isElement(node)) this.visitElement(node);
      else this.appendText(node.textContent ?? '');
    }
  }

  endBlock(): void {
    const { text, type, linkLength } = this;
    this.text = '';
    this.linkLength = 0;
    if (!text.trim()) return;
    const linkDensity = linkLength / text.replace(/\s/g, '').length;
    if (type === 'preformatted') {
      this.blocks.push({ text: text.replace(/^\n+/, '').trimEnd(), type, linkDensity });
      return;
    }
    const lines = text.split('\n').map(collapseWhitespace).join('\n');
    for (const paragraph of lines.split(/\n{2,}/).map((part) => part.trim())) {
      if (!paragraph) continue;
      const prefix = this.pendingPrefix;
      this.pendingPrefix = undefined;
      this.blocks.push({ text: paragraph, type: prefix ? 'listItem' : type, prefix, linkDensity });
    }
  }

  private appendText(text: string): void {
    this.text += this.type === 'preformatted' ? text : text.replace(/\s+/g, ' ');
    if (this.isInsideLink) this.linkLength += text.replace(/\s/g, '').length;
  }

  private visitElement(element: Element): void {
    const tagName = element.localName;
    if (SKIPPED_TAG_PATTERN.test(tagName)) return;
    if (tagName === 'br') {
      this.text += '\n';
    } else if (this.type === 'tableRow' && BLOCK_TAG_PATTERN.test(tagName)) {
      const isNextCell = /^t[dh]$/.test(tagName) && this.text.trim() && element.textContent.trim();
      this.text += isNextCell ? ' | ' : ' ';
      this.visitChildren(element);
    } else if (BLOCK_TAG_PATTERN.test(tagName)) {
      this.visitBlock(element);
    } else {
      const wasInsideLink = this.isInsideLink;
      this.isInsideLink ||= tagName === 'a' && element.hasAttribute('href');
      this.visitChildren(element);
      this.isInsideLink = wasInsideLink;
    }
  }

  private visitBlock(element: Element): void {
    this.endBlock();
    const tagName = element.localName;
    const parentType = this.type;
    const isList = tagName === 'ol' || tagName === 'ul';
    if (isList) {
      this.listCounters.push(tagName === 'ol' ? Number(element.getAttribute('start')) || 1 : null);
    }
    if (tagName === 'li') this.pendingPrefix = this.takeListPrefix();
    if (tagName === 'pre') this.type = 'preformatted';
    if (/^h\d$/.test(tagName)) this.type = 'heading';
    if (tagName === 'tr' && isDataRow(element)) this.type = 'tableRow';
    this.visitChildren(element);
    this.endBlock();
    this.type = parentType;
    if (tagName === 'li') this.pendingPrefix = undefined;
    if (isList) this.listCounters.pop();
  }

  private takeListPrefix(): string {
    const depth = Math.max(this.listCounters.length - 1, 0);
    const number = this.listCounters[depth] ?? null;
    if (number !== null) this.listCounters[depth] = number + 1;
    return '  '.repeat(depth) + (number === null ? '- ' : `${number}. `);
  }
}

/** A row that holds paragraphs or lists belongs to a layout table. */
function isDataRow(row: Element): boolean {
  return !row.querySelector('table, ul, ol, pre, h1, h2, h3, p + p, br + br');
}

export function readBlocks(root: Node): TextBlock[] {
  const collector = new BlockCollector();
  collector.visitChildren(root);
  collector.endBlock();
  return collector.blocks;
}

export function readLines(root: Node): string[] {
  return readBlocks(root).flatMap(({ text }) => text.split('\n'));
}

/** Returns the lines of a metadata value, which may hold markup or twice-escaped entities. */
export function splitMarkupLines(value: string): string[] {
  let text = value;
  for (let pass = 0; pass < 2 && /<\/?[a-z][^<>]*>|&#?\w+;/i.test(text); pass++) {
    text = readLines(parseHtml(text.replaceAll('\n', '<br>')).body).join('\n');
  }
  return text
    .split(/[\r\n]/)
    .map(collapseWhitespace)
    .filter(Boolean);
}

export function removeListMarker(text: string): string {
  return text.replace(LIST_MARKER_PATTERN, '');
}

export function countCharacters(blocks: TextBlock[]): number {
  return blocks.reduce((sum, { text }) => sum + text.length, 0);
}

/** Separates blocks by a blank line, and the items of a list or table by a line feed. */
export function renderBlocks(blocks: TextBlock[]): string {
  return blocks
    .map(({ text, type, prefix }, index) => {
      const isRow = type === 'listItem' || type === 'tableRow';
      const separator = isRow && blocks[index - 1]?.type === type ? '\n' : '\n\n';
      const hasOwnNumber = /^\d{1,2}[.)]\s/.test(text);
      return separator + (prefix && !hasOwnNumber ? prefix + removeListMarker(text) : text);
    })
    .join('')
    .trim();
}
