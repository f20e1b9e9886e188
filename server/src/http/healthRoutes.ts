import { z } from 'zod';
import { definePublicRoute } from './route.js';

export const healthRoutes = [
  definePublicRoute({
    method: 'get',
    path: '/health',
    summary: 'Check that the database answers',
    result: z.object({ status: z.literal('ok') }),
    async handle({ services }) {
      await services.pool.query('SELECT 1');
      return { status: 'ok' as const };
    },
  }),
];
