import { parseQuery } from '../search/parseQuery.js';
import { retrieveItems, type RankedItem, type RetrievalServices } from '../search/retrieveItems.js';
import {
  listItemsWithText,
  listNewestItemIds,
  type ItemWithText,
} from '../search/searchQueries.js';
import { NOT_FOUND_TEXT, type Answer } from './answers.js';
import { findAnswerType } from './answerTypes.js';
import { classifyQuestion } from './classifyQuestion.js';
import { formatTitle, writePassage, type PassageRequest } from './writePassage.js';

const RETRIEVED_ITEM_COUNT = 12;
const MAX_QUOTED_ITEM_COUNT = 2;
const MAX_ANSWER_WORD_COUNT = 60;
/** The least sum of coverage and similarity with which an item answers a question. */
const MIN_CONFIDENCE = Number(process.env.MC ?? 0.85);
/** A further item is quoted only if it has this share of the best item's coverage and score. */
const MIN_RELATIVE_SCORE = 0.9;

const NOT_FOUND: Answer = { introduction: NOT_FOUND_TEXT, passages: [] };

function listSaves(introduction: string, items: ItemWithText[]): Answer {
  if (items.length === 0) return NOT_FOUND;
  const passages = items.map((item) => ({ itemId: item.id, text: `• ${formatTitle(item)}` }));
  return { introduction, passages };
}

function quoteItems(items: ItemWithText[], request: Omit<PassageRequest, 'maxWordCount'>): Answer {
  const maxWordCount = MAX_ANSWER_WORD_COUNT / items.length;
  const quotations = items
    .map((item) => ({ item, text: writePassage(item, { ...request, maxWordCount }) }))
    .filter(({ text }) => text);
  if (quotations.length === 0) return NOT_FOUND;
  const passages = quotations.map(({ item, text }, index) => {
    const title = `“${formatTitle(item)}”`;
    const needsTitle = quotations.length > 1 && !text.includes(title);
    const passage = needsTitle ? `From ${title}: ${text}` : text;
    return {
      itemId: item.id,
      text: index > 0 ? passage.replace(/^That's /, "There's also ") : passage,
    };
  });
  return { introduction: null, passages };
}

function selectRelevantItems(items: RankedItem[], isList: boolean): RankedItem[] {
  const confidentItems = items
    .slice(0, RETRIEVED_ITEM_COUNT)
    .filter(({ coverage, similarity }) => coverage + similarity >= MIN_CONFIDENCE);
  const [best] = confidentItems;
  if (!best) return [];
  const peers = confidentItems.filter(
    ({ coverage }) => coverage >= best.coverage * MIN_RELATIVE_SCORE,
  );
  if (isList) return peers;
  return peers
    .filter(({ score }) => score >= best.score * MIN_RELATIVE_SCORE)
    .slice(0, MAX_QUOTED_ITEM_COUNT);
}

/** Answers from the ready items that the user can see, by quoting them. */
export async function answerQuestion(
  services: RetrievalServices,
  userId: string,
  text: string,
): Promise<Answer> {
  const scope = { userId, isReadyOnly: true };
  const query = parseQuery(text);
  const kind = classifyQuestion(query);
  const loadItems = (itemIds: string[]) => listItemsWithText(services.pool, userId, itemIds);

  if (!query.hasContentWords) {
    if (kind !== 'saves') return NOT_FOUND;
    const itemIds = await listNewestItemIds(services.pool, scope, RETRIEVED_ITEM_COUNT);
    return listSaves('Here are your latest saves:', await loadItems(itemIds));
  }

  const { terms, items } = await retrieveItems(services, { scope, query, isTyping: false });
  const relevantItems = await loadItems(
    selectRelevantItems(items, kind === 'saves').map(({ id }) => id),
  );
  if (kind === 'saves' && relevantItems.length > 1) {
    return listSaves("Here's what I found in your saves:", relevantItems);
  }
  return quoteItems(relevantItems, { kind, terms, answerType: findAnswerType(query.words) });
}
