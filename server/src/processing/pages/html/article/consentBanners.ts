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

function findBannerOfButton(button: Element): Element | undefined {
  let ancestor = button.parentElement;
  for (let depth = 0; ancestor && depth < MAX_BUTTON_DEPTH; depth++) {
    if (isBanner(ancestor)) return ancestor;
    ancestor = ancestor.parentElement;
  }
  return undefined;
}

function findBanner(element: Element): Element | undefined {
  if (element.localName === 'button') {
    const isAcceptButton = ACCEPT_LABEL_PATTERN.test(element.textContent.trim());
    return isAcceptButton ? findBannerOfButton(element) : undefined;
  }
  return BANNER_NAME_PATTERN.test(getNameWords(element)) && isBanner(element) ? element : undefined;
}

/** Removes the cookie banners that a name or an accept button identifies, and returns their count. */
export function removeConsentBanners(body: Element): number {
  let bannerCount = 0;
  for (const element of body.querySelectorAll('div, section, aside, dialog, form, button')) {
    const banner = element.isConnected && findBanner(element);
    if (!banner) continue;
    banner.remove();
    bannerCount++;
  }
  return bannerCount;
}
