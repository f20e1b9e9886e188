import { findModifiers, isEnglishWord } from '../../search/language/dictionary.js';
import { getIngredientName, type Lists } from '../../search/language/lists.js';
import {
  countWords,
  joinAsList,
  splitSentences,
  takeLeadingTexts,
  toSentence,
} from '../../search/language/sentences.js';
import { listWords } from '../../search/language/tokenize.js';
import { STOP_WORDS } from '../../search/language/wordLists.js';
import { isOriginTitle, normalizeCapitals } from './deriveTitle.js';

const MAX_INGREDIENT_COUNT = 5;
const MAX_NAME_WORD_COUNT = 4;
const MAX_SUBJECT_WORD_COUNT = 8;
const MAX_LIST_WORD_COUNT = 36;
const MIN_ENGLISH_SHARE = 0.5;
const STAPLE_PATTERN =
  /\b(?:salt|water|black pepper|oil|baking (?:soda|powder))\b|^pepper$|^serv(?:es|ings?)$/;

/** Returns "Subject: description.", or only the description when the subject is not a short name. */
export function prefixSubject(subject: string, description: string): string {
  const isName =
    countWords(subject) <= MAX_SUBJECT_WORD_COUNT &&
    !/[:!?…|]|\. /.test(subject) &&
    !isOriginTitle(subject);
  return toSentence(isName ? `${normalizeCapitals(subject)}: ${description}` : description);
}

/** Returns the leading `entries` that fit in one sentence. */
export function takeLeadingEntries(entries: string[]): string[] {
  return takeLeadingTexts(entries, MAX_LIST_WORD_COUNT);
}

function isMostlyEnglish(lines: string[]): boolean {
  const words = listWords(lines.join(' ')).filter((word) => /^\p{L}{4}/u.test(word));
  return words.filter(isEnglishWord).length >= words.length * MIN_ENGLISH_SHARE;
}

/** Returns no name for "creamy, salted peanut butter" or "juice of 1 lime", where it is cut short. */
function findCompleteName(line: string): string | undefined {
  const name = getIngredientName(line);
  const words = name.split(' ');
  if (words.length > MAX_NAME_WORD_COUNT || !/^\p{L}[\p{L} '’/-]+$/u.test(name)) return undefined;
  if (words.length > 1) return STOP_WORDS.has(words.at(-1) ?? '') ? undefined : name;
  const isContinued = [`${name},`, `${name} or `].some((text) => line.toLowerCase().includes(text));
  return isContinued && findModifiers(['the', name]).has(name) ? undefined : name;
}

/** Returns "linguine, lemons and parmesan", or "9 ingredients" for a recipe in another language. */
export function describeIngredients({ ingredients, steps }: Lists): string {
  const lines = ingredients.filter((line) => !line.endsWith(':'));
  const names = lines
    .flatMap((line) => findCompleteName(line) ?? [])
    .filter((name) => !STAPLE_PATTERN.test(name));
  if (!isMostlyEnglish([...names, ...steps]) || names.length < 2)
    return `${lines.length} ingredients`;
  return joinAsList([...new Set(names)].slice(0, MAX_INGREDIENT_COUNT));
}

/** Returns "Boil the pasta, melt the butter, then toss." for steps that are short enough. */
export function describeSteps({ steps }: Lists): string | undefined {
  const clauses = steps.map((step, index) => {
    const clause = (splitSentences(step)[0] ?? step).replace(/[.!]+$/, '');
    if (!/\p{Ll}/u.test(clause)) return clause.toLowerCase();
    return index === 0
      ? clause
      : clause.replace(/^\p{Lu}(?=\p{Ll})/u, (letter) => letter.toLowerCase());
  });
  const leadingClauses = takeLeadingEntries(clauses);
  if (leadingClauses.length < 2) return undefined;
  const separator = leadingClauses.some((clause) => clause.includes(',')) ? '; ' : ', ';
  if (leadingClauses.length < clauses.length)
    return toSentence(`${leadingClauses.join(separator)}…`);
  if (!isMostlyEnglish(clauses)) return toSentence(clauses.join(separator));
  return toSentence(`${clauses.slice(0, -1).join(separator)}${separator}then ${clauses.at(-1)}`);
}

/** Returns "Lemon pasta: a recipe with linguine and lemons." or "Tie a tie: a guide in 4 steps." */
export function describeLists(lists: Lists, subject: string): string | undefined {
  if (lists.isRecipe) return prefixSubject(subject, `a recipe with ${describeIngredients(lists)}`);
  const stepCount = lists.steps.length;
  return stepCount > 1 ? prefixSubject(subject, `a guide in ${stepCount} steps`) : undefined;
}
