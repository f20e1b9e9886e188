import { z } from 'zod';
import type { Database } from '../db/pool.js';
import { listFolders } from '../folders/folders.js';
import { folderSchema } from '../folders/folderSchemas.js';
import { timestampSchema } from '../http/commonSchemas.js';
import { listAllOwnItems } from '../items/itemQueries.js';
import { itemSchema } from '../items/itemSchemas.js';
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

export async function exportAccount(
  db: Database,
  userId: string,
  baseUrl: string,
): Promise<z.infer<typeof accountExportSchema>> {
  const [profile, items, folders, questions] = await Promise.all([
    getProfile(db, userId),
    listAllOwnItems(db, userId, baseUrl),
    listFolders(db, userId, baseUrl),
    listAllQuestions(db, userId, baseUrl),
  ]);
  return { exported_at: new Date().toISOString(), profile, items, folders, questions };
}
