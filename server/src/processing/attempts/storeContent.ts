import type { Database } from '../../db/pool.js';
import { storeSearchIndex } from '../../search/searchIndex.js';
import { sanitizeText } from '../../text/sanitizeText.js';
import type { AttemptContext, ItemText } from '../content.js';
import { ProcessingError } from '../processingError.js';
import type { TextAnalysis } from '../summary/textAnalyzer.js';
import type { WorkerServices } from '../workerServices.js';
import { writeIfCurrent, type AttemptItem } from './attempt.js';
import type { ItemContent } from './readContent.js';
import { storeMedia } from './storeMedia.js';

/** Derives the title, summary, category and search index, and sets the item to `ready`. */
export async function storeContent(
  services: WorkerServices,
  item: AttemptItem,
  { coverPath, videoPath, ...content }: ItemContent & { url: string },
  context: AttemptContext,
): Promise<void> {
  const isPartial = content.notice && content.notice !== 'low_accuracy_transcript';
  if (item.has_content && isPartial) {
    throw new ProcessingError('no_content', `Stored content is kept over ${content.notice}`);
  }

  const text = { ...content, caption: combineCaptions(content.caption, item.shared_caption) };
  const [analysis, thumbnailKey] = await Promise.all([
    services.textAnalyzer.analyzeText(text, context.signal),
    storeMedia(services, item.id, { coverPath, videoPath }, context),
  ]);
  await writeIfCurrent(services, item, async (db) => {
    await updateItem(db, item.id, text, analysis, thumbnailKey);
    await storeSearchIndex(db, item.id, analysis.searchIndex);
  });
}

/** Keeps both captions, unless one contains the other. */
function combineCaptions(postCaption = '', sharedCaption: string | null): string | undefined {
  if (!sharedCaption || postCaption.includes(sharedCaption)) return postCaption || undefined;
  if (sharedCaption.includes(postCaption)) return sharedCaption;
  return `${postCaption}\n\n${sharedCaption}`;
}

async function updateItem(
  db: Database,
  itemId: string,
  text: ItemText,
  analysis: TextAnalysis,
  thumbnailKey: string | undefined,
): Promise<void> {
  const textValues = [
    analysis.title,
    analysis.summary,
    text.author,
    text.caption,
    text.transcript,
    text.screenText,
    text.pageText,
  ].map((value) => (value ? sanitizeText(value) : null));
  await db.query(
    `UPDATE items
     SET status = 'ready',
         processed_at = now(),
         kind = $2,
         processing_notice = $3,
         category = CASE WHEN category_locked THEN category ELSE $4 END,
         thumbnail_key = coalesce($5, thumbnail_key),
         title = coalesce($6, title),
         summary = $7,
         author = $8,
         caption = $9,
         transcript = $10,
         screen_text = $11,
         page_text = $12
     WHERE id = $1`,
    [itemId, text.kind, text.notice, analysis.category, thumbnailKey, ...textValues],
  );
}
