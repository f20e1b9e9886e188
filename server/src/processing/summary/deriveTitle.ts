import { parseLists } from '../../search/language/lists.js';
import { extractSentences } from '../../search/language/prose.js';
import { capitalize, countWords, limitWords } from '../../search/language/sentences.js';
import { STOP_WORDS } from '../../search/language/wordLists.js';
import type { ItemText } from '../content.js';
import { isInformative, measureOverlap } from './contentWords.js';

const MAX_TITLE_WORD_COUNT = 14;
const MAX_HEADING_WORD_COUNT = 8;
const NAME_PATTERN = /^\p{Lu}\p{Ll}\S*(?: (?:\p{Lu}\S*|&|of|the|in)){1,5}$/u;

/** Turns a line in capitals, as videos often show it, into title case. */
export function normalizeCapitals(line: string): string {
  if (/\p{Ll}/u.test(line) || !/\p{Lu}{4}/u.test(line)) return line;
  const words = line.toLowerCase().split(' ');
  const isMinorWord = (word: string) => word.length <= 3 && word !== 'i' && STOP_WORDS.has(word);
  return capitalize(words.map((word) => (isMinorWord(word) ? word : capitalize(word))).join(' '));
}

function formatTitle(sentence: string): string {
  const text = normalizeCapitals(sentence).replace(/(?<!\.)[.,;:]$/, '');
  const [firstClause = text] = text.split(/[:;] | [-–—|] |, (?=and|but|so|which|with)/);
  const useClause = countWords(text) > MAX_TITLE_WORD_COUNT && countWords(firstClause) >= 3;
  return capitalize(limitWords(useClause ? firstClause : text, MAX_TITLE_WORD_COUNT));
}

function findOpeningSentence(text = ''): string | undefined {
  const sentences = extractSentences(text).filter((sentence) => /\p{L}{2}/u.test(sentence));
  return sentences.slice(0, 2).find((sentence) => countWords(sentence) > 1) ?? sentences[0];
}

/** A heading above a list names the content, which a caption such as "so good" does not. */
function chooseOpening({ caption, screenText = '' }: ItemText): string | undefined {
  const captionOpening = findOpeningSentence(caption);
  const { heading, otherLines } = parseLists(screenText);
  if (!heading || countWords(heading) > MAX_HEADING_WORD_COUNT) {
    const screenOpening = findOpeningSentence(otherLines.join('\n'));
    // A name on screen, as in "Franklin Barbecue", also says more than a vague caption.
    const isName = screenOpening && NAME_PATTERN.test(screenOpening);
    return isName && !isInformative(captionOpening ?? '')
      ? screenOpening
      : (captionOpening ?? screenOpening);
  }
  if (!captionOpening || countWords(captionOpening) > MAX_HEADING_WORD_COUNT) return heading;
  return measureOverlap(heading, captionOpening) === 1 ? captionOpening : heading;
}

function describeOrigin({ kind, author, url }: ItemText): string {
  const noun = capitalize(kind);
  if (author) return `${noun} by ${author}`;
  return `${noun} from ${new URL(url).hostname.replace(/^www\./, '')}`;
}

/** Whether `title` names only where the item came from, as in "Video by cook". */
export function isOriginTitle(title: string): boolean {
  return /^(?:Video|Post|Page) (?:by|from) \S+$/.test(title);
}

/** Returns the publisher's title, or else the opening words of the content, or else its origin. */
export function deriveTitle(text: ItemText): string {
  const publishedTitle = text.title?.trim();
  if (publishedTitle) return publishedTitle;
  const opening =
    chooseOpening(text) ??
    findOpeningSentence(text.description) ??
    findOpeningSentence(text.pageText) ??
    (text.notice === 'low_accuracy_transcript' ? undefined : findOpeningSentence(text.transcript));
  return opening ? formatTitle(opening) : describeOrigin(text);
}
