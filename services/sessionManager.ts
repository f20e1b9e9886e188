import { z } from 'zod';

import { parseJson } from '../utils/parseJson';
import { getDeviceTimeZone } from '../utils/timeZone';
import { ApiError, hasStatus } from './api/apiError';
import type { HttpClient } from './api/httpClient';
import type { Profile } from './api/types';
import type { TokenStore } from './tokenStore';

const profileSchema = z.object({
  id: z.string(),
  display_name: z.string(),
  email: z.string().nullable(),
  tz: z.string(),
  created_at: z.string(),
}) satisfies z.ZodType<Profile>;

/** The profile is stored with the tokens, so that the app can start without a network. */
const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  profile: profileSchema,
});

type Session = z.infer<typeof sessionSchema>;

/** Owns the tokens: stores, refreshes and revokes them. */
export class SessionManager {
  /** One object from sign-in to sign-out, so its identity tells two sessions apart. */
  private session: Session | null = null;
  private readonly pendingRefreshes = new WeakMap<Session, Promise<void>>();

  constructor(
    private readonly sendRequest: HttpClient,
    private readonly tokenStore: TokenStore,
    private readonly onProfileChange: (profile: Profile | null) => Promise<void>,
  ) {}

  async restore(): Promise<void> {
    // Android cannot decrypt a session that was restored from another phone's backup.
    const json = await this.tokenStore.read().catch(() => null);
    this.session = parseJson(json, sessionSchema);
    await this.onProfileChange(this.session?.profile ?? null);
  }

  async signIn(idToken: string): Promise<void> {
    const { data } = await this.sendRequest('POST /auth/google', {
      body: { id_token: idToken, tz: getDeviceTimeZone() },
    });
    const session = {
      accessToken: data.access_token,
      refreshToken: data.refresh_token,
      profile: data.profile,
    };
    await this.tokenStore.write(JSON.stringify(session));
    this.session = session;
    await this.onProfileChange(session.profile);
  }

  /** Does not wait for the server, so it also works offline. */
  async signOut(): Promise<void> {
    if (!this.session) return;
    const body = { refresh_token: this.session.refreshToken };
    void Promise.allSettled([this.sendRequest('POST /auth/logout', { body })]);
    await this.end();
  }

  /** Forgets the session on this phone. */
  async end(): Promise<void> {
    this.session = null;
    await Promise.all([this.tokenStore.clear(), this.onProfileChange(null)]);
  }

  async updateProfile(profile: Profile): Promise<void> {
    if (this.session?.profile.id !== profile.id) return;
    this.session.profile = profile;
    await Promise.all([
      this.tokenStore.write(JSON.stringify(this.session)),
      this.onProfileChange(profile),
    ]);
  }

  /**
   * Runs `send` with the access token. After a 401 it refreshes the tokens and runs `send` once
   * more. Only a second 401 ends the session; a network error never does.
   */
  async authorize<T>(send: (accessToken: string) => Promise<T>): Promise<T> {
    const { session } = this;
    this.assertCurrent(session);

    const { accessToken } = session;
    try {
      return await send(accessToken);
    } catch (error) {
      if (!hasStatus(error, 401)) throw error;
    }

    try {
      this.assertCurrent(session);
      if (session.accessToken === accessToken) await this.refreshOnce(session);
      return await send(session.accessToken);
    } catch (error) {
      if (hasStatus(error, 401) && session === this.session) await this.end();
      throw error;
    }
  }

  /** Concurrent callers share one refresh, because each refresh rotates the refresh token. */
  private refreshOnce(session: Session): Promise<void> {
    const pendingRefresh =
      this.pendingRefreshes.get(session) ??
      this.refresh(session).finally(() => this.pendingRefreshes.delete(session));
    this.pendingRefreshes.set(session, pendingRefresh);
    return pendingRefresh;
  }

  private async refresh(session: Session): Promise<void> {
    const { data } = await this.sendRequest('POST /auth/refresh', {
      body: { refresh_token: session.refreshToken },
    });
    this.assertCurrent(session);
    session.accessToken = data.access_token;
    session.refreshToken = data.refresh_token;
    await this.tokenStore.write(JSON.stringify(session));
  }

  private assertCurrent(session: Session | null): asserts session is Session {
    if (!session || session !== this.session) {
      throw new ApiError('unauthorized', 'The session of this request has ended', 401);
    }
  }
}
