import { parseHTML } from 'linkedom';
import { defaultTreeAdapter, type DefaultTreeAdapterTypes } from 'parse5';

type TreeElement = DefaultTreeAdapterTypes.Element;

/** Readability's time grows with the cube of the depth. Deeper elements become siblings. */
const MAX_DOM_DEPTH = 64;
/** linkedom passes the class names as arguments, so too many overflow the stack. */
const MAX_CLASS_LENGTH = 10_000;

const COMMON_ATTRIBUTE_PATTERN = /^(id|class|role|content|datetime|item\w+|aria-(hidden|modal))$/;
/** Each attribute is a DOM node, so only those that a later step reads are copied. */
const TAG_ATTRIBUTES = new Map(
  Object.entries({
    a: ['href', 'rel'],
    base: ['href'],
    iframe: ['src'],
    img: ['src', 'data-src', 'width'],
    input: ['type'],
    li: ['value'],
    link: ['href'],
    ol: ['start', 'reversed'],
    source: ['src', 'type'],
    td: ['colspan'],
    video: ['src', 'poster', 'controls', 'autoplay', 'loop'],
  }),
);
const META_NAME_ATTRIBUTES = new Set(['property', 'name', 'http-equiv']);
const HIDDEN_STYLE_PATTERN = /display\s*:\s*none|visibility\s*:\s*hidden/i;

export interface IndexedDocument {
  document: Document;
  /** The elements that `document` was built with, by tag name and in document order. */
  elementsByTag: Map<string, Element[]>;
  /** The first content of each meta tag, by lower-case name. */
  metaValues: Map<string, string>;
}

function copyAttributes(source: TreeElement, element: Element): void {
  const tagAttributes = TAG_ATTRIBUTES.get(source.tagName);
  for (const { name, value } of source.attrs) {
    if (name === 'style') {
      if (HIDDEN_STYLE_PATTERN.test(value)) element.setAttribute('hidden', '');
      if (value.includes('line-through')) element.setAttribute(name, value);
    } else if (name === 'hidden') {
      // A collapsed section that the browser's search can open is content.
      if (value !== 'until-found') element.setAttribute(name, '');
    } else if (tagAttributes?.includes(name) || COMMON_ATTRIBUTE_PATTERN.test(name)) {
      element.setAttribute(name, name === 'class' ? value.slice(0, MAX_CLASS_LENGTH) : value);
    }
  }
}

/**
 * True when `source` only styles the text of `parent`, yet would be removed for its tag or name:
 * a token of highlighted code, such as `<span class="comment">`, or an accordion's heading button.
 */
function isTextWrapper(source: TreeElement, parent: Element): boolean {
  if (source.tagName === 'span') return /^(pre|code)$/.test(parent.localName);
  return source.tagName === 'button' && /^h\d$/.test(parent.localName);
}

function indexMetaTag({ attrs }: TreeElement, metaValues: Map<string, string>): void {
  const content = attrs.find(({ name }) => name === 'content')?.value.trim();
  for (const { name, value } of attrs) {
    const key = META_NAME_ATTRIBUTES.has(name) && value.toLowerCase();
    if (key && content && !metaValues.has(key)) metaValues.set(key, content);
  }
}

/** Copies a parse5 tree into a linkedom document, which is several times faster than jsdom's. */
export function copyTree(root: TreeElement | undefined): IndexedDocument {
  const { document } = parseHTML('<!doctype html><html></html>');
  const elementsByTag = new Map<string, Element[]>();
  const metaValues = new Map<string, string>();

  function copyElement(source: TreeElement, parent: Element, depth: number): void {
    if (source.tagName === 'meta') {
      indexMetaTag(source, metaValues);
      if (!source.attrs.some(({ name }) => name === 'itemprop')) return;
    }
    if (isTextWrapper(source, parent)) return copyChildren(source, parent, depth);

    const element = parent.appendChild(document.createElement(source.tagName));
    copyAttributes(source, element);
    const sameTagElements = elementsByTag.get(source.tagName) ?? [];
    sameTagElements.push(element);
    elementsByTag.set(source.tagName, sameTagElements);
    const isFlattened =
      depth >= MAX_DOM_DEPTH &&
      source.childNodes.some((node) => defaultTreeAdapter.isElementNode(node));
    copyChildren(source, isFlattened ? parent : element, depth + 1);
  }

  function copyChildren(source: TreeElement, parent: Element, depth: number): void {
    for (const child of source.childNodes) {
      if (defaultTreeAdapter.isTextNode(child)) {
        parent.appendChild(document.createTextNode(child.value));
      } else if (defaultTreeAdapter.isElementNode(child)) {
        copyElement(child, parent, depth);
      }
    }
  }

  if (root) copyChildren(root, document.documentElement, 0);
  return { document, elementsByTag, metaValues };
}
