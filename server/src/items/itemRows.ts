import { buildThumbnailUrl } from '../media/thumbnails.js';
import type { Item, ItemSummary } from './itemSchemas.js';

/** The columns of an ItemSummary, from a relation named `items`. */
export const ITEM_SUMMARY_COLUMNS = `
  items.id, items.owner_id, items.url, items.canonical_url, items.source, items.kind,
  items.title, items.author, items.thumbnail_key, items.status, items.error,
  items.processing_notice, items.next_attempt_at, items.summary, items.category,
  items.category_locked, items.created_at, items.processed_at`;

/** The columns of an Item except `folders`, from a relation named `items`. */
export const ITEM_DETAIL_COLUMNS = `${ITEM_SUMMARY_COLUMNS},
  items.caption, items.transcript, items.screen_text, items.page_text,
  (SELECT display_name FROM profiles WHERE id = items.owner_id) AS owner_display_name`;

/** The database row behind a response that has a `thumbnail_url`. */
export type ThumbnailRow<Response> = Omit<Response, 'thumbnail_url'> & {
  thumbnail_key: string | null;
};

export type ItemSummaryRow = ThumbnailRow<ItemSummary>;
export type ItemRow = ThumbnailRow<Item>;

/** Changes `row` in place, since a copy of every row slows a list down measurably. */
export function addThumbnailUrl<Row extends { thumbnail_key: string | null }>(
  row: Row,
  baseUrl: string,
): Row & { thumbnail_url: string | null } {
  return Object.assign(row, { thumbnail_url: buildThumbnailUrl(baseUrl, row.thumbnail_key) });
}
