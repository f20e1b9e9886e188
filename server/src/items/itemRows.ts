import { buildThumbnailUrl } from '../media/thumbnails.js';
import type { ItemSummary } from './itemSchemas.js';

/** The columns of an ItemSummary, from a relation named `items`. */
export const ITEM_SUMMARY_COLUMNS = `
  items.id, items.owner_id, items.url, items.canonical_url, items.source, items.kind,
  items.title, items.author, items.thumbnail_key, items.status, items.error,
  items.processing_notice, items.next_attempt_at, items.summary, items.category,
  items.category_locked, items.created_at, items.processed_at`;

/** The database row behind a response that has a `thumbnail_url`. */
export type ThumbnailRow<Response> = Omit<Response, 'thumbnail_url'> & {
  thumbnail_key: string | null;
};

export type ItemSummaryRow = ThumbnailRow<ItemSummary>;

export function addThumbnailUrl<Row extends { thumbnail_key: string | null }>(
  row: Row,
  baseUrl: string,
): Row & { thumbnail_url: string | null } {
  return { ...row, thumbnail_url: buildThumbnailUrl(baseUrl, row.thumbnail_key) };
}
