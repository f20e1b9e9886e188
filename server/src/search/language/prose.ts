import { STOP_WORDS } from './wordLists.js';
import { splitLines, splitSentences } from './sentences.js';

const URL_PATTERN = /\b(?:https?:\/\/|www\.|pic\.twitter\.com\/)\S+/gi;
const HASHTAG_RUN_PATTERN = /(?<![\p{L}\p{N}&])(?:#\p{N}*\p{L}[\p{L}\p{M}\p{N}_]*\s*)+/gu;
const EMOJI_RUN_PATTERN =
  /\s?(?:(?![©®™])\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Regional_Indicator}|\u200d\p{Extended_Pictographic}|\ufe0f|\u20e3)+\s?/gu;
const BULLET_PATTERN = /^[-–—•*·▪>]+\s*/;
const FOOTNOTE_PATTERN = /\[(?:\d{1,3}|\?|citation needed|edit[ |\w]{0,20})\]/g;

const GREETING_PATTERN =
  /^(?:(?:hi|hey|hello|yo|what['’]?s up|good (?:morning|evening))(?:,? (?:there|guys|everyone|everybody|all|y['’]?all|friends|folks|fam|besties|loves)\b[,.!]*|[,.!]+|$)|(?:okay|ok|alright|um|uh)\b[,.!]*(?: so\b,?)?)\s*/i;

/** Requests for engagement, disclosures and page controls: text that is not about the content. */
const BOILERPLATE_PATTERN = new RegExp(
  [
    String.raw`\bfollow (?:me|us|along|@|for\b|my\b)`,
    String.raw`\b(?:like|comment|share|save),? (?:and |& )?(?:subscribe|follow|share|comment)\b`,
    String.raw`^(?:please )?(?:subscribe|sign up|log in|click|tap here|read more|learn more|shop now)\b`,
    String.raw`\b(?:don['’]?t forget|be sure|make sure|remember) (?:to|you) (?:like|follow|subscribe|save|share)\b`,
    String.raw`\b(?:save|share|send|pin) (?:this|it)(?: \w+)? (?:for (?:later|your)|with (?:a|your|someone)|to (?:a friend|someone))`,
    String.raw`\b(?:links?|recipe|details) (?:is |are )?(?:in (?:my |the |our )?(?:bio|comments|caption)|below)\b`,
    String.raw`\btag (?:a friend|someone|your)\b|\bdouble tap\b|\bin the comments\b|\bcomment below\b|\bdm me\b`,
    String.raw`\bwelcome (?:back|to my)\b|\bthanks? (?:you )?for (?:watching|reading)\b|\bsee you (?:next|in the next)\b`,
    String.raw`\baffiliate links?\b|\bearn (?:a |an )?(?:small |affiliate )?commission\b|\bour newsletter\b`,
    String.raw`\b(?:get|find) the best (?:deals?|prices?)\b|\bjump to recipe\b|\badd to (?:cart|basket|bag)\b|\ball rights reserved\b|\bfree (?:shipping|delivery)\b`,
  ].join('|'),
  'i',
);

/** Keeps a hashtag that is a word of its sentence, as in "pasta in #Rome", without its sign. */
function removeHashtags(line: string): string {
  return line.replace(HASHTAG_RUN_PATTERN, (run: string, offset: number) => {
    const tags = run.split('#').slice(1);
    const previousWord = /(\S+) $/.exec(line.slice(Math.max(0, offset - 20), offset))?.[1] ?? '';
    if (STOP_WORDS.has(previousWord.toLowerCase())) return tags[0] ?? '';
    const isFollowedByText = /^[\p{Ll},.!?]/u.test(line.slice(offset + run.length));
    return tags.length <= 2 && isFollowedByText ? tags.join('') : '\n';
  });
}

/** An emoji before a capital letter ends a sentence, as captions use it in place of a full stop. */
function removeEmoji(line: string): string {
  return line.replace(EMOJI_RUN_PATTERN, (run: string, offset: number) =>
    /^\p{Lu}/u.test(line.charAt(offset + run.length)) ? '\n' : ' ',
  );
}

function removeBoilerplate(sentence: string): string {
  const match = BOILERPLATE_PATTERN.exec(sentence);
  if (!match) return sentence;
  const precedingText = sentence.slice(0, match.index);
  // Speech without punctuation is one long sentence, of which only the ending is boilerplate.
  if (precedingText.length > 120) return precedingText.trim();
  return /^(.+)(?:,| [-–—|]) /.exec(precedingText)?.[1] ?? '';
}

/** Removes links, hashtags, emoji, bullets and footnote marks. */
export function cleanLines(text: string): string[] {
  return splitLines(text)
    .map((line) => line.replace(URL_PATTERN, '').replace(FOOTNOTE_PATTERN, ''))
    .flatMap((line) => splitLines(removeEmoji(removeHashtags(line))))
    .map((line) => line.replace(BULLET_PATTERN, '').replace(/ (?=[,.!?](?: |$))/g, ''));
}

/** Returns the sentences of a cleaned line, without greetings and boilerplate. */
export function listContentSentences(line: string): string[] {
  return splitSentences(line)
    .map((sentence) => removeBoilerplate(sentence.replace(GREETING_PATTERN, '')))
    .filter((sentence) => /[\p{L}\p{N}]/u.test(sentence.replace(/@[\w.]+/g, '')));
}

export function extractSentences(text: string): string[] {
  return cleanLines(text).flatMap(listContentSentences);
}
