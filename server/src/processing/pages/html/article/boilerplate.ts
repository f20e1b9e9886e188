import { getNameWords } from '../dom/nameWords.js';

/** A `<noscript>` with less text is a warning; with more, it is the page for script-less clients. */
const MIN_NOSCRIPT_CONTENT_LENGTH = 500;
/** An element with more of the page's paragraph text than this is a wrapper, whatever its name. */
const MAX_BOILERPLATE_TEXT_RATIO = 0.4;
/** An element with this much text, and this share of the page's, may hold the content. */
const MIN_WRAPPER_TEXT_LENGTH = 500;
const MIN_WRAPPER_TEXT_RATIO = 0.8;
/** With more paragraph text than this outside it, a hidden element is a dialog or a tab. */
const MAX_SHELL_TEXT_LENGTH = 200;
/** With less paragraph text than this outside its comments, a page is a discussion. */
const MIN_COMMENTED_TEXT_LENGTH = 500;

const BOILERPLATE_TAG_PATTERN = /^(nav|footer|figcaption|dialog|button|iframe)$/;
const BOILERPLATE_ROLE_PATTERN = /^(navigation|search|dialog|alertdialog|contentinfo|menu)$/;
const COMMENTS_SELECTOR =
  '#comments, .comments, .comments-area, .comments-section, .comment-list, .commentlist';
/** Words of class names and ids, which are English on sites of every language. */
const BOILERPLATE_NAME_PATTERN =
  /\b(caption|credits?|share|sharing|sharedaddy|newsletter|related|breadcrumbs?|advert|advertisement|sr only|screen reader text|visually ?hidden|skip link|editsection|author (bio|box|info)|comment (form|respond))\b/;

function countParagraphCharacters(root: Element): number {
  const paragraphs = root.localName === 'p' ? [root] : [...root.querySelectorAll('p')];
  return paragraphs.reduce((sum, paragraph) => sum + paragraph.textContent.length, 0);
}

/** Comments can be longer than the article that they follow. */
function removeComments(body: Element): void {
  const sections = [...body.querySelectorAll(COMMENTS_SELECTOR)].filter(
    (section) => !section.querySelector('h1') && !section.parentElement?.closest(COMMENTS_SELECTOR),
  );
  const commentLength = sections.reduce(
    (sum, section) => sum + countParagraphCharacters(section),
    0,
  );
  if (commentLength === 0) return;
  if (countParagraphCharacters(body) - commentLength < MIN_COMMENTED_TEXT_LENGTH) return;
  for (const section of sections) section.remove();
}

function countTextCharacters(element: Element): number {
  return element.textContent.trim().length;
}

function isHidden(element: Element): boolean {
  return element.hasAttribute('hidden') || element.getAttribute('aria-hidden') === 'true';
}

/** Removes the parts of `body` that Readability would otherwise mistake for content. */
export function removeBoilerplate(body: Element): void {
  removeComments(body);

  const paragraphLength = countParagraphCharacters(body);
  const minWrapperLength = Math.max(
    countTextCharacters(body) * MIN_WRAPPER_TEXT_RATIO,
    MIN_WRAPPER_TEXT_LENGTH,
  );
  const isWrapper = (element: Element) => countTextCharacters(element) >= minWrapperLength;

  /** A script reveals such an element once it has loaded, or when a dialog above it closes. */
  function isHiddenContent(element: Element): boolean {
    if (!isHidden(element) || !isWrapper(element)) return false;
    const hiddenLength = countParagraphCharacters(element);
    return (
      hiddenLength >= MIN_WRAPPER_TEXT_LENGTH &&
      paragraphLength - hiddenLength <= MAX_SHELL_TEXT_LENGTH
    );
  }

  function isBoilerplate(element: Element): boolean {
    if (element.localName === 'noscript') {
      return countTextCharacters(element) < MIN_NOSCRIPT_CONTENT_LENGTH;
    }
    if (element.parentElement?.localName === 'blockquote') return false;
    const hasBoilerplateName =
      BOILERPLATE_TAG_PATTERN.test(element.localName) ||
      BOILERPLATE_ROLE_PATTERN.test(element.getAttribute('role') ?? '') ||
      BOILERPLATE_NAME_PATTERN.test(getNameWords(element));
    return (
      hasBoilerplateName &&
      countParagraphCharacters(element) <= paragraphLength * MAX_BOILERPLATE_TEXT_RATIO &&
      !(isWrapper(element) && element.querySelector('h1'))
    );
  }

  function visitChildren(parent: Element): void {
    for (const element of [...parent.children]) {
      if (isBoilerplate(element)) {
        element.remove();
        continue;
      }
      if (isHiddenContent(element)) {
        element.removeAttribute('hidden');
        element.removeAttribute('aria-hidden');
      }
      if (element.localName !== 'pre') visitChildren(element);
      if (element.localName === 'noscript') element.replaceWith(...element.childNodes);
    }
  }

  visitChildren(body);
}
