import { idParamsSchema, idSchema } from '../http/commonSchemas.js';
import { pageQuerySchema } from '../http/pagination.js';
import { defineRoute } from '../http/route.js';
import { assertItemOwner } from '../items/itemQueries.js';
import { addFolderItem, listFolderItems, removeFolderItem } from './folderItems.js';
import { folderItemPageSchema } from './folderSchemas.js';

const folderItemParamsSchema = idParamsSchema.extend({ item_id: idSchema });

export const folderItemRoutes = [
  defineRoute({
    method: 'get',
    path: '/folders/{id}/items',
    summary: "List a folder's items, last added first",
    params: idParamsSchema,
    query: pageQuerySchema,
    result: folderItemPageSchema,
    errors: ['folder_not_found'],
    handle: ({ services, userId, params, query, baseUrl }) =>
      listFolderItems(services.pool, userId, params.id, query, baseUrl),
  }),

  defineRoute({
    method: 'put',
    path: '/folders/{id}/items/{item_id}',
    summary: 'Add an own item to a folder',
    params: folderItemParamsSchema,
    errors: ['folder_not_found', 'forbidden'],
    async handle({ services: { pool }, userId, params }) {
      await assertItemOwner(pool, userId, params.item_id);
      await addFolderItem(pool, { userId, folderId: params.id, itemId: params.item_id });
    },
  }),

  defineRoute({
    method: 'delete',
    path: '/folders/{id}/items/{item_id}',
    summary: "Remove an own item from a folder, or any item as the folder's owner",
    params: folderItemParamsSchema,
    errors: ['folder_not_found', 'forbidden'],
    handle: ({ services, userId, params }) =>
      removeFolderItem(services.pool, { userId, folderId: params.id, itemId: params.item_id }),
  }),
];
