import { createHash, randomBytes } from 'node:crypto';
import type pg from 'pg';
import type { Database } from '../db/pool.js';
import { prepare, queryOptionalRow, queryRow, withTransaction } from '../db/query.js';
import { ApiError } from '../http/apiError.js';

const ACCESS_TOKEN_LIFETIME = '15 minutes';
const REFRESH_TOKEN_LIFETIME = '180 days';
/** A used refresh token stays valid this long, so that a lost response can be requested again. */
const ROTATION_GRACE_PERIOD = '2 minutes';

interface TokenPair {
  access_token: string;
  refresh_token: string;
}

const generateToken = () => randomBytes(32).toString('base64url');
const hashToken = (token: string) => createHash('sha256').update(token).digest();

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

export async function findUserId(db: Database, accessToken: string): Promise<string | undefined> {
  const session = await queryOptionalRow<{ user_id: string }>(
    db,
    prepare(`SELECT sessions.user_id
     FROM session_tokens
     JOIN sessions ON sessions.id = session_tokens.session_id
     WHERE access_token_hash = $1 AND access_expires_at > now()`),
    [hashToken(accessToken)],
  );
  return session?.user_id;
}

export async function deleteExpiredTokens(db: Database): Promise<void> {
  await db.query(
    'DELETE FROM session_tokens WHERE refresh_expires_at < now() AND access_expires_at < now()',
  );
}
