import { defineRoute } from '../http/route.js';
import { searchItems } from './searchItems.js';
import { searchQuerySchema, searchResponseSchema } from './searchSchemas.js';

export const searchRoutes = [
  defineRoute({
    method: 'get',
    path: '/search',
    summary: 'Search own and shared items',
    query: searchQuerySchema,
    result: searchResponseSchema,
    handle: async ({ services, userId, query, baseUrl }) => ({
      results: await searchItems(services, { userId, category: query.category }, query.q, baseUrl),
    }),
  }),
];
