import type pg from 'pg';
import type { Database } from '../db/pool.js';
import { queryOptionalRow, withTransaction } from '../db/query.js';
import { ApiError } from '../http/apiError.js';
import { getInitials } from '../profiles/getInitials.js';
import { getFolderRole } from './folderAccess.js';
import type { InvitePreview } from './folderSchemas.js';
import { generateInviteCode, parseInviteCode } from './inviteCodes.js';

const MAX_MEMBER_COUNT = 20;

interface InvitedFolder {
  id: string;
  name: string;
  owner_display_name: string;
  member_ids: string[];
}

async function getInvitedFolder(db: Database, code: string | undefined): Promise<InvitedFolder> {
  const folder = await queryOptionalRow<InvitedFolder>(
    db,
    `SELECT folders.id, folders.name, profiles.display_name AS owner_display_name,
       ARRAY(SELECT user_id FROM folder_members WHERE folder_id = folders.id) AS member_ids
     FROM folders
     JOIN profiles ON profiles.id = folders.owner_id
     WHERE folders.invite_code = $1`,
    [code],
  );
  if (!folder) throw new ApiError('invalid_invite_code', 'code matches no folder');
  return folder;
}

export async function previewInvite(
  db: Database,
  userId: string,
  codeText: string,
): Promise<InvitePreview> {
  const folder = await getInvitedFolder(db, parseInviteCode(codeText));
  return {
    name: folder.name,
    owner_initials: getInitials(folder.owner_display_name),
    member_count: folder.member_ids.length,
    is_full: folder.member_ids.length >= MAX_MEMBER_COUNT,
    folder_id: folder.member_ids.includes(userId) ? folder.id : null,
  };
}

/** Returns the folder's id. Joining again changes nothing. */
export function joinFolder(pool: pg.Pool, userId: string, codeText: string): Promise<string> {
  const code = parseInviteCode(codeText);
  return withTransaction(pool, async (db) => {
    // The lock serialises joins, so that the next statement counts every member.
    await db.query('SELECT FROM folders WHERE invite_code = $1 FOR NO KEY UPDATE', [code]);
    const folder = await getInvitedFolder(db, code);
    if (folder.member_ids.includes(userId)) return folder.id;
    if (folder.member_ids.length >= MAX_MEMBER_COUNT) {
      throw new ApiError('folder_full', `A folder has at most ${MAX_MEMBER_COUNT} members`);
    }
    await db.query(
      `INSERT INTO folder_members (folder_id, user_id, role) VALUES ($1, $2, 'member')`,
      [folder.id, userId],
    );
    return folder.id;
  });
}

/** Returns the new code. */
export async function regenerateInviteCode(db: Database, folderId: string): Promise<string> {
  const code = generateInviteCode();
  await db.query('UPDATE folders SET invite_code = $2 WHERE id = $1', [folderId, code]);
  return code;
}

/** A foreign key takes the member's items out of the folder. */
export async function leaveFolder(db: Database, userId: string, folderId: string): Promise<void> {
  if ((await getFolderRole(db, userId, folderId)) === 'owner') {
    throw new ApiError('forbidden', `The owner cannot leave folder ${folderId}`);
  }
  await db.query('DELETE FROM folder_members WHERE folder_id = $1 AND user_id = $2', [
    folderId,
    userId,
  ]);
}

/** Also replaces the invite code, with which the member could otherwise rejoin. */
export function removeMember(pool: pg.Pool, memberId: string, folderId: string): Promise<void> {
  return withTransaction(pool, async (db) => {
    await regenerateInviteCode(db, folderId);
    await leaveFolder(db, memberId, folderId);
  });
}
