import { extractSentences } from '../../search/language/prose.js';
import { countWords, limitWords, toSentence } from '../../search/language/sentences.js';
import type { ItemText } from '../content.js';
import { measureOverlap } from './contentWords.js';
import { listPageSentences } from './pageSentences.js';
import { listPostSentences } from './postSentences.js';

const MAX_WORD_COUNT = 60;
/** No further sentence is added to a summary of this length. */
const SUFFICIENT_WORD_COUNT = 30;
/** A shorter summary takes the start of a sentence that does not fit. */
const MIN_WORD_COUNT = 12;
/** The share of a sentence's content words above which it only repeats the summary. */
const REPETITION_OVERLAP = 0.75;

function joinLeadingSentences(candidates: (string | undefined)[]): string {
  let summary = '';
  for (const candidate of candidates) {
    const wordCount = countWords(summary);
    if (wordCount >= SUFFICIENT_WORD_COUNT) break;
    if (!candidate || measureOverlap(candidate, summary) > REPETITION_OVERLAP) continue;
    const extendedSummary = `${summary} ${toSentence(candidate)}`.trim();
    if (countWords(extendedSummary) > MAX_WORD_COUNT && wordCount >= MIN_WORD_COUNT) break;
    summary = limitWords(extendedSummary, MAX_WORD_COUNT);
  }
  return summary;
}

/** Marks speech from the less accurate engine as such, for a video that has no other text. */
function quoteLowAccuracyTranscript({ transcript = '' }: ItemText): string {
  const opening = limitWords(extractSentences(transcript).join(' '), SUFFICIENT_WORD_COUNT);
  return opening && `A video in which the speaker says roughly: “${toSentence(opening)}”`;
}

/** Returns at most 60 words, mostly the item's own leading sentences, or null if it has no text. */
export function buildSummary(text: ItemText, title: string): string | null {
  const [listMainSentences, listOtherSentences] =
    text.kind === 'page'
      ? [listPageSentences, listPostSentences]
      : [listPostSentences, listPageSentences];
  return (
    joinLeadingSentences(listMainSentences(text, title)) ||
    joinLeadingSentences(listOtherSentences(text, title)) ||
    joinLeadingSentences(
      extractSentences([text.description, text.caption, text.pageText].join('\n')),
    ) ||
    quoteLowAccuracyTranscript(text) ||
    null
  );
}
