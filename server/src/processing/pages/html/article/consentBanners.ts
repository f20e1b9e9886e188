import { getNameWords } from '../dom/nameWords.js';
import { readBlocks } from '../dom/textBlocks.js';
import { isConsentNotice } from '../placeholder.js';

const BANNER_NAME_PATTERN = /cookie|consent|gdpr|onetrust|didomi|\bcmp\b|privacy/;
const ACCEPT_LABEL_PATTERN =
  /^(i )?(accept|agree|allow|ok\b|got it|alle |akzept|acept|aceit|accett)/i;
const MAX_BUTTON_DEPTH = 3;

/** The text decides, because a page's wrapper can have a name such as "has-cookie-bar". */
function isBanner(element: Element): boolean {
  return (
    !/^(html|body)$/.test(element.localName) &&
    !element.querySelector('article, main') &&
    isConsentNotice(readBlocks(element))
  );
}

/** Returns `element` when it is named as a banner, or the nearest ancestors of an accept button. */
function listCandidates(element: Element): Element[] {
  if (element.localName !== 'button') {
    return BANNER_NAME_PATTERN.test(getNameWords(element)) ? [element] : [];
  }
  if (!ACCEPT_LABEL_PATTERN.test(element.textContent.trim())) return [];
  const ancestors: Element[] = [];
  let ancestor = element.parentElement;
  while (ancestor && ancestors.length < MAX_BUTTON_DEPTH) {
    ancestors.push(ancestor);
    ancestor = ancestor.parentElement;
  }
  return ancestors;
}

/** Removes the cookie banners that a name or an accept button identifies, and returns their count. */
export function removeConsentBanners(body: Element): number {
  // Many buttons can share an ancestor, whose text is read once.
  const testedElements = new Set<Element>();
  let bannerCount = 0;
  for (const element of body.querySelectorAll('div, section, aside, dialog, form, button')) {
    if (!element.isConnected) continue;
    const candidates = listCandidates(element).filter(
      (candidate) => !testedElements.has(candidate),
    );
    for (const candidate of candidates) testedElements.add(candidate);
    const banner = candidates.find(isBanner);
    if (!banner) continue;
    banner.remove();
    bannerCount++;
  }
  return bannerCount;
}
