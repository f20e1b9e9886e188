import { getIngredientName, hasFoodMeasure, type Lists } from '../../search/language/lists.js';
import {
  countWords,
  joinAsList,
  splitSentences,
  toSentence,
} from '../../search/language/sentences.js';
import { normalizeCapitals } from './deriveTitle.js';

const MAX_INGREDIENT_COUNT = 5;
const MAX_NAME_WORD_COUNT = 4;
const MAX_SUBJECT_WORD_COUNT = 8;
const MAX_LIST_WORD_COUNT = 36;
const STAPLE_PATTERN = /\b(?:salt|water|black pepper|oil|baking (?:soda|powder))\b|^pepper$/;

function introduce(subject: string | undefined, description: string): string {
  const isName =
    subject && countWords(subject) <= MAX_SUBJECT_WORD_COUNT && !/[.:!?…|]/.test(subject);
  return toSentence(isName ? `${normalizeCapitals(subject)}: ${description}` : description);
}

/** Returns the leading `entries` that fit in one sentence. */
export function takeLeadingEntries(entries: string[]): string[] {
  let wordCount = 0;
  return entries.filter((entry) => (wordCount += countWords(entry)) <= MAX_LIST_WORD_COUNT);
}

/** Returns "Lemon pasta: a recipe in 3 steps with linguine, lemons and parmesan." */
export function describeRecipe(lists: Lists, subject?: string): string | undefined {
  if (!hasFoodMeasure(lists.ingredients)) return undefined;
  const names = lists.ingredients
    .filter((line) => !line.endsWith(':'))
    .map(getIngredientName)
    .filter(
      (name) => name && countWords(name) <= MAX_NAME_WORD_COUNT && !STAPLE_PATTERN.test(name),
    );
  if (names.length === 0) return undefined;
  const mainNames = [...new Set(names)].slice(0, MAX_INGREDIENT_COUNT);
  const stepCount = lists.steps.length > 1 ? ` in ${lists.steps.length} steps` : '';
  return introduce(subject, `a recipe${stepCount} with ${joinAsList(mainNames)}`);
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
  return toSentence(`${clauses.slice(0, -1).join(separator)}${separator}then ${clauses.at(-1)}`);
}

/** Returns "Folding a fitted sheet: a guide in 4 steps." */
export function describeGuide({ steps }: Lists, subject?: string): string | undefined {
  return steps.length > 1 ? introduce(subject, `a guide in ${steps.length} steps`) : undefined;
}
