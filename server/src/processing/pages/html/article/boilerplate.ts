import { getNameWords } from '../dom/nameWords.js';

/** A `<noscript>` with less text is a warning; with more, it is the page for script-less clients. */
const MIN_NOSCRIPT_CONTENT_LENGTH = 500;
/** An element with more of the page's paragraph text than this is a wrapper, whatever its name. */
const MAX_BOILERPLATE_TEXT_RATIO = 0.4;

/** With less paragraph text than this outside its comments, a page is a discussion. */
const MIN_COMMENTED_TEXT_LENGTH = 500;

const BOILERPLATE_TAG_PATTERN = /^(nav|footer|figcaption|dialog|button|script|iframe)$/;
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
  if (
    commentLength === 0 ||
    countParagraphCharacters(body) - commentLength < MIN_COMMENTED_TEXT_LENGTH
  )
    return;
  for (const section of sections) section.remove();
}

/** Removes the parts of `body` that Readability would otherwise mistake for content. */
export function removeBoilerplate(body: Element): void {
  removeComments(body);

  const maxParagraphLength = countParagraphCharacters(body) * MAX_BOILERPLATE_TEXT_RATIO;

  function isBoilerplate(element: Element): boolean {
    if (element.localName === 'noscript') {
      return element.textContent.trim().length < MIN_NOSCRIPT_CONTENT_LENGTH;
    }
    const nameWords = getNameWords(element);

    if (element.parentElement?.localName === 'blockquote') return false;
    const hasBoilerplateName =
      BOILERPLATE_TAG_PATTERN.test(element.localName) ||
      BOILERPLATE_ROLE_PATTERN.test(element.getAttribute('role') ?? '') ||
      BOILERPLATE_NAME_PATTERN.test(nameWords);
    return hasBoilerplateName && countParagraphCharacters(element) <= maxParagraphLength;
  }

  function visitChildren(parent: Element): void {
    for (const element of [...parent.children]) {
      if (isBoilerplate(element)) {
        element.remove();
        continue;
      }
      if (element.localName !== 'pre') visitChildren(element);
      if (element.localName === 'noscript') element.replaceWith(...element.childNodes);
    }
  }

  visitChildren(body);
}
