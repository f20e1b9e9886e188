import type { InterstitialType } from '../parsedPage.js';
import type { SourcePage } from './dom/sourcePage.js';
import { countCharacters, type TextBlock } from './dom/textBlocks.js';
import { isConsentText } from './placeholder.js';

/** A page with more text than this is content, whatever its title or forms. */
const MAX_INTERSTITIAL_LENGTH = 1_500;
/** Consent pages list their purposes and partners, so they are longer than other interstitials. */
const MAX_CONSENT_PAGE_LENGTH = 6_000;
/** Below this, a phrase or a widget is the page's subject and not a mention. */
const MAX_PROMPT_LENGTH = 500;

/** Matches a title only when the phrase is a whole segment of it. */
const buildTitlePattern = (phrases: string) =>
  new RegExp(`(^|[|•·–—-] )(${phrases})[.…!?]*($| [|•·–—/-])`, 'i');

const CHALLENGE_TITLE_PATTERN = buildTitlePattern(
  'just a moment|one moment,? please|please wait|attention required|access denied|access to this page has been denied|pardon our interruption|(robot|security|bot|browser) (check(point)?|verification)|human verification|are you (a )?(robot|human)|robot or human|checking your browser|client challenge|ddos-guard|request rejected|captcha|403 forbidden|making sure you.re not a bot',
);
const CHALLENGE_TEXT_PATTERN =
  /(verify(ing)?|confirm|prove|make sure)( that)? you( a|.)re (a human|human|not a (ro)?bot)|checking (your browser|if the site connection)|enable (javascript and cookies to continue|js and disable any ad)|unusual traffic from your|incapsula incident/i;
const CHALLENGE_ID_PATTERN = /^(challenge-(form|running|error-text)|cf-wrapper|px-captcha)$/;
const CHALLENGE_FRAME_PATTERN = /captcha-delivery|_Incapsula_/;

const LOGIN_TITLE_PATTERN = buildTitlePattern(
  '(please )?(log|sign) ?in( (to|or|required)\\b.{0,30})?|anmelden|connexion|se connecter|iniciar sesión|accedi|entrar|inloggen',
);
const LOGIN_PATH_PATTERN =
  /\/(wp-)?(log[-_]?in|sign[-_]?in|authwall|authorize|servicelogin|sso)(\.\w+|\/(identifier)?)?$/i;

const CONSENT_TITLE_PATTERN = buildTitlePattern(
  'before you continue( to .{1,30})?|(cookie|privacy) (consent|notice|settings|choices|preferences)|we value your privacy|your privacy( choices)?|consent',
);
const CONSENT_URL_PATTERN = /^https?:\/\/(consent|guce)\.|\/(cookie-?)?(consent|wall)\/?(\?|$)/i;

/** Evidence that must be read before boilerplate removal changes the document. */
interface InterstitialSignals {
  url: string;
  title: string;
  hasChallengeWidget: boolean;
  hasPasswordField: boolean;
  hasOpenGraphTags: boolean;
}

function hasChallengeWidget(page: SourcePage): boolean {
  const containers = ['div', 'form', 'span', 'h2'].flatMap((tagName) => page.listElements(tagName));
  return (
    containers.some(({ id }) => CHALLENGE_ID_PATTERN.test(id)) ||
    page
      .listElements('iframe')
      .some((frame) => CHALLENGE_FRAME_PATTERN.test(frame.getAttribute('src') ?? ''))
  );
}

export function readInterstitialSignals(page: SourcePage): InterstitialSignals {
  const passwordField = page
    .listElements('input')
    .find((input) => input.getAttribute('type')?.toLowerCase() === 'password');
  const previewTags = ['og:title', 'og:description', 'twitter:title', 'twitter:description'];
  return {
    url: page.url,
    title: page.documentTitle,
    hasChallengeWidget: hasChallengeWidget(page),
    hasPasswordField: !!passwordField && !passwordField.closest('header, nav, aside, [hidden]'),
    hasOpenGraphTags: page.getMetaValue(...previewTags) !== undefined,
  };
}

function isChallenge(signals: InterstitialSignals, blocks: TextBlock[]): boolean {
  const length = countCharacters(blocks);
  if (length > MAX_INTERSTITIAL_LENGTH) return false;
  if (signals.hasChallengeWidget) return true;
  const hasTitle = CHALLENGE_TITLE_PATTERN.test(signals.title);
  const hasPhrase = blocks.some(({ text }) => CHALLENGE_TEXT_PATTERN.test(text));
  return length <= MAX_PROMPT_LENGTH
    ? hasTitle || hasPhrase
    : hasTitle && !signals.hasOpenGraphTags;
}

function isLogin(signals: InterstitialSignals, length: number): boolean {
  const hasTitle = LOGIN_TITLE_PATTERN.test(signals.title);
  const hasPath = LOGIN_PATH_PATTERN.test(new URL(signals.url).pathname);
  if (signals.hasPasswordField && (hasTitle || hasPath)) return true;
  if (hasPath) return length <= MAX_INTERSTITIAL_LENGTH;
  const isBareForm = signals.hasPasswordField && !signals.hasOpenGraphTags;
  return length <= MAX_PROMPT_LENGTH && (hasTitle || isBareForm);
}

function isConsent(signals: InterstitialSignals, blocks: TextBlock[]): boolean {
  const length = countCharacters(blocks);
  if (length > MAX_CONSENT_PAGE_LENGTH) return false;
  if (CONSENT_URL_PATTERN.test(signals.url) && length <= MAX_INTERSTITIAL_LENGTH) return true;
  const hasPhrase = blocks.some(({ text }) => isConsentText(text));
  return CONSENT_TITLE_PATTERN.test(signals.title) && (hasPhrase || length <= MAX_PROMPT_LENGTH);
}

/** Identifies a page that a site serves in place of the requested one. */
export function detectInterstitial(
  signals: InterstitialSignals,
  blocks: TextBlock[],
): InterstitialType | undefined {
  if (isChallenge(signals, blocks)) return 'challenge';
  if (isLogin(signals, countCharacters(blocks))) return 'login';
  return isConsent(signals, blocks) ? 'consent' : undefined;
}
