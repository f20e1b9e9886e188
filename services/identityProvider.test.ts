import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';

import { createGoogleIdentityProvider } from './identityProvider';

jest.mock('expo-application', () => ({ applicationId: 'app.tuckaway' }));
jest.mock('expo-auth-session', () => ({ AuthRequest: jest.fn(), exchangeCodeAsync: jest.fn() }));
jest.mock('expo-auth-session/providers/google', () => ({ discovery: {} }));

function requestIdToken(promptResult) {
  jest.mocked(AuthRequest).mockImplementation(() => ({
    codeVerifier: 'verifier',
    promptAsync: async () => promptResult,
  }));
  jest.mocked(exchangeCodeAsync).mockResolvedValue({ idToken: 'id-token' });
  return createGoogleIdentityProvider('client-id').requestIdToken();
}

test('exchanges the authorization code with its PKCE verifier', async () => {
  await expect(requestIdToken({ type: 'success', params: { code: 'code' } })).resolves.toBe(
    'id-token',
  );
  expect(exchangeCodeAsync).toHaveBeenCalledWith(
    {
      clientId: 'client-id',
      redirectUri: 'app.tuckaway:/oauthredirect',
      code: 'code',
      extraParams: { code_verifier: 'verifier' },
    },
    {},
  );
});

test.each([
  { type: 'cancel' },
  { type: 'dismiss' },
  { type: 'error', params: { error: 'access_denied' } },
])('treats %j as a cancellation', async (promptResult) => {
  await expect(requestIdToken(promptResult)).resolves.toBeNull();
});

test('rejects when Google reports an error', async () => {
  await expect(
    requestIdToken({ type: 'error', params: { error: 'invalid_client' } }),
  ).rejects.toThrow('Google authorization failed');
});
