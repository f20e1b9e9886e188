import { parseLists } from '../../search/language/lists.js';
import { extractSentences, listContentSentences } from '../../search/language/prose.js';
import {
  countWords,
  isTerminated,
  limitWords,
  toSentence,
} from '../../search/language/sentences.js';
import type { ItemText } from '../content.js';
import { isInformative, namesSubject, repeatsTitle } from './contentWords.js';
import { normalizeCapitals } from './deriveTitle.js';
import { describeLists, describeSteps, takeLeadingEntries } from './describeLists.js';

/** Speech that runs longer without punctuation is shown as a quotation. */
const MAX_UNPUNCTUATED_WORD_COUNT = 20;
const MAX_QUOTED_WORD_COUNT = 35;

function listSpokenSentences({ transcript = '', notice }: ItemText): string[] {
  if (notice === 'low_accuracy_transcript') return [];
  return extractSentences(transcript).map((sentence) =>
    isTerminated(sentence) || countWords(sentence) <= MAX_UNPUNCTUATED_WORD_COUNT
      ? sentence
      : `The speaker says: “${toSentence(limitWords(sentence, MAX_QUOTED_WORD_COUNT))}”`,
  );
}

function describeScreenLines(lines: string[], title: string): string | undefined {
  const entries = takeLeadingEntries(lines.map(normalizeCapitals));
  if (entries.every((entry) => repeatsTitle(entry, title))) return undefined;
  // Overlays are mostly short phrases, which read well as sentences of their own.
  return entries.map(toSentence).join(' ');
}

/** Lists the candidate summary sentences of a post or a video in order of preference. */
export function listPostSentences(text: ItemText, title: string): (string | undefined)[] {
  const captionLists = parseLists(text.caption ?? '');
  const screenLists = parseLists(text.screenText ?? '');
  const lists = {
    ...(captionLists.ingredients.length > 0 ? captionLists : screenLists),
    steps: (captionLists.steps.length > 0 ? captionLists : screenLists).steps,
  };
  const overview = describeLists(lists, title);
  const steps = describeSteps(lists);
  const captionSentences = captionLists.otherLines
    .flatMap(listContentSentences)
    .filter((sentence) => !overview || !repeatsTitle(sentence, title));
  const spokenSentences = listSpokenSentences(text);
  const needsScreenLines = !overview && spokenSentences.length === 0;
  const hasCaption = isInformative(captionSentences.join(' '));
  const descriptionSentences = extractSentences(text.description ?? '');
  const isIntroduced = hasCaption
    ? !lists.isRecipe || namesSubject(captionSentences[0] ?? '', title)
    : namesSubject(descriptionSentences[0] ?? '', title);
  return [
    isIntroduced ? undefined : overview,
    ...(hasCaption ? captionSentences : []),
    ...descriptionSentences,
    ...(steps ? [steps] : spokenSentences),
    needsScreenLines ? describeScreenLines(screenLists.otherLines, title) : undefined,
  ];
}
