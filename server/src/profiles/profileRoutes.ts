import { pipeline } from 'node:stream/promises';
import { z } from 'zod';
import { defineRoute } from '../http/route.js';
import { purgeDeletedMedia } from '../media/purgeDeletedMedia.js';
import { accountExportSchema, exportAccount } from './exportAccount.js';
import { deleteProfile, getProfile, updateTimeZone } from './profiles.js';
import { profileSchema, timeZoneSchema } from './profileSchemas.js';

export const profileRoutes = [
  defineRoute({
    method: 'get',
    path: '/me',
    summary: 'Get the profile',
    result: profileSchema,
    handle: ({ services, userId }) => getProfile(services.pool, userId),
  }),

  defineRoute({
    method: 'patch',
    path: '/me',
    summary: 'Set the time zone',
    body: z.object({ tz: timeZoneSchema }),
    result: profileSchema,
    async handle({ services, userId, body }) {
      await updateTimeZone(services.pool, userId, body.tz);
      return getProfile(services.pool, userId);
    },
  }),

  defineRoute({
    method: 'delete',
    path: '/me',
    summary: 'Delete the account, its items, media, questions and owned folders',
    async handle({ services, userId }) {
      await deleteProfile(services.pool, userId);
      await purgeDeletedMedia(services);
    },
  }),

  defineRoute({
    method: 'get',
    path: '/me/export',
    summary: 'Export all items, folders and questions',
    content: { type: 'application/json', schema: accountExportSchema },
    async handle({ services, userId, baseUrl, response }) {
      const chunks = await exportAccount(services.pool, userId, baseUrl);
      await pipeline(chunks, response.type('json'));
    },
  }),
];
