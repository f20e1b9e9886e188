import { hash, randomBytes } from 'node:crypto';
import type pg from 'pg';
import { IS_PRO } from '../billing/entitlements.js';
import type { Database } from '../db/pool.js';
import { prepare, queryOptionalRow, queryRow, queryRows, withTransaction } from '../db/query.js';
import { ApiError } from '../http/apiError.js';

const ACCESS_TOKEN_LIFETIME = '15 minutes';
const REFRESH_TOKEN_LIFETIME = '180 days';
/** A used refresh token stays valid this long, so that a lost response can be requested again. */
const ROTATION_GRACE_PERIOD = '2 minutes';

const SELECT_CALLERS = prepare(`
  SELECT (
    SELECT json_build_object('userId', user_id, 'isPro', ${IS_PRO})
    FROM session_tokens
    JOIN sessions ON sessions.id = session_tokens.session_id
    LEFT JOIN entitlements USING (user_id)
    WHERE access_token_hash = tokens.hash AND access_expires_at > now()
  ) AS caller
  FROM unnest($1::bytea[]) WITH ORDINALITY AS tokens (hash, position)
  ORDER BY position`);

/** The signed-in user who sent a request. */
export interface Caller {
  userId: string;
  isPro: boolean;
}

interface TokenPair {
  access_token: string;
  refresh_token: string;
}

const generateToken = () => randomBytes(32).toString('base64url');
const hashToken = (token: string) => hash('sha256', token, 'buffer');

async function issueTokenPair(db: Database, sessionId: string): Promise<TokenPair> {
  const pair = { access_token: generateToken(), refresh_token: generateToken() };
  await db.query(
    `INSERT INTO session_tokens (
       session_id, access_token_hash, refresh_token_hash, access_expires_at, refresh_expires_at
     )
     VALUES ($1, $2, $3, now() + $4::interval, now() + $5::interval)`,
    [
      sessionId,
      hashToken(pair.access_token),
      hashToken(pair.refresh_token),
      ACCESS_TOKEN_LIFETIME,
      REFRESH_TOKEN_LIFETIME,
    ],
  );
  return pair;
}

export async function createSession(db: Database, userId: string): Promise<TokenPair> {
  const session = await queryRow<{ id: string }>(
    db,
    'INSERT INTO sessions (user_id) VALUES ($1) RETURNING id',
    [userId],
  );
  return issueTokenPair(db, session.id);
}

export function refreshSession(pool: pg.Pool, refreshToken: string): Promise<TokenPair> {
  return withTransaction(pool, async (db) => {
    const session = await queryOptionalRow<{ id: string }>(
      db,
      `SELECT sessions.id
       FROM sessions
       JOIN session_tokens ON session_tokens.session_id = sessions.id
       WHERE refresh_token_hash = $1 AND refresh_expires_at > now()
       FOR UPDATE OF sessions`,
      [hashToken(refreshToken)],
    );
    if (!session) {
      throw new ApiError('invalid_refresh_token', 'refresh_token is unknown, expired or revoked');
    }
    await db.query(
      `UPDATE session_tokens
       SET refresh_expires_at = least(refresh_expires_at, now() + $2::interval)
       WHERE session_id = $1`,
      [session.id, ROTATION_GRACE_PERIOD],
    );
    return issueTokenPair(db, session.id);
  });
}

/** Revokes every access and refresh token of the session that issued `refreshToken`. */
export async function revokeSession(db: Database, refreshToken: string): Promise<void> {
  await db.query(
    `DELETE FROM sessions
     WHERE id = (SELECT session_id FROM session_tokens WHERE refresh_token_hash = $1)`,
    [hashToken(refreshToken)],
  );
}

/** Returns the caller of each token in order, and null for a token that is unknown or expired. */
export async function findCallers(
  db: Database,
  accessTokens: readonly string[],
): Promise<(Caller | null)[]> {
  const rows = await queryRows<{ caller: Caller | null }>(db, SELECT_CALLERS, [
    accessTokens.map(hashToken),
  ]);
  return rows.map((row) => row.caller);
}

/** Deletes the expired token pairs, and each session that has no other pair. */
export async function deleteExpiredSessions(db: Database): Promise<void> {
  await db.query(
    `WITH expired_tokens AS (
       DELETE FROM session_tokens
       WHERE refresh_expires_at < now() AND access_expires_at < now()
       RETURNING session_id
     )
     DELETE FROM sessions
     WHERE id IN (SELECT session_id FROM expired_tokens)
       AND NOT EXISTS (
         SELECT FROM session_tokens WHERE session_id = sessions.id AND refresh_expires_at >= now()
       )`,
  );
}
