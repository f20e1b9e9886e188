import { randomUUID } from 'node:crypto';

import type { Route } from '../../../services/api/routes';
import type { Profile } from '../../../services/api/types';
import { throwError, type Handlers } from './handlerSupport';

/** The tokens of the in-memory API. A refresh token works once. */
export class Sessions {
  readonly accessTokens = new Map<string, Profile>();
  readonly refreshTokens = new Map<string, Profile>();

  readonly handlers: Handlers<Extract<Route, `POST /auth/${string}`>> = {
    // The ID token is the user's id.
    'POST /auth/google': ({ body }, { db }) => {
      const profile =
        db.users.find(({ id }) => id === body.id_token) ?? throwError('invalid_id_token');
      return { ...this.issueTokens(profile), profile };
    },

    'POST /auth/refresh': ({ body }) => {
      const user =
        this.refreshTokens.get(body.refresh_token) ?? throwError('invalid_refresh_token');
      this.refreshTokens.delete(body.refresh_token);
      return this.issueTokens(user);
    },

    'POST /auth/logout': ({ body }) => {
      this.refreshTokens.delete(body.refresh_token);
    },
  };

  issueTokens(user: Profile) {
    const tokens = { access_token: randomUUID(), refresh_token: randomUUID() };
    this.accessTokens.set(tokens.access_token, user);
    this.refreshTokens.set(tokens.refresh_token, user);
    return tokens;
  }

  authenticate(authorizationHeader: unknown): Profile {
    const accessToken = String(authorizationHeader).replace('Bearer ', '');
    return this.accessTokens.get(accessToken) ?? throwError('unauthorized');
  }
}
