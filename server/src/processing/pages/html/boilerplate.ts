import { isConsentText } from './placeholder.js';

/** A `<noscript>` with less text is a warning; with more, it is the page for script-less clients. */
const MIN_NOSCRIPT_CONTENT_LENGTH = 500;
/** An element with more of the page's paragraph text than this is a wrapper, whatever its name. */
const MAX_BOILERPLATE_TEXT_RATIO = 0.4;

const BOILERPLATE_TAG_PATTERN = /^(nav|footer|figcaption|dialog|button|script|iframe)$/;
const BOILERPLATE_ROLE_PATTERN = /^(navigation|search|dialog|alertdialog|contentinfo|menu)$/;
const CONSENT_NAME_PATTERN = /cookie|consent|gdpr|onetrust|didomi|\bcmp\b|privacy/;
/** Words of class names and ids, which are English on sites of every language. */
const BOILERPLATE_NAME_PATTERN =
  /\b(caption|credits?|share|sharing|sharedaddy|newsletter|related|breadcrumbs?|advert|advertisement|sr only|screen reader text|visually ?hidden|skip link|editsection|author (bio|box|info)|comments? (area|list|section|form|respond)|commentlist)\b/;

/** Returns the words of an element's class names and id, in lower case. */
export function getNameWords(element: Element): string {
  // The id of a heading or a section is usually its title, such as "sharing-a-kitchen".
  const isTitled =
    /^(h\d|section)$/.test(element.localName) ||
    /^H\d$/.test(element.firstElementChild?.tagName ?? '');
  const names = `${element.getAttribute('class') ?? ''} ${isTitled ? '' : element.id}`;
  return names
    .replace(/\b(tag|category)-\S+/g, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/[-_]+/g, ' ')
    .toLowerCase();
}

function countParagraphCharacters(root: Element): number {
  const paragraphs = root.localName === 'p' ? [root] : [...root.querySelectorAll('p')];
  return paragraphs.reduce((sum, paragraph) => sum + paragraph.textContent.length, 0);
}

function isConsentBanner(element: Element, nameWords: string): boolean {
  return (
    CONSENT_NAME_PATTERN.test(nameWords) &&
    !element.querySelector('article, main') &&
    isConsentText(element.textContent.replace(/\s+/g, ' '))
  );
}

/** Removes the parts of `body` that Readability would otherwise mistake for content. */
export function removeBoilerplate(body: Element): { hasConsentBanner: boolean } {
  let hasConsentBanner = false;
  const maxParagraphLength = countParagraphCharacters(body) * MAX_BOILERPLATE_TEXT_RATIO;

  function isBoilerplate(element: Element): boolean {
    if (element.localName === 'noscript') {
      return element.textContent.trim().length < MIN_NOSCRIPT_CONTENT_LENGTH;
    }
    const nameWords = getNameWords(element);
    if (isConsentBanner(element, nameWords)) {
      hasConsentBanner = true;
      return true;
    }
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
  return { hasConsentBanner };
}
