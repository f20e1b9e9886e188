import type { Database } from '../db/pool.js';
import { prepare, queryOptionalRow, withTransaction } from '../db/query.js';
import { addFolderItem } from '../folders/folderItems.js';
import { ApiError } from '../http/apiError.js';
import type { ApiServices } from '../http/apiServices.js';
import { parseLink, type Link } from '../links/parseLink.js';
import { resolveShortLink } from '../links/resolveShortLink.js';
import { selectQueue } from '../processing/jobQueue.js';
import { buildSearchIndex } from '../search/searchIndex.js';
import { truncateText } from '../text/truncateText.js';
import { chargeUsage } from '../usage/usage.js';
import type { ItemKind } from './itemEnums.js';
import { findItemIdByCanonicalUrl } from './itemQueries.js';

const SHORT_LINK_TIMEOUT_MS = 3_000;
const MAX_INITIAL_TITLE_LENGTH = 120;

interface Share {
  userId: string;
  url: string;
  caption?: string;
  folderId?: string;
}

interface SaveResult {
  itemId: string;
  isDuplicate: boolean;
}

export async function saveItem(services: ApiServices, share: Share): Promise<SaveResult> {
  const link = await resolveLink(services, share.url);
  const kind = link.type === 'post' ? 'post' : 'page';
  const { userId, folderId } = share;

  return withTransaction(services.pool, async (db) => {
    const newItemId = await insertItem(db, share, link, kind);
    const itemId = newItemId ?? (await findItemIdByCanonicalUrl(db, userId, link.canonicalUrl));
    if (!itemId) {
      throw new ApiError('service_unavailable', 'The duplicate was deleted during the request');
    }
    if (folderId) await addFolderItem(db, { userId, folderId, itemId });
    if (newItemId) {
      await chargeUsage(db, 'saves', userId, itemId);
      await services.jobQueue.enqueueItem(db, itemId, selectQueue(kind));
    }
    return { itemId, isDuplicate: !newItemId };
  });
}

async function resolveLink({ httpClient, logger }: ApiServices, url: string): Promise<Link> {
  const link = parseLink(url);
  if (!link) throw new ApiError('invalid_url', 'url must be an http or https URL');
  try {
    return await resolveShortLink(link, httpClient, AbortSignal.timeout(SHORT_LINK_TIMEOUT_MS));
  } catch (error) {
    logger.debug({ err: error }, 'Short link is left for the worker to resolve');
    return link;
  }
}

/** Returns undefined when the user already has an item with this canonical URL. */
async function insertItem(
  db: Database,
  { userId, caption }: Share,
  link: Link,
  kind: ItemKind,
): Promise<string | undefined> {
  const title = buildInitialTitle(link, caption);
  const index = buildSearchIndex({ url: link.fetchUrl, caption });
  const item = await queryOptionalRow<{ id: string }>(
    db,
    prepare(`INSERT INTO items (
       owner_id, url, fetch_url, canonical_url, source, kind, title, shared_caption, caption,
       search_tsv, search_words, word_count
     )
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $8, $9, $10, $11)
     ON CONFLICT (owner_id, md5(canonical_url)) DO NOTHING
     RETURNING id`),
    [
      userId,
      link.url,
      link.fetchUrl,
      link.canonicalUrl,
      link.source,
      kind,
      title,
      caption,
      index.lexemeVector,
      index.wordVector,
      index.wordCount,
    ],
  );
  return item?.id;
}

function buildInitialTitle(link: Link, caption = ''): string {
  const [firstLine = ''] = caption.split('\n', 1);
  const host = new URL(link.fetchUrl).hostname.replace(/^www\./, '');
  return truncateText(firstLine.trim(), MAX_INITIAL_TITLE_LENGTH) || host;
}
