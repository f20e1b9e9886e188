import type { Database } from '../db/pool.js';
import { queryOptionalRow, queryRow, queryRows } from '../db/query.js';
import { addThumbnailUrl, type ThumbnailRow } from '../items/itemRows.js';
import { getInitials } from '../profiles/getInitials.js';
import { createFolderNotFoundError } from './folderAccess.js';
import type { Folder, FolderCover, FolderMember } from './folderSchemas.js';
import { buildInvite, generateInviteCode } from './inviteCodes.js';

const COVER_ITEM_COUNT = 4;

interface FolderRow extends Omit<Folder, 'members' | 'cover_items' | 'invite_url'> {
  invite_code: string;
  members: Omit<FolderMember, 'initials'>[];
  cover_items: ThumbnailRow<FolderCover>[];
}

/** Selects the folders that the user $1 belongs to. */
const SELECT_FOLDERS = `
  SELECT folders.id, folders.owner_id, folders.name, folders.invite_code, folders.created_at,
    membership.role,
    (SELECT count(*)::int FROM folder_items WHERE folder_id = folders.id) AS item_count,
    ARRAY(
      SELECT json_build_object('user_id', user_id, 'display_name', display_name, 'role', role)
      FROM folder_members
      JOIN profiles ON profiles.id = folder_members.user_id
      WHERE folder_id = folders.id
      ORDER BY role, joined_at
    ) AS members,
    ARRAY(
      SELECT json_build_object('id', id, 'category', category, 'thumbnail_key', thumbnail_key)
      FROM folder_items
      JOIN items ON items.id = folder_items.item_id
      WHERE folder_id = folders.id
      ORDER BY added_at DESC, item_id DESC
      LIMIT ${COVER_ITEM_COUNT}
    ) AS cover_items
  FROM folder_members AS membership
  JOIN folders ON folders.id = membership.folder_id
  WHERE membership.user_id = $1`;

function toFolder({ invite_code: inviteCode, ...row }: FolderRow, baseUrl: string): Folder {
  return {
    ...row,
    ...(row.role === 'owner' && buildInvite(inviteCode, baseUrl)),
    members: row.members.map((member) => ({
      ...member,
      initials: getInitials(member.display_name),
    })),
    cover_items: row.cover_items.map((item) => addThumbnailUrl(item, baseUrl)),
  };
}

export async function listFolders(
  db: Database,
  userId: string,
  baseUrl: string,
): Promise<Folder[]> {
  const rows = await queryRows<FolderRow>(
    db,
    `${SELECT_FOLDERS} ORDER BY membership.joined_at DESC`,
    [userId],
  );
  return rows.map((row) => toFolder(row, baseUrl));
}

export async function getFolder(
  db: Database,
  userId: string,
  folderId: string,
  baseUrl: string,
): Promise<Folder> {
  const row = await queryOptionalRow<FolderRow>(db, `${SELECT_FOLDERS} AND folders.id = $2`, [
    userId,
    folderId,
  ]);
  if (!row) throw createFolderNotFoundError(folderId);
  return toFolder(row, baseUrl);
}

/** Returns the id of the new folder. */
export async function createFolder(db: Database, userId: string, name: string): Promise<string> {
  const membership = await queryRow<{ folder_id: string }>(
    db,
    `WITH folder AS (
       INSERT INTO folders (owner_id, name, invite_code) VALUES ($1, $2, $3) RETURNING id
     )
     INSERT INTO folder_members (folder_id, user_id, role)
     SELECT id, $1, 'owner' FROM folder
     RETURNING folder_id`,
    [userId, name, generateInviteCode()],
  );
  return membership.folder_id;
}

export async function renameFolder(db: Database, folderId: string, name: string): Promise<void> {
  await db.query('UPDATE folders SET name = $2 WHERE id = $1', [folderId, name]);
}

export async function deleteFolder(db: Database, folderId: string): Promise<void> {
  await db.query('DELETE FROM folders WHERE id = $1', [folderId]);
}
