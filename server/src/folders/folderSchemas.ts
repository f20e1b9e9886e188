import { z } from 'zod';
import { idSchema, timestampSchema } from '../http/commonSchemas.js';
import { categorySchema, itemSummarySchema } from '../items/itemSchemas.js';

const folderRoleSchema = z.enum(['owner', 'member']).meta({ id: 'FolderRole' });
export type FolderRole = z.infer<typeof folderRoleSchema>;

const folderMemberSchema = z
  .object({
    user_id: idSchema,
    display_name: z.string(),
    initials: z.string(),
    role: folderRoleSchema,
  })
  .meta({ id: 'FolderMember' });
export type FolderMember = z.infer<typeof folderMemberSchema>;

const folderCoverSchema = z
  .object({ id: idSchema, category: categorySchema, thumbnail_url: z.string().nullable() })
  .meta({ id: 'FolderCover' });
export type FolderCover = z.infer<typeof folderCoverSchema>;

export const inviteSchema = z
  .object({ invite_code: z.string(), invite_url: z.string() })
  .meta({ id: 'Invite' });
export type Invite = z.infer<typeof inviteSchema>;

export const folderSchema = z
  .object({
    id: idSchema,
    owner_id: idSchema,
    name: z.string(),
    role: folderRoleSchema,
    item_count: z.int(),
    members: z.array(folderMemberSchema).describe('The owner first, then in order of joining.'),
    cover_items: z.array(folderCoverSchema).describe('The four items that were added last.'),
    invite_code: z.string().optional().describe('For the owner only.'),
    invite_url: z.string().optional().describe('For the owner only.'),
    created_at: timestampSchema,
  })
  .meta({ id: 'Folder' });
export type Folder = z.infer<typeof folderSchema>;

const folderItemSchema = z
  .object({ ...itemSummarySchema.shape, added_by: idSchema, added_at: timestampSchema })
  .meta({ id: 'FolderItem' });
export type FolderItem = z.infer<typeof folderItemSchema>;

export const folderItemPageSchema = z
  .object({ items: z.array(folderItemSchema), next_cursor: z.string().nullable() })
  .meta({ id: 'FolderItemPage' });
export type FolderItemPage = z.infer<typeof folderItemPageSchema>;

export const invitePreviewSchema = z
  .object({
    name: z.string(),
    owner_initials: z.string(),
    member_count: z.int(),
    is_full: z.boolean(),
    folder_id: idSchema.nullable().describe('Set only when the caller is already a member.'),
  })
  .meta({ id: 'InvitePreview' });
export type InvitePreview = z.infer<typeof invitePreviewSchema>;
