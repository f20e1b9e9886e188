import { z } from 'zod';
import { ApiError } from '../http/apiError.js';
import { idParamsSchema, idSchema } from '../http/commonSchemas.js';
import { definePublicRoute, defineRoute } from '../http/route.js';
import { assertFolderOwner } from './folderAccess.js';
import { getFolder } from './folders.js';
import { folderSchema, invitePreviewSchema, inviteSchema } from './folderSchemas.js';
import { buildInvite, parseInviteCode } from './inviteCodes.js';
import { renderJoinPage } from './joinPage.js';
import {
  joinFolder,
  leaveFolder,
  previewInvite,
  regenerateInviteCode,
  removeMember,
} from './memberships.js';

const codeSchema = z.object({
  code: z.string().describe('In any letter case, with or without spaces, or a whole invite link.'),
});

export const membershipRoutes = [
  defineRoute({
    method: 'post',
    path: '/folders/{id}/invite',
    summary: 'Replace the invite code',
    params: idParamsSchema,
    result: inviteSchema,
    errors: ['folder_not_found', 'forbidden'],
    async handle({ services: { pool }, userId, params, baseUrl }) {
      await assertFolderOwner(pool, userId, params.id);
      return buildInvite(await regenerateInviteCode(pool, params.id), baseUrl);
    },
  }),

  defineRoute({
    method: 'get',
    path: '/invites/{code}',
    summary: 'Preview the folder of an invite code',
    params: codeSchema,
    result: invitePreviewSchema,
    errors: ['invalid_invite_code'],
    rateLimit: 'failedInvites',
    handle: ({ services, userId, params }) => previewInvite(services.pool, userId, params.code),
  }),

  defineRoute({
    method: 'post',
    path: '/folders/join',
    summary: 'Join a folder by invite code',
    body: codeSchema,
    result: folderSchema,
    errors: ['invalid_invite_code', 'folder_full'],
    rateLimit: 'failedInvites',
    async handle({ services: { pool }, userId, body, baseUrl }) {
      const folderId = await joinFolder(pool, userId, body.code);
      return getFolder(pool, userId, folderId, baseUrl);
    },
  }),

  defineRoute({
    method: 'post',
    path: '/folders/{id}/leave',
    summary: 'Leave a folder and take own items out of it',
    params: idParamsSchema,
    errors: ['folder_not_found', 'forbidden'],
    handle: ({ services, userId, params }) => leaveFolder(services.pool, userId, params.id),
  }),

  defineRoute({
    method: 'delete',
    path: '/folders/{id}/members/{user_id}',
    summary: 'Remove a member and replace the invite code',
    params: idParamsSchema.extend({ user_id: idSchema }),
    errors: ['folder_not_found', 'forbidden'],
    async handle({ services: { pool }, userId, params }) {
      await assertFolderOwner(pool, userId, params.id);
      await removeMember(pool, params.user_id, params.id);
    },
  }),

  definePublicRoute({
    method: 'get',
    path: '/join/{code}',
    summary: 'Open an invite in the app; the page does not reveal whether the code exists',
    params: codeSchema,
    content: { type: 'text/html', schema: z.string() },
    handle({ params, response }) {
      const code = parseInviteCode(params.code);
      if (!code) throw new ApiError('invalid_invite_code', 'code is malformed');
      response.type('html').send(renderJoinPage(code));
    },
  }),
];
