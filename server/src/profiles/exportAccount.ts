import { z } from 'zod';
import type { Database } from '../db/pool.js';
import { listFolders } from '../folders/folders.js';
import { folderSchema } from '../folders/folderSchemas.js';
import { timestampSchema } from '../http/commonSchemas.js';
import { iterateOwnItems } from '../items/itemQueries.js';
import { itemSchema, type Item } from '../items/itemSchemas.js';
import { listAllQuestions } from '../questions/questionHistory.js';
import { questionSchema } from '../questions/questionSchemas.js';
import { getProfile } from './profiles.js';
import { profileSchema } from './profileSchemas.js';

export const accountExportSchema = z
  .object({
    exported_at: timestampSchema,
    profile: profileSchema,
    items: z.array(itemSchema),
    folders: z.array(folderSchema),
    questions: z.array(questionSchema),
  })
  .meta({ id: 'AccountExport' });

/**
 * Returns the JSON text of an AccountExport in chunks, since the items of a large library exceed
 * the maximum length of a string.
 */
export async function exportAccount(
  db: Database,
  userId: string,
  baseUrl: string,
): Promise<AsyncIterable<string>> {
  const [profile, folders, questions] = await Promise.all([
    getProfile(db, userId),
    listFolders(db, userId, baseUrl),
    listAllQuestions(db, userId, baseUrl),
  ]);
  const otherFields = accountExportSchema
    .omit({ items: true })
    .parse({ exported_at: new Date().toISOString(), profile, folders, questions });
  return stringifyWithItems(otherFields, iterateOwnItems(db, userId, baseUrl));
}

async function* stringifyWithItems(
  otherFields: object,
  items: AsyncIterable<Item>,
): AsyncGenerator<string> {
  const unclosedObject = JSON.stringify(otherFields).slice(0, -1);
  yield `${unclosedObject},"items":[`;
  let separator = '';
  for await (const item of items) {
    yield separator + JSON.stringify(itemSchema.parse(item));
    separator = ',';
  }
  yield ']}';
}
