import { cleanLines, listContentSentences } from '../search/language/prose.js';
import { countWords, isTerminated, limitWords, toSentence } from '../search/language/sentences.js';
import { collectLexemes } from '../search/language/tokenize.js';
import { matchesTerm, type QueryTerm } from '../search/parseQuery.js';
import { computeIdf } from '../search/scoreText.js';
import type { ItemWithText } from '../search/searchQueries.js';
import type { AnswerType } from './answerTypes.js';

const E = (k: string, d: number) => Number(process.env[k] ?? d);
/** Longer runs, such as speech without punctuation, are quoted in overlapping windows. */
const MAX_SENTENCE_WORD_COUNT = 70;
const WINDOW_WORD_COUNT = 30;

/** A word of the title identifies the item, and says little about which sentence answers. */
const TITLE_TERM_WEIGHT = E('TT', 0.3);
/** For a term that only the preceding or the following sentence has. */
const PREVIOUS_SENTENCE_WEIGHT = E('PW', 0.4);
const NEXT_SENTENCE_WEIGHT = E('NW', 0.2);
const ANSWER_TYPE_BONUS = E('AB', 0.35);
const ROUGH_TRANSCRIPT_WEIGHT = 0.5;
/** A further sentence is quoted only if it has this share of the best score. */
const MIN_RELATIVE_SCORE = E('MR', 0.45);

interface Sentence {
  text: string;
  lexemes: Set<string>;
  fieldIndex: number;
  weight: number;
}

export interface SentenceRequest {
  terms: QueryTerm[];
  answerType?: AnswerType;
  maxWordCount: number;
}

function splitIntoWindows(sentence: string): string[] {
  const words = sentence.split(' ');
  const maxWordCount = isTerminated(sentence) ? MAX_SENTENCE_WORD_COUNT : 1.5 * WINDOW_WORD_COUNT;
  if (words.length <= maxWordCount) return [limitWords(sentence, maxWordCount)];
  const stride = WINDOW_WORD_COUNT / 2;
  return Array.from({ length: Math.ceil(words.length / stride) - 1 }, (_, index) => {
    const start = index * stride;
    const end = start + WINDOW_WORD_COUNT;
    return `${start > 0 ? '…' : ''}${words.slice(start, end).join(' ')}${end < words.length ? '…' : ''}`;
  });
}

function listSentences(item: ItemWithText): Sentence[] {
  const isRough = item.processing_notice === 'low_accuracy_transcript';
  const fields = [
    { text: item.page_text, weight: 1 },
    { text: item.transcript, weight: isRough ? ROUGH_TRANSCRIPT_WEIGHT : 1 },
    { text: item.screen_text, weight: 1 },
    { text: item.caption, weight: 1 },
  ];
  // An item that was saved from its metadata has its description only in the summary.
  const textFields = fields.some(({ text }) => text) ? fields : [{ text: item.summary, weight: 1 }];
  return textFields.flatMap(({ text, weight }, fieldIndex) =>
    cleanLines(text ?? '')
      .flatMap((line) =>
        listContentSentences(line.replace(/^(?:step \d+[.):]?|\d{1,2}[.)]) /i, '')),
      )
      .flatMap(splitIntoWindows)
      .map((sentence) => ({
        text: sentence,
        lexemes: collectLexemes(sentence),
        fieldIndex,
        weight,
      })),
  );
}

function scoreSentences(
  sentences: Sentence[],
  title: string,
  { terms, answerType }: SentenceRequest,
): number[] {
  const titleLexemes = collectLexemes(title);
  const weightedTerms = terms.flatMap((term) => {
    const occurrences = sentences.map(({ lexemes }) => matchesTerm(term, lexemes));
    const matchCount = occurrences.filter(Boolean).length;
    const titleFactor = matchesTerm(term, titleLexemes) ? TITLE_TERM_WEIGHT : 1;
    const weight = Math.sqrt(term.importance) * computeIdf(sentences.length + 1, matchCount);
    return matchCount > 0 ? [{ occurrences, weight, titleFactor }] : [];
  });
  const totalWeight = weightedTerms.reduce((sum, { weight }) => sum + weight, 0);

  return sentences.map((sentence, index) => {
    const getProximity = (occurrences: boolean[]) => {
      const occursAt = (offset: number) =>
        occurrences[index + offset] &&
        sentences[index + offset]?.fieldIndex === sentence.fieldIndex;
      if (occursAt(0)) return 1;
      if (occursAt(-1)) return PREVIOUS_SENTENCE_WEIGHT;
      return occursAt(1) ? NEXT_SENTENCE_WEIGHT : 0;
    };
    const termScore = weightedTerms.reduce(
      (sum, { occurrences, weight, titleFactor }) =>
        sum + (getProximity(occurrences) * weight * titleFactor) / totalWeight,
      0,
    );
    const typeScore = answerType?.answerPattern.test(sentence.text) ? ANSWER_TYPE_BONUS : 0;
    return sentence.weight * (termScore + typeScore);
  });
}

/** Whether `sentence` adds nothing to `chosen`, as a screen line that repeats the speech. */
function isRedundant(sentence: Sentence, chosen: Sentence[]): boolean {
  const repeatedLexemes = [...sentence.lexemes].filter((lexeme) =>
    chosen.some(({ lexemes }) => lexemes.has(lexeme)),
  );
  const isWindow = sentence.text.startsWith('…') || sentence.text.endsWith('…');
  return repeatedLexemes.length >= sentence.lexemes.size * (isWindow ? 0.5 : 0.8);
}

/** Returns the item's sentences that best answer the question, best first, or none. */
export function selectSentences(item: ItemWithText, request: SentenceRequest): string[] {
  const { answerType, maxWordCount } = request;
  const sentences = listSentences(item);
  const hasAnswerType = ({ text }: Sentence) => answerType?.answerPattern.test(text);
  if (answerType?.isRequired && !sentences.some(hasAnswerType)) return [];

  const scores = scoreSentences(sentences, item.title, request);
  const ranking = sentences
    .map((sentence, index) => ({ ...sentence, score: scores[index] ?? 0 }))
    .sort((first, second) => second.score - first.score);
  const minScore = (ranking[0]?.score ?? 0) * MIN_RELATIVE_SCORE;

  const chosen: Sentence[] = [];
  let wordCount = 0;
  for (const sentence of ranking.filter(({ score }) => score >= minScore)) {
    const fits = wordCount + countWords(sentence.text) <= maxWordCount;
    if (chosen.length > 0 && (!fits || isRedundant(sentence, chosen))) continue;
    chosen.push(sentence);
    wordCount += countWords(sentence.text);
  }
  return chosen.map(({ text }) => toSentence(text));
}
