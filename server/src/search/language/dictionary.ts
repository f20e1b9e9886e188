import model from 'wink-eng-lite-web-model';
import winkNLP from 'wink-nlp';

const MIN_PART_LENGTH = 3;
const MAX_COMPOUND_LENGTH = 30;

const nlp = winkNLP(model, ['pos']);
const emptyDocument = nlp.readDoc('');

/** Whether the lower-case `word` is in the English lexicon, which holds few proper names. */
export function isEnglishWord(word: string): boolean {
  return !emptyDocument.isOOV(word);
}

/** Returns those of a sentence's `words` that act as a verb, adjective, adverb or preposition. */
export function findModifiers(words: string[]): Set<string> {
  // wink-nlp caches every unknown token forever, so each is replaced with a known noun.
  const sentence = words.map((word) => (isEnglishWord(word) ? word : 'thing')).join(' ');
  const tokens = nlp.readDoc(sentence).tokens();
  // eslint-disable-next-line @typescript-eslint/unbound-method -- wink-nlp compares it by identity.
  const tags = tokens.out(nlp.its.pos);
  return new Set(tokens.out().filter((_, index) => /^(VERB|ADJ|ADV|ADP)$/.test(tags[index] ?? '')));
}

/**
 * Splits words that were typed without spaces, as in a hashtag: `easyrecipe`, `londonfood`.
 * Prefers a split into English words only, then one English word beside an unknown name.
 * Returns no parts for a word that is English itself.
 */
export function splitCompound(word: string): string[] {
  if (word.length > MAX_COMPOUND_LENGTH || isEnglishWord(word)) return [];
  return splitIntoEnglishWords(word) ?? splitOffEnglishWord(word);
}

function listSplits(word: string, minPartLength: number): [head: string, tail: string][] {
  const splitCount = Math.max(0, word.length - 2 * minPartLength + 1);
  return Array.from({ length: splitCount }, (_, offset) => [
    word.slice(0, minPartLength + offset),
    word.slice(minPartLength + offset),
  ]);
}

function splitIntoEnglishWords(word: string): string[] | undefined {
  if (isEnglishWord(word)) return [word];
  return listSplits(word, MIN_PART_LENGTH)
    .filter(([head]) => isEnglishWord(head))
    .flatMap(([head, tail]) => {
      const tailParts = splitIntoEnglishWords(tail);
      return tailParts ? [[head, ...tailParts]] : [];
    })
    .sort((first, second) => first.length - second.length)[0];
}

function splitOffEnglishWord(word: string): string[] {
  const splits = listSplits(word, MIN_PART_LENGTH + 1);
  return splits.find(([, tail]) => isEnglishWord(tail)) ?? [];
}
