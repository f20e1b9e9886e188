import { defaultTreeAdapter, type DefaultTreeAdapterTypes } from 'parse5';

type TreeElement = DefaultTreeAdapterTypes.Element;
type TreeNode = DefaultTreeAdapterTypes.ChildNode;

const MIN_MENU_LINK_DENSITY = 0.6;
/** A heading with more text lacks its end tag, and holds the content that follows it. */
const MAX_HEADING_LENGTH = 1_000;

const OMITTED_TAG_NAMES = new Set([
  'script',
  'style',
  'svg',
  'template',
  'select',
  'textarea',
  'noframes',
  'annotation',
]);
/** Elements that carry metadata or identify the page, wherever they are. */
const ESSENTIAL_TAG_NAMES = new Set(['head', 'body', 'meta', 'base', 'h1', 'video']);
/** Elements that mean something without text. */
const VOID_TAG_NAMES = new Set(['img', 'br', 'hr', 'input', 'iframe', 'source', 'td', 'th']);
/** Elements beside which white space is not rendered. */
const BLOCK_TAG_PATTERN =
  /^(p|div|section|article|main|header|footer|aside|nav|figure|form|[ou]l|li|t[rdh]|tbody|h\d|head|body)$/;
/** The empty mount point of such a widget identifies a bot challenge. */
const CHALLENGE_ID_PATTERN = /captcha|challenge/;
const MENU_TAG_NAMES = new Set(['nav', 'footer', 'aside', 'header']);
const MENU_NAME_PATTERN = /nav|menu|footer|sidebar/i;

interface SubtreeSummary {
  textLength: number;
  linkLength: number;
  hasVoidElement: boolean;
  isEssential: boolean;
}

function getAttribute(element: TreeElement, name: string): string {
  return element.attrs.find((attribute) => attribute.name === name)?.value ?? '';
}

function isBlock(node: TreeNode | undefined): boolean {
  return node !== undefined && BLOCK_TAG_PATTERN.test(node.nodeName);
}

function isText(node: TreeNode | undefined): boolean {
  return node !== undefined && defaultTreeAdapter.isTextNode(node) && node.value.trim() !== '';
}

/** A removed block still separates the text beside it, and a removed span leaves its space. */
function listSeparators(element: TreeElement, ...neighbours: (TreeNode | undefined)[]): TreeNode[] {
  if (!isBlock(element)) return element.childNodes.slice(0, 1);
  return neighbours.some(isText) ? [{ ...element, childNodes: [] }] : [];
}

function isMenu(element: TreeElement, { textLength, linkLength }: SubtreeSummary): boolean {
  if (linkLength <= textLength * MIN_MENU_LINK_DENSITY || !isBlock(element)) return false;
  const names = ['class', 'id', 'role'].map((name) => getAttribute(element, name)).join(' ');
  return MENU_TAG_NAMES.has(element.tagName) || MENU_NAME_PATTERN.test(names);
}

function isRemovable(element: TreeElement, summary: SubtreeSummary): boolean {
  if (summary.isEssential) return false;
  if (summary.textLength > 0) return isMenu(element, summary);
  return !summary.hasVoidElement;
}

/**
 * Removes menus, empty elements and indentation from a parse5 tree. They are most of a page's
 * nodes, and every later step takes time in proportion to the node count.
 */
export function pruneTree(element: TreeElement): SubtreeSummary {
  const summary: SubtreeSummary = {
    textLength: 0,
    linkLength: 0,
    hasVoidElement:
      VOID_TAG_NAMES.has(element.tagName) || CHALLENGE_ID_PATTERN.test(getAttribute(element, 'id')),
    isEssential:
      ESSENTIAL_TAG_NAMES.has(element.tagName) || getAttribute(element, 'itemprop') !== '',
  };
  // Highlighted code keeps its indentation in spans that hold only white space.
  if (element.tagName === 'pre') return { ...summary, isEssential: true };

  const siblings = element.childNodes;
  element.childNodes = [];
  for (const [index, node] of siblings.entries()) {
    if (defaultTreeAdapter.isTextNode(node)) {
      const length = node.value.trim().length;
      summary.textLength += length;
      const isIndentation =
        length === 0 && (isBlock(siblings[index - 1]) || isBlock(siblings[index + 1]));
      if (!isIndentation) element.childNodes.push(node);
    } else if (defaultTreeAdapter.isElementNode(node) && !OMITTED_TAG_NAMES.has(node.tagName)) {
      const childSummary = pruneTree(node);
      if (isRemovable(node, childSummary)) {
        element.childNodes.push(...listSeparators(node, siblings[index - 1], siblings[index + 1]));
        continue;
      }
      element.childNodes.push(node);
      summary.textLength += childSummary.textLength;
      summary.linkLength += childSummary.linkLength;
      summary.hasVoidElement ||= childSummary.hasVoidElement;
      summary.isEssential ||= childSummary.isEssential;
    }
  }
  if (element.tagName === 'a') summary.linkLength = summary.textLength;
  if (summary.textLength > MAX_HEADING_LENGTH && /^h\d$/.test(element.tagName)) {
    element.tagName = 'div';
  }
  return summary;
}
