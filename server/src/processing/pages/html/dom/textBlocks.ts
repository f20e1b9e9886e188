import { isElement, readRaisedDigits, startsNewWord } from './inlineText.js';
import { ListPrefixes } from './listPrefixes.js';
import { collapseWhitespace, removeListMarker } from './strings.js';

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
const SKIPPED_TAG_PATTERN = /^(title|iframe|video|audio|object|canvas|button|rt|rp)$/;
/** A shorter list item is one line, even when its amount and its name are separate blocks. */
const MAX_INLINE_ITEM_LENGTH = 120;

class BlockCollector {
  readonly blocks: TextBlock[] = [];
  private text = '';
  private linkLength = 0;
  private type: TextBlock['type'] = 'paragraph';
  private pendingPrefix: string | undefined;
  private isInsideLink = false;
  /** True inside a table row or a short list item, whose descendants share one line. */
  private isInsideRow = false;
  /** The cell boundaries since the block's last text, or null before its first text. */
  private pendingCellCount: number | null = null;
  private readonly listPrefixes = new ListPrefixes();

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
    this.pendingCellCount = null;
    if (!text.trim()) return;
    const linkDensity = linkLength && linkLength / text.replace(/\s/g, '').length;
    if (type === 'preformatted') {
      this.blocks.push({ text: text.replace(/^\n+/, '').trimEnd(), type, linkDensity });
      return;
    }
    const lines = text.split('\n').map(collapseWhitespace).join('\n');
    for (const paragraph of lines.split(/\n{2,}/).map((part) => part.trim())) {
      const prefix = this.pendingPrefix;
      if (!paragraph || `${paragraph.replace(/\.$/, '')}. ` === prefix) continue;
      this.pendingPrefix = undefined;
      this.blocks.push({ text: paragraph, type: prefix ? 'listItem' : type, prefix, linkDensity });
    }
  }

  private appendText(text: string): void {
    if (/\S/.test(text)) {
      // An empty cell between two others keeps its separator, so that the columns stay in order.
      this.text += ' | '.repeat(this.pendingCellCount ?? 0);
      this.pendingCellCount = 0;
    }
    this.text += this.type === 'preformatted' ? text : text.replaceAll('\n', ' ');
    if (this.isInsideLink) this.linkLength += text.replace(/\s/g, '').length;
  }

  private visitElement(element: Element): void {
    const tagName = element.localName;
    if (SKIPPED_TAG_PATTERN.test(tagName)) return;
    if (tagName === 'br') {
      this.text += '\n';
    } else if (this.isInsideRow && BLOCK_TAG_PATTERN.test(tagName)) {
      if (/^t[dh]$/.test(tagName) && this.pendingCellCount !== null) this.pendingCellCount++;
      this.text += ' ';
      this.visitChildren(element);
    } else if (BLOCK_TAG_PATTERN.test(tagName)) {
      this.visitBlock(element);
    } else {
      this.visitInline(element);
    }
  }

  private visitInline(element: Element): void {
    const raisedDigits = readRaisedDigits(element);
    if (raisedDigits) return this.appendText(raisedDigits);
    if (startsNewWord(element)) this.text += ' ';
    const wasInsideLink = this.isInsideLink;
    this.isInsideLink ||= element.localName === 'a' && element.hasAttribute('href');
    this.visitChildren(element);
    this.isInsideLink = wasInsideLink;
  }

  private visitBlock(element: Element): void {
    this.endBlock();
    const tagName = element.localName;
    const parentType = this.type;
    const isList = tagName === 'ol' || tagName === 'ul';
    if (isList) this.listPrefixes.openList(element);
    if (tagName === 'li') this.pendingPrefix = this.listPrefixes.takePrefix(element);
    if (tagName === 'pre') this.type = 'preformatted';
    if (/^h\d$/.test(tagName)) this.type = 'heading';
    this.isInsideRow = isRow(element);
    if (this.isInsideRow && tagName === 'tr') this.type = 'tableRow';
    this.visitChildren(element);
    this.isInsideRow = false;
    this.endBlock();
    this.type = parentType;
    if (tagName === 'li') this.pendingPrefix = undefined;
    if (isList) this.listPrefixes.closeList();
  }
}

/** Unlike `querySelector`, it compiles no selector, which costs more than a small subtree's visit. */
function hasDescendant(parent: Element, tagPattern: RegExp): boolean {
  for (let child = parent.firstElementChild; child; child = child.nextElementSibling) {
    if (tagPattern.test(child.localName) || hasDescendant(child, tagPattern)) return true;
  }
  return false;
}

/** A `<tr>` that holds paragraphs or lists belongs to a layout table and is not a row. */
function isRow(element: Element): boolean {
  if (element.localName === 'tr') {
    return !element.querySelector('table, ul, ol, pre, h1, h2, h3, p + p, br + br');
  }
  return (
    element.localName === 'li' &&
    collapseWhitespace(element.textContent).length <= MAX_INLINE_ITEM_LENGTH &&
    !hasDescendant(element, /^(li|pre|h[234])$/)
  );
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

export function countCharacters(blocks: { text: string }[]): number {
  return blocks.reduce((sum, { text }) => sum + text.length, 0);
}

/** Separates blocks by a blank line, and the items of a list or table by a line feed. */
export function renderBlocks(blocks: TextBlock[]): string {
  return blocks
    .map(({ text, type, prefix }, index) => {
      const isListed = type === 'listItem' || type === 'tableRow';
      const separator = isListed && blocks[index - 1]?.type === type ? '\n' : '\n\n';
      const hasOwnNumber = /^\d{1,3}[.)]\s/.test(text);
      return separator + (prefix && !hasOwnNumber ? prefix + removeListMarker(text) : text);
    })
    .join('')
    .trim();
}
