import { isEnglishWord, splitCompound } from './dictionary.js';
import { isInThesaurus } from './thesaurus.js';
import { isLatinWord } from './tokenize.js';

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];
/** Shorter strings are within one edit of some English word by chance. */
const MIN_MISSPELLING_LENGTH = 6;

/** Lists the strings at one transposition, insertion, deletion or substitution from `word`. */
export function listSingleEdits(word: string): string[] {
  const edits = new Set<string>();
  for (let index = 0; index <= word.length; index++) {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    edits.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    edits.add(head + tail.slice(1));
    for (const letter of ALPHABET) {
      edits.add(head + letter + tail);
      edits.add(head + letter + tail.slice(1));
    }
  }
  edits.delete(word);
  return [...edits];
}

/** Lists the single edits of `word`, in the singular and in the plural. */
export function listSpellingCandidates(word: string): string[] {
  const edits = listSingleEdits(word);
  if (word.length < MIN_MISSPELLING_LENGTH) return edits;
  const plurals = edits.map((edit) => edit + (/(?:[sxo]|[cs]h)$/.test(edit) ? 'es' : 's'));
  const singulars = edits.map((edit) => edit.replace(/s$/, ''));
  return [...new Set([...edits, ...plurals, ...singulars])];
}

/** Whether the English sentence encoder can give `word` a meaning. */
export function resemblesEnglish(word: string): boolean {
  if (!isLatinWord(word) || word.length < 3) return false;
  if (isEnglishWord(word) || isInThesaurus(word)) return true;
  if (word.length < MIN_MISSPELLING_LENGTH) return false;
  const parts = splitCompound(word);
  return (
    (parts.length > 0 && parts.every(isEnglishWord)) || listSingleEdits(word).some(isEnglishWord)
  );
}
