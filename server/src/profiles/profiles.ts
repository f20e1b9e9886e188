import type { Identity } from '../auth/idTokenVerifier.js';
import type { Database } from '../db/pool.js';
import { queryOptionalRow, queryRow } from '../db/query.js';
import { ApiError } from '../http/apiError.js';
import type { Profile } from './profileSchemas.js';

/** Folder members see the display name, so it never falls back to the email address. */
const DEFAULT_DISPLAY_NAME = 'Tuckaway user';
const PROFILE_COLUMNS = 'id, display_name, email, tz, created_at';

export function upsertProfile(
  db: Database,
  identity: Identity,
  timeZone: string | undefined,
): Promise<Profile> {
  return queryRow<Profile>(
    db,
    `INSERT INTO profiles (google_subject, email, display_name, tz)
     VALUES ($1, $2, $3, coalesce($4, 'UTC'))
     ON CONFLICT (google_subject) DO UPDATE
     SET email = excluded.email,
         display_name = excluded.display_name,
         tz = coalesce($4, profiles.tz)
     RETURNING ${PROFILE_COLUMNS}`,
    [identity.subject, identity.email, identity.name?.trim() || DEFAULT_DISPLAY_NAME, timeZone],
  );
}

export async function getProfile(db: Database, userId: string): Promise<Profile> {
  const profile = await queryOptionalRow<Profile>(
    db,
    `SELECT ${PROFILE_COLUMNS} FROM profiles WHERE id = $1`,
    [userId],
  );
  if (!profile) throw new ApiError('unauthorized', `User ${userId} was deleted`);
  return profile;
}

export async function updateTimeZone(
  db: Database,
  userId: string,
  timeZone: string,
): Promise<void> {
  await db.query('UPDATE profiles SET tz = $2 WHERE id = $1', [userId, timeZone]);
}

/** Foreign keys delete every other row of the user, and the folders that they own. */
export async function deleteProfile(db: Database, userId: string): Promise<void> {
  await db.query('DELETE FROM profiles WHERE id = $1', [userId]);
}
