import { parseHTML } from 'linkedom';
import { defaultTreeAdapter, parse, type DefaultTreeAdapterTypes } from 'parse5';
import { pruneTree } from './pruneTree.js';

/** parse5 needs about 40 bytes of memory per character. */
const MAX_MARKUP_LENGTH = 4_000_000;
const MAX_ELEMENT_COUNT = 50_000;
/** parse5's time grows with the square of the depth. */
const MAX_PARSE_DEPTH = 2_000;
/** Readability's time grows with the cube of the depth. Deeper elements become siblings. */
const MAX_DOM_DEPTH = 64;

const COPIED_ATTRIBUTE_PATTERN =
  /^(id|class|role|href|src|data-src|rel|name|property|content|value|type|start|width|poster|hidden|controls|autoplay|loop|datetime|http-equiv|colspan|item\w+|aria-(hidden|modal))$/;
const HIDDEN_STYLE_PATTERN = /display\s*:\s*none|visibility\s*:\s*hidden/i;

const NON_CONTENT_PATTERN =
  /<!--(?:-?>|[^]*?(?:--!?>|$))|<(script|style)(?=[\s>])([^<>]*)(?<!\/)>[^]*?(?:<\/\1\s*>|$)|;base64,[\w+/=]+/gi;

const LONG_TAG_PATTERN = /<[a-z][^<>]{80}[^<>]*/g;
const UNUSED_ATTRIBUTE_PATTERN =
  /\s(?:data-(?!src=)[\w-]+|on[a-z]+|srcset|sizes|alt|title|aria-label|d|points)="[^"]*"(?=[\s/]|$)/g;

class ParseLimitError extends Error {}

/** Drops comments, styles, code, data URIs and unused attributes: most of a page's bytes. */
function stripNonContent(html: string): string {
  return html
    .replace(NON_CONTENT_PATTERN, (match, _tagName, attributes?: string) =>
      attributes?.toLowerCase().includes('ld+json') ? match : '',
    )
    .replace(LONG_TAG_PATTERN, (tag) => tag.replace(UNUSED_ATTRIBUTE_PATTERN, ''));
}

/** Parses as a browser does. At a limit it returns the part that is already parsed. */
function parseWithinLimits(html: string) {
  const tree = defaultTreeAdapter.createDocument();
  let depth = 0;
  let elementCount = 0;
  const treeAdapter: typeof defaultTreeAdapter = {
    ...defaultTreeAdapter,
    createDocument: () => tree,
    createElement(...parameters) {
      if (++elementCount > MAX_ELEMENT_COUNT) throw new ParseLimitError();
      return defaultTreeAdapter.createElement(...parameters);
    },
    onItemPush() {
      if (++depth > MAX_PARSE_DEPTH) throw new ParseLimitError();
    },
    onItemPop() {
      depth--;
    },
  };
  try {
    parse(html.slice(0, MAX_MARKUP_LENGTH), { treeAdapter, scriptingEnabled: false });
  } catch (error) {
    if (!(error instanceof ParseLimitError)) throw error;
    return { tree, isTruncated: true };
  }
  return { tree, isTruncated: html.length > MAX_MARKUP_LENGTH };
}

function copyElement(source: DefaultTreeAdapterTypes.Element, document: Document): Element {
  const element = document.createElement(source.tagName);
  for (const { name, value } of source.attrs) {
    if (COPIED_ATTRIBUTE_PATTERN.test(name)) element.setAttribute(name, value);
    if (name === 'style' && HIDDEN_STYLE_PATTERN.test(value)) element.setAttribute('hidden', '');
  }
  return element;
}

function copyChildren(source: DefaultTreeAdapterTypes.Element, target: Element, depth: number) {
  const document = target.ownerDocument;
  for (const child of source.childNodes) {
    if (defaultTreeAdapter.isTextNode(child)) {
      target.appendChild(document.createTextNode(child.value));
    } else if (defaultTreeAdapter.isElementNode(child)) {
      const element = target.appendChild(copyElement(child, document));
      const isLeaf = !child.childNodes.some((node) => defaultTreeAdapter.isElementNode(node));
      copyChildren(child, depth < MAX_DOM_DEPTH || isLeaf ? element : target, depth + 1);
    }
  }
}

/**
 * Builds a bounded DOM. parse5 repairs the markup, because linkedom's own parser does not; linkedom
 * holds the result, because it is several times faster than jsdom.
 */
export function parseHtml(html: string): { document: Document; isTruncated: boolean } {
  const { document } = parseHTML('<!doctype html><html></html>');
  const { tree, isTruncated } = parseWithinLimits(stripNonContent(html).replaceAll('\0', ''));
  const root = tree.childNodes.find((node) => defaultTreeAdapter.isElementNode(node));
  if (root) {
    pruneTree(root);
    copyChildren(root, document.documentElement, 0);
  }
  return { document, isTruncated };
}
