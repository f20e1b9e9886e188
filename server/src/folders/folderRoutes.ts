import { z } from 'zod';
import { idParamsSchema, userTextSchema } from '../http/commonSchemas.js';
import { defineRoute } from '../http/route.js';
import { assertFolderOwner } from './folderAccess.js';
import { createFolder, deleteFolder, getFolder, listFolders, renameFolder } from './folders.js';
import { folderSchema } from './folderSchemas.js';

const MAX_NAME_LENGTH = 60;
const folderBodySchema = z.object({ name: userTextSchema.min(1).max(MAX_NAME_LENGTH) });

export const folderRoutes = [
  defineRoute({
    method: 'get',
    path: '/folders',
    summary: 'List owned and shared folders, last joined first',
    result: z.object({ folders: z.array(folderSchema) }),
    handle: async ({ services, userId, baseUrl }) => ({
      folders: await listFolders(services.pool, userId, baseUrl),
    }),
  }),

  defineRoute({
    method: 'post',
    path: '/folders',
    summary: 'Create a folder',
    body: folderBodySchema,
    result: folderSchema,
    statuses: [201],
    async handle({ services: { pool }, userId, body, baseUrl }) {
      const folderId = await createFolder(pool, userId, body.name);
      return getFolder(pool, userId, folderId, baseUrl);
    },
  }),

  defineRoute({
    method: 'get',
    path: '/folders/{id}',
    summary: 'Get a folder',
    params: idParamsSchema,
    result: folderSchema,
    errors: ['folder_not_found'],
    handle: ({ services, userId, params, baseUrl }) =>
      getFolder(services.pool, userId, params.id, baseUrl),
  }),

  defineRoute({
    method: 'patch',
    path: '/folders/{id}',
    summary: 'Rename a folder',
    params: idParamsSchema,
    body: folderBodySchema,
    result: folderSchema,
    errors: ['folder_not_found', 'forbidden'],
    async handle({ services: { pool }, userId, params, body, baseUrl }) {
      await assertFolderOwner(pool, userId, params.id);
      await renameFolder(pool, params.id, body.name);
      return getFolder(pool, userId, params.id, baseUrl);
    },
  }),

  defineRoute({
    method: 'delete',
    path: '/folders/{id}',
    summary: "Delete a folder; its items stay in their owners' libraries",
    params: idParamsSchema,
    errors: ['folder_not_found', 'forbidden'],
    async handle({ services: { pool }, userId, params }) {
      await assertFolderOwner(pool, userId, params.id);
      await deleteFolder(pool, params.id);
    },
  }),
];
