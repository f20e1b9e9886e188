import { parseQuery } from '../search/parseQuery.js';
import { retrieveItems, type RetrievalServices } from '../search/retrieveItems.js';
import { listItemsWithText, listNewestItemIds } from '../search/searchQueries.js';
import { NOT_FOUND_TEXT, type Answer, type Passage } from './answers.js';
import { findAnswerType } from './answerTypes.js';
import { classifyQuestion } from './classifyQuestion.js';
import {
  RETRIEVED_ITEM_COUNT,
  selectListedItemIds,
  selectSources,
  type SupportedSource,
} from './selectSources.js';
import { formatTitle, writePassage, type PassageRequest } from './writePassage.js';

const MAX_QUOTED_WORD_COUNT = 70;

const QUOTATION_PATTERN = /[“"][^”"]+[”"]/g;

const NOT_FOUND: Answer = { introduction: NOT_FOUND_TEXT, passages: [] };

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
  question: string,
): Promise<Answer> {
  const { pool } = services;
  const scope = { userId, isReadyOnly: true };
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
  const sources = await selectSources(pool, userId, retrieval, { question, isDetail });
  const passages = quoteSources(sources, {
    kind,
    terms: retrieval.terms,
    answerType: findAnswerType(wording),
    focusWord: /^(?:what|which) (\w+)/.exec(wording)?.[1],
  });
  return passages.length > 0 ? { introduction: null, passages } : NOT_FOUND;
}
