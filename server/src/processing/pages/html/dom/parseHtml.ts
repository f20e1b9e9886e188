import { defaultTreeAdapter, parse } from 'parse5';
import { copyTree, type IndexedDocument } from './copyTree.js';
import { pruneTree } from './pruneTree.js';
import { stripMarkup } from './stripMarkup.js';

/** parse5 needs about 40 bytes of memory per character. */
const MAX_MARKUP_LENGTH = 4_000_000;
const MAX_ELEMENT_COUNT = 50_000;
/** parse5's time grows with the square of the depth. */
const MAX_PARSE_DEPTH = 2_000;

export interface ParsedHtml extends IndexedDocument {
  jsonLdSources: string[];
  /** True when the markup exceeds a parsing limit, so that `document` holds only its start. */
  isTruncated: boolean;
}

class ParseLimitError extends Error {}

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

/** Builds a bounded DOM. parse5 repairs the markup, because linkedom's own parser does not. */
export function parseHtml(html: string): ParsedHtml {
  const { markup, jsonLdSources } = stripMarkup(html);
  const { tree, isTruncated } = parseWithinLimits(markup);
  const root = tree.childNodes.find((node) => defaultTreeAdapter.isElementNode(node));
  if (root) pruneTree(root);
  return { ...copyTree(root), jsonLdSources, isTruncated };
}
