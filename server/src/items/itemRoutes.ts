import { z } from 'zod';
import { idParamsSchema, idSchema, userTextSchema } from '../http/commonSchemas.js';
import { pageQuerySchema } from '../http/pagination.js';
import { defineRoute } from '../http/route.js';
import { purgeDeletedMedia } from '../media/purgeDeletedMedia.js';
import { assertItemOwner, deleteItem, getItem, listOwnItems, lockCategory } from './itemQueries.js';
import { categorySchema, itemPageSchema, itemSchema } from './itemSchemas.js';
import { retryItem } from './retryItem.js';
import { saveItem } from './saveItem.js';

const MAX_URL_LENGTH = 4_096;
const MAX_CAPTION_LENGTH = 10_000;

export const itemRoutes = [
  defineRoute({
    method: 'post',
    path: '/items',
    summary: 'Save a link: 201 for a new item, 200 for the existing item of a duplicate',
    body: z.object({
      url: userTextSchema.max(MAX_URL_LENGTH),
      caption: userTextSchema.max(MAX_CAPTION_LENGTH).nullish(),
      folder_id: idSchema.nullish(),
    }),
    result: itemSchema,
    statuses: [201, 200],
    errors: ['invalid_url', 'save_limit_reached', 'folder_not_found'],
    rateLimit: 'saves',
    async handle({ services, userId, isPro, body, baseUrl, response }) {
      const share = {
        userId,
        isPro,
        url: body.url,
        caption: body.caption || undefined,
        folderId: body.folder_id ?? undefined,
      };
      const { item, isDuplicate } = await saveItem(services, share, baseUrl);
      if (isDuplicate) response.status(200);
      return item;
    },
  }),

  defineRoute({
    method: 'get',
    path: '/items',
    summary: "List the caller's own items, newest first",
    query: pageQuerySchema.extend({ category: categorySchema.optional() }),
    result: itemPageSchema,
    handle: ({ services, userId, query, baseUrl }) =>
      listOwnItems(services.pool, userId, query, baseUrl),
  }),

  defineRoute({
    method: 'get',
    path: '/items/{id}',
    summary: 'Get an own or shared item',
    params: idParamsSchema,
    result: itemSchema,
    handle: ({ services, userId, params, baseUrl }) =>
      getItem(services.pool, userId, params.id, baseUrl),
  }),

  defineRoute({
    method: 'patch',
    path: '/items/{id}',
    summary: 'Set the category and lock it against reprocessing',
    params: idParamsSchema,
    body: z.object({ category: categorySchema }),
    result: itemSchema,
    errors: ['forbidden'],
    async handle({ services: { pool }, userId, params, body, baseUrl }) {
      await assertItemOwner(pool, userId, params.id);
      await lockCategory(pool, params.id, body.category);
      return getItem(pool, userId, params.id, baseUrl);
    },
  }),

  defineRoute({
    method: 'delete',
    path: '/items/{id}',
    summary: 'Delete an item and its media',
    params: idParamsSchema,
    errors: ['forbidden'],
    async handle({ services, userId, params }) {
      await assertItemOwner(services.pool, userId, params.id);
      await deleteItem(services.pool, params.id);
      await purgeDeletedMedia(services);
    },
  }),

  defineRoute({
    method: 'post',
    path: '/items/{id}/retry',
    summary: 'Process an item again; only a failed item is charged a save',
    params: idParamsSchema,
    result: itemSchema,
    errors: ['forbidden', 'save_limit_reached'],
    rateLimit: 'retries',
    async handle({ services, userId, params, baseUrl }) {
      await assertItemOwner(services.pool, userId, params.id);
      await retryItem(services.pool, userId, params.id);
      return getItem(services.pool, userId, params.id, baseUrl);
    },
  }),
];
