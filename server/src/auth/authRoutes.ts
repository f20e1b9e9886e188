import { z } from 'zod';
import { withTransaction } from '../db/query.js';
import { userTextSchema } from '../http/commonSchemas.js';
import { definePublicRoute } from '../http/route.js';
import { upsertProfile } from '../profiles/profiles.js';
import { profileSchema, timeZoneSchema } from '../profiles/profileSchemas.js';
import { createSession, refreshSession, revokeSession } from './sessions.js';

const tokenPairSchema = z
  .object({ access_token: z.string(), refresh_token: z.string() })
  .meta({ id: 'TokenPair' });
const refreshTokenBodySchema = z.object({ refresh_token: z.string().min(1) });

export const authRoutes = [
  definePublicRoute({
    method: 'post',
    path: '/auth/google',
    summary: 'Exchange a Google ID token for a session',
    body: z.object({
      id_token: userTextSchema.min(1).max(4096),
      tz: z.string().optional().describe('An unknown time zone is ignored; the default is UTC.'),
    }),
    result: z.object({ ...tokenPairSchema.shape, profile: profileSchema }).meta({ id: 'Session' }),
    errors: ['invalid_id_token'],
    rateLimit: 'signIns',
    async handle({ services, body }) {
      const identity = await services.idTokenVerifier.verifyIdToken(body.id_token);
      // A device with a non-IANA time zone must still be able to sign in.
      const timeZone = timeZoneSchema.safeParse(body.tz).data;
      return withTransaction(services.pool, async (db) => {
        const profile = await upsertProfile(db, identity, timeZone);
        return { ...(await createSession(db, profile.id)), profile };
      });
    },
  }),

  definePublicRoute({
    method: 'post',
    path: '/auth/refresh',
    summary: 'Rotate the token pair',
    body: refreshTokenBodySchema,
    result: tokenPairSchema,
    errors: ['invalid_refresh_token'],
    handle: ({ services, body }) => refreshSession(services.pool, body.refresh_token),
  }),

  definePublicRoute({
    method: 'post',
    path: '/auth/logout',
    summary: 'Revoke a session',
    body: refreshTokenBodySchema,
    handle: ({ services, body }) => revokeSession(services.pool, body.refresh_token),
  }),
];
