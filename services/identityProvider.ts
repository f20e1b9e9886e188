import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';

export interface IdentityProvider {
  /** Resolves to an ID token for `POST /auth/google`, or to null when the user cancels. */
  requestIdToken(): Promise<string | null>;
}

/** Google's authorization code flow with PKCE, in the system browser. */
export function createGoogleIdentityProvider(clientId: string): IdentityProvider {
  return {
    async requestIdToken() {
      const redirectUri = `${applicationId}:/oauthredirect`;
      const request = new AuthRequest({
        clientId,
        redirectUri,
        scopes: ['openid', 'profile', 'email'],
        extraParams: { prompt: 'select_account' },
      });

      const result = await request.promptAsync(discovery);
      if (result.type === 'error' && result.params.error !== 'access_denied') {
        throw new Error('Google authorization failed', { cause: result.error });
      }
      if (result.type !== 'success') return null;

      const { code } = result.params;
      if (!code || !request.codeVerifier) {
        throw new Error('Google authorization returned no code, or the code verifier is missing');
      }
      const { idToken } = await exchangeCodeAsync(
        { clientId, redirectUri, code, extraParams: { code_verifier: request.codeVerifier } },
        discovery,
      );
      if (!idToken) throw new Error('Google token response has no id_token');
      return idToken;
    },
  };
}
