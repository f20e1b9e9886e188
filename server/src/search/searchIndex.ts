import type { Database } from '../db/pool.js';
import { toLexeme, tokenizeWithVariants } from './language/tokenize.js';
import { encodeEmbedding, encodeSigns } from './vectors.js';

const TITLE_WEIGHT = 3;
/** BM25 saturates, so higher frequencies would only cost space. */
const MAX_FREQUENCY = 16;
/** A tsvector is limited to 1 MB. Words that first occur after this budget are not indexed. */
const MAX_INDEX_BYTES = 900_000;
const ENTRY_OVERHEAD_BYTES = 8;
const POSITION_BYTES = 2;

export interface SearchFields {
  url: string;
  title?: string | null;
  author?: string | null;
  caption?: string | null;
  summary?: string | null;
  screenText?: string | null;
  transcript?: string | null;
  pageText?: string | null;
}

export interface SearchIndex {
  /** A tsvector literal of stems. Each has as many positions as its weighted frequency. */
  lexemeVector: string;
  /** A tsvector literal of the unstemmed words, for completion and spelling correction. */
  wordVector: string;
  /** The document length for BM25. */
  wordCount: number;
  embedding?: Float32Array;
}

/** Returns the words of the host name and the path: `blog lemon pasta`. */
function describeUrl(url: string): string {
  if (!URL.canParse(url)) return '';
  const { hostname, pathname } = new URL(url);
  const hostLabels = hostname.split('.').slice(0, -1);
  const pathWords = pathname
    .replace(/\.\w+$/, '')
    .split(/[/_+-]/)
    .filter((segment) => /^@?[a-z.]{3,}$/i.test(segment));
  return [...hostLabels.filter((label) => label !== 'www'), ...pathWords].join(' ');
}

export function buildSearchIndex(fields: SearchFields): SearchIndex {
  const { url, title, author, caption, summary, screenText, transcript, pageText } = fields;
  const texts = [
    title,
    describeUrl(url),
    author,
    caption,
    summary,
    screenText,
    transcript,
    pageText,
  ];
  const lexemeByWord = new Map<string, string>();
  const frequencies = new Map<string, number>();
  let byteCount = 0;
  let wordCount = 0;

  for (const [fieldIndex, text] of texts.entries()) {
    const weight = fieldIndex === 0 ? TITLE_WEIGHT : 1;
    for (const { word } of tokenizeWithVariants(text ?? '')) {
      if (byteCount > MAX_INDEX_BYTES) break;
      let lexeme = lexemeByWord.get(word);
      if (lexeme === undefined) {
        lexeme = toLexeme(word);
        lexemeByWord.set(word, lexeme);
        byteCount += Buffer.byteLength(word) + ENTRY_OVERHEAD_BYTES;
      }
      const oldFrequency = frequencies.get(lexeme) ?? 0;
      const newFrequency = Math.min(oldFrequency + weight, MAX_FREQUENCY);
      frequencies.set(lexeme, newFrequency);
      byteCount += (newFrequency - oldFrequency) * POSITION_BYTES;
      wordCount += 1;
    }
  }

  return {
    lexemeVector: Array.from(frequencies, formatEntry).join(' '),
    wordVector: Array.from(lexemeByWord.keys(), quoteLexeme).join(' '),
    wordCount,
  };
}

/** Quotes a lexeme for a tsvector or tsquery literal. */
export function quoteLexeme(lexeme: string): string {
  return `'${lexeme.replace(/['\\]/g, '$&$&')}'`;
}

function formatEntry([lexeme, frequency]: [string, number]): string {
  const positions = Array.from({ length: frequency }, (_, index) => index + 1);
  return `${quoteLexeme(lexeme)}:${positions.join(',')}`;
}

export async function storeSearchIndex(
  db: Database,
  itemId: string,
  { lexemeVector, wordVector, wordCount, embedding }: SearchIndex,
): Promise<void> {
  await db.query(
    `UPDATE items
     SET search_tsv = $2, search_words = $3, word_count = $4, embedding = $5, embedding_signs = $6
     WHERE id = $1`,
    [
      itemId,
      lexemeVector,
      wordVector,
      wordCount,
      embedding ? encodeEmbedding(embedding) : null,
      embedding ? encodeSigns(embedding) : null,
    ],
  );
}
