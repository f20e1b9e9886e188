import type { Database } from '../db/pool.js';
import { completeTerm, correctTerm } from './expandTerms.js';
import { isEnglishWord } from './language/dictionary.js';
import { resemblesEnglish } from './language/spelling.js';
import { FILLER_WORDS, STOP_WORDS } from './language/wordLists.js';
import { getIntendedWord, listLexemes, type ParsedQuery, type QueryTerm } from './parseQuery.js';
import { rankCandidates, type RankedItem } from './rankCandidates.js';
import { isTermMatched, scoreText, weighTerms, type WeightedTerm } from './scoreText.js';
import {
  findCandidates,
  findTextMatches,
  getCorpusStatistics,
  type TextMatch,
} from './searchQueries.js';
import type { SearchScope } from './searchScope.js';
import type { TextEmbedder } from './textEmbedder.js';

/** This many best items by text, and as many by meaning, receive a full score. */
const CANDIDATE_COUNT = 150;
const MAX_CORRECTED_TERM_COUNT = 4;
/** A longer query is a sentence already. */
const MAX_KEYWORD_COUNT = 4;

export interface RetrievalServices {
  pool: Database;
  embedder: TextEmbedder;
}

export interface Retrieval {
  /** The query's terms with their completions and corrections. */
  terms: WeightedTerm[];
  /** Best first, including poor matches: each caller applies its own threshold. */
  items: RankedItem[];
}

interface RetrievalRequest {
  scope: SearchScope;
  query: ParsedQuery;
  /** Whether the last word may be unfinished even if it is an English word. */
  isTyping: boolean;
}

async function matchText(
  db: Database,
  { scope, query, isTyping }: RetrievalRequest,
): Promise<{ terms: QueryTerm[]; matches: TextMatch[] }> {
  const findMatches = (terms: QueryTerm[]) =>
    findTextMatches(
      db,
      scope,
      listLexemes(terms),
      terms.flatMap((term) => term.category ?? []),
    );
  const mayBeUnfinished = ({ word }: QueryTerm) =>
    word === query.words.at(-1) && (isTyping || word.length <= 2 || !isEnglishWord(word));

  const typedTerms = await Promise.all(
    query.terms.map(async (term) =>
      mayBeUnfinished(term)
        ? completeTerm(db, scope, term, listLexemes(query.terms.filter((other) => other !== term)))
        : term,
    ),
  );
  const matches = await findMatches(typedTerms);
  const unknownTerms = typedTerms
    .filter((term) => !isTermMatched(term, matches))
    .sort((first, second) => Number(isEnglishWord(first.word)) - Number(isEnglishWord(second.word)))
    .slice(0, MAX_CORRECTED_TERM_COUNT);

  const correctedTerms = await Promise.all(
    typedTerms.map(async (term) =>
      unknownTerms.includes(term) ? correctTerm(db, scope, term) : term,
    ),
  );
  const terms = correctedTerms.flat();
  const isChanged = terms.some((term) => !typedTerms.includes(term));
  return { terms, matches: isChanged ? await findMatches(terms) : matches };
}

/** Returns the query from its first content word on, corrected and without filler words. */
function buildEmbeddingText({ words }: ParsedQuery, terms: QueryTerm[]): string {
  const keptWords = words.filter((word) => !FILLER_WORDS.has(word));
  const phraseWords = keptWords
    .slice(keptWords.findIndex((word) => !STOP_WORDS.has(word)))
    .map((word) => terms.find((term) => term.word === word)?.replacement ?? word);
  const phrase = phraseWords.join(' ');
  // The encoder is trained on sentences, and represents keywords better when they resemble one.
  return phraseWords.length > MAX_KEYWORD_COUNT ? phrase : `${phrase}. all about ${phrase}.`;
}

/** Ranks the items of a scope by their words and their meaning. Serves both Search and Ask. */
export async function retrieveItems(
  { pool, embedder }: RetrievalServices,
  request: RetrievalRequest,
): Promise<Retrieval> {
  const { scope, query } = request;
  if (query.terms.length === 0) return { terms: [], items: [] };
  const [{ terms: expandedTerms, matches }, statistics] = await Promise.all([
    matchText(pool, request),
    getCorpusStatistics(pool, scope),
  ]);
  const terms = weighTerms(expandedTerms, matches, statistics);
  const textScores = matches
    .map((match) => scoreText(terms, match, statistics))
    .sort((first, second) => second.relevance - first.relevance);

  // The encoder maps names and nonsense to arbitrary vectors, which some item is always near.
  const isEmbeddable =
    query.hasContentWords && terms.some((term) => resemblesEnglish(getIntendedWord(term)));
  const embedding = isEmbeddable
    ? await embedder.embedText(buildEmbeddingText(query, terms))
    : undefined;
  const candidates = await findCandidates(pool, scope, {
    itemIds: textScores.slice(0, CANDIDATE_COUNT).map(({ id }) => id),
    embedding,
    nearestCount: CANDIDATE_COUNT,
  });
  return { terms, items: rankCandidates(candidates, textScores, embedding) };
}
