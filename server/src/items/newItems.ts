import { randomUUID } from 'node:crypto';
import type { Database } from '../db/pool.js';
import { prepare, queryRows } from '../db/query.js';
import type { Link } from '../links/parseLink.js';
import { buildJobInsert } from '../processing/jobQueue.js';
import { buildSearchIndex } from '../search/searchIndex.js';
import { truncateText } from '../text/truncateText.js';
import type { ItemKind, ItemSource } from './itemEnums.js';
import { ITEM_DETAIL_COLUMNS, type ItemRow } from './itemRows.js';

const MAX_INITIAL_TITLE_LENGTH = 120;

/** The columns of `items` that a save sets. */
export interface NewItem {
  id: string;
  owner_id: string;
  url: string;
  fetch_url: string;
  canonical_url: string;
  source: ItemSource;
  kind: ItemKind;
  title: string;
  caption: string | undefined;
  search_tsv: string;
  search_words: string;
  word_count: number;
}

/**
 * A post starts in `pages` too. Concurrent saves cannot count each other, so a post gets its
 * priority among the slow jobs only when the worker moves it to `media`.
 */
const INSERT_QUEUED_ITEMS = prepare(`
  WITH queued_item AS (
    INSERT INTO items (
      id, owner_id, url, fetch_url, canonical_url, source, kind, title, shared_caption, caption,
      search_tsv, search_words, word_count, attempt_number
    )
    SELECT
      id, owner_id, url, fetch_url, canonical_url, source, kind, title, caption, caption,
      search_tsv, search_words, word_count, 1
    FROM json_populate_recordset(NULL::items, $1) AS new_item
    -- An account that is being deleted must not fail the other users' rows.
    WHERE EXISTS (SELECT FROM profiles WHERE id = new_item.owner_id FOR KEY SHARE SKIP LOCKED)
    -- Statements that insert the same URLs in one order cannot deadlock.
    ORDER BY owner_id, canonical_url
    ON CONFLICT (owner_id, md5(canonical_url)) DO NOTHING
    RETURNING *
  ), job AS (
    ${buildJobInsert('pages')}
  )
  SELECT ${ITEM_DETAIL_COLUMNS}, '[]'::json AS folders
  FROM queued_item AS items`);

export function buildNewItem(ownerId: string, link: Link, caption: string | undefined): NewItem {
  const index = buildSearchIndex({ url: link.fetchUrl, caption });
  return {
    id: randomUUID(),
    owner_id: ownerId,
    url: link.url,
    fetch_url: link.fetchUrl,
    canonical_url: link.canonicalUrl,
    source: link.source,
    kind: link.type === 'post' ? 'post' : 'page',
    title: buildInitialTitle(link, caption),
    caption,
    search_tsv: index.lexemeVector,
    search_words: index.wordVector,
    word_count: index.wordCount,
  };
}

function buildInitialTitle(link: Link, caption = ''): string {
  const [firstLine = ''] = caption.split('\n', 1);
  const host = new URL(link.fetchUrl).hostname.replace(/^www\./, '');
  return truncateText(firstLine.trim(), MAX_INITIAL_TITLE_LENGTH) || host;
}

/**
 * Inserts the items and their jobs with one statement. Returns each item's row in order, or
 * undefined where its owner already has its canonical URL or is being deleted.
 */
export async function insertNewItems(
  db: Database,
  newItems: readonly NewItem[],
): Promise<(ItemRow | undefined)[]> {
  const rows = await queryRows<ItemRow>(db, INSERT_QUEUED_ITEMS, [JSON.stringify(newItems)]);
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return newItems.map(({ id }) => rowsById.get(id));
}
