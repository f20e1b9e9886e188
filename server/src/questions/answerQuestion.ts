import { listItemsWithText } from '../search/itemTextQueries.js';
import { parseQuery } from '../search/parseQuery.js';
import { retrieveItems, type RetrievalServices } from '../search/retrieveItems.js';
import { listNewestItemIds } from '../search/searchQueries.js';
import { formatTitle, type Answer, type Passage } from './answers.js';
import { findAnswerType } from './answerTypes.js';
import { classifyQuestion } from './classifyQuestion.js';
import { correctWording } from './correctWording.js';
import { relaxRetrieval } from './relaxRetrieval.js';
import {
  RETRIEVED_ITEM_COUNT,
  selectListedItemIds,
  selectSources,
  type SupportedSource,
} from './selectSources.js';
import { writePassage, type PassageRequest } from './writePassage.js';

const MAX_QUOTED_WORD_COUNT = 70;

const QUOTATION_PATTERN = /[“"][^”"]+[”"]/g;

const NOT_FOUND: Answer = { introduction: "I couldn't find that in your saves", passages: [] };

function quoteSources(
  sources: SupportedSource[],
  request: Omit<PassageRequest, 'maxWordCount' | 'isFirst'>,
): Passage[] {
  const maxWordCount = MAX_QUOTED_WORD_COUNT / sources.length;
  const quotations: { source: SupportedSource; text: string }[] = [];
  for (const source of sources) {
    const text = writePassage(source, {
      ...request,
      maxWordCount,
      isFirst: quotations.length === 0,
    });
    if (text) quotations.push({ source, text });
  }
  return quotations.map(({ source, text }) => {
    const title = `“${formatTitle(source)}”`;
    const needsTitle = quotations.length > 1 && !text.includes(title);
    return { itemId: source.id, text: needsTitle ? `From ${title}: ${text}` : text };
  });
}

/** Answers from the ready items that the user can see, by quoting them. */
export async function answerQuestion(
  services: RetrievalServices,
  userId: string,
  text: string,
): Promise<Answer> {
  const { pool } = services;
  const scope = { userId, isReadyOnly: true };
  const question = await correctWording(pool, scope, text);
  const query = parseQuery(question);
  // The words of a quoted title, such as “How to…”, are not the wording of the question.
  const wording = parseQuery(question.replace(QUOTATION_PATTERN, ' that ')).words.join(' ');
  const kind = classifyQuestion(wording);

  async function listSaves(introduction: string, itemIds: string[]): Promise<Answer> {
    const items = await listItemsWithText(pool, userId, itemIds);
    const passages = items.map((item) => ({ itemId: item.id, text: `- ${formatTitle(item)}` }));
    return passages.length > 0 ? { introduction, passages } : NOT_FOUND;
  }

  if (!query.hasContentWords) {
    if (kind !== 'saves') return NOT_FOUND;
    return listSaves(
      'Here are your latest saves:',
      await listNewestItemIds(pool, scope, RETRIEVED_ITEM_COUNT),
    );
  }

  const retrieval = await retrieveItems(services, { scope, query, isTyping: false });
  const listedItemIds = kind === 'saves' ? selectListedItemIds(retrieval, question) : [];
  if (listedItemIds.length > 1)
    return listSaves("Here's what I found in your saves:", listedItemIds);

  const isDetail = kind === 'detail' || kind === 'method';
  const answerType = findAnswerType(wording);
  const focusWord = /^(?:what|which) (\w+)/.exec(wording)?.[1];
  for await (const attempt of relaxRetrieval(pool, retrieval)) {
    const sources = await selectSources(pool, userId, attempt, { question, isDetail });
    const passages = quoteSources(sources, { kind, terms: attempt.terms, answerType, focusWord });
    if (passages.length > 0) return { introduction: null, passages };
  }
  return NOT_FOUND;
}
