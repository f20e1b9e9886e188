import { countCharacters, type TextBlock } from './dom/textBlocks.js';

const MAX_PLACEHOLDER_LENGTH = 500;

const MIN_CONSENT_TEXT_RATIO = 0.5;

/** Each alternative is a phrase of consent notices that a baking recipe does not contain. */
const CONSENT_PHRASES = [
  /\b(we|(web)?site|partners)\b[^.]{0,40}\b(uses?|using)\b[^.]{0,30}\bcookies\b[^]{0,200}\b(experience|personali[sz]|analy|traffic|ad(vert|s\b)|accept|agree|consent|privacy|site)/i,
  /\b(we|this (web)?site) uses? cookies\W*$/i,
  /\b((accept|reject|decline|use of)( all| our| essential| optional)?|allow all) cookies/i,
  /cookie (policy|settings|preferences|notice)|we (value|care about|respect) your privacy/i,
  /(store|storing) and.or access(ing)? information/i,
  /\b(verwende[nt]|nutz(en|t)|utilis(e|ons|ation)|utiliza(mos)?|usa(mos)?|utilizz(a|iamo)|gebruik(en|t| van))\b[^.]{0,25}\bcookie/i,
];
/** The vocabulary of a notice's other paragraphs and of its controls. */
const CONSENT_TOPIC_PATTERN =
  /\b(consent|privacy|partners|vendors|personal (data|information)|personali[sz]|advertising|tracking|preferences|your choices?|settings|accept|agree|reject|decline|(these|essential|necessary|analytics) cookies|datenschutz|einwillig|données|datos|dati)/i;

const PLACEHOLDER_PATTERN =
  /^(loading|please wait|redirecting)\b.{0,20}$|\b(enable|requires?|turn on|needs?|without)\b.{0,20}\bjavascript|javascript\b.{0,20}\b(disabled|required|enabled|not available)/i;

export function isConsentText(text: string): boolean {
  return CONSENT_PHRASES.some((pattern) => pattern.test(text));
}

/** True for the text that a script-only page shows until its scripts run. */
export function isPlaceholder(blocks: TextBlock[]): boolean {
  const contentBlocks = blocks.filter(
    ({ text, linkDensity }) => linkDensity < 1 && !PLACEHOLDER_PATTERN.test(text),
  );
  const length = countCharacters(blocks);
  return length <= MAX_PLACEHOLDER_LENGTH && countCharacters(contentBlocks) * 3 <= length;
}

/** True when `blocks` state that cookies are used and are mostly about that subject. */
export function isConsentNotice(blocks: TextBlock[]): boolean {
  if (!blocks.some(({ text }) => isConsentText(text))) return false;
  const consentBlocks = blocks.filter(
    ({ text }) => CONSENT_TOPIC_PATTERN.test(text) || isConsentText(text),
  );
  return countCharacters(consentBlocks) >= countCharacters(blocks) * MIN_CONSENT_TEXT_RATIO;
}
