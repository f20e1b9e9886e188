import { countCharacters, type TextBlock } from './textBlocks.js';

const MAX_PLACEHOLDER_LENGTH = 500;
const MAX_CONSENT_NOTICE_LENGTH = 1_500;
const MIN_CONSENT_TEXT_RATIO = 0.5;

/** Each alternative is a phrase of consent notices that a baking recipe does not contain. */
const CONSENT_TEXT_PATTERN =
  /\b(we|(web)?site|partners)\b.{0,40}\b(uses?|using|store)\b.{0,30}\bcookies|\b(accept|allow|reject|decline|manage|use of)( all| our| essential| optional)? cookies|cookie (policy|settings|preferences|notice)|we (value|care about|respect) your privacy|(store|storing) and.or access(ing)? information|\b(verwende[nt]|nutz(en|t)|utilis(e|ons|ation)|utiliza(mos)?|usa(mos)?|utilizz(a|iamo)|gebruik(en|t)|gebruik van)\b.{0,25}\bcookie/i;
const CONSENT_CONTROL_PATTERN =
  /^(accept|agree|allow|reject|decline|manage|customi[sz]e|i (agree|accept))\b.{0,25}$|\b(consent|personali[sz]ed (ads|content|advertising)|privacy (policy|settings))\b/i;

const PLACEHOLDER_PATTERN =
  /^(loading|please wait|redirecting)\b.{0,20}$|\b(enable|requires?|turn on|needs?|without)\b.{0,20}\bjavascript|javascript\b.{0,20}\b(disabled|required|enabled|not available)/i;

export function isConsentText(text: string): boolean {
  return CONSENT_TEXT_PATTERN.test(text);
}

/** True for the text that a script-only page shows until its scripts run. */
export function isPlaceholder(blocks: TextBlock[]): boolean {
  const contentBlocks = blocks.filter(
    ({ text, linkDensity }) => linkDensity < 1 && !PLACEHOLDER_PATTERN.test(text),
  );
  const length = countCharacters(blocks);
  return length <= MAX_PLACEHOLDER_LENGTH && countCharacters(contentBlocks) * 3 <= length;
}

/** True when `blocks` are mostly a cookie notice that no class name identified. */
export function isConsentNotice(blocks: TextBlock[]): boolean {
  const length = countCharacters(blocks);
  if (length > MAX_CONSENT_NOTICE_LENGTH || !blocks.some(({ text }) => isConsentText(text))) {
    return false;
  }
  const consentBlocks = blocks.filter(
    ({ text }) => isConsentText(text) || CONSENT_CONTROL_PATTERN.test(text),
  );
  return countCharacters(consentBlocks) >= length * MIN_CONSENT_TEXT_RATIO;
}
