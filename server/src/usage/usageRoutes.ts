import { defineRoute } from '../http/route.js';
import { getUsage, usageSchema } from './usage.js';

export const usageRoutes = [
  defineRoute({
    method: 'get',
    path: '/usage',
    summary: "Get this week's counts and limits",
    result: usageSchema,
    handle: ({ services, userId }) => getUsage(services.pool, userId),
  }),
];
