import { generateKeyPair, SignJWT } from 'jose';
import { expect, test } from 'vitest';
import { createGoogleIdTokenVerifier } from '../../src/auth/idTokenVerifier.js';

const googleKeys = await generateKeyPair('RS256');
const verifier = createGoogleIdTokenVerifier(['ios', 'android'], () => googleKeys.publicKey);

function signToken(claims = {}, privateKey = googleKeys.privateKey) {
  return new SignJWT({
    iss: 'https://accounts.google.com',
    aud: 'android',
    sub: '1001',
    name: 'Test User',
    exp: Math.floor(Date.now() / 1000) + 600,
    ...claims,
  })
    .setProtectedHeader({ alg: 'RS256' })
    .sign(privateKey);
}

test('returns the identity of a token for any configured client id', async () => {
  expect(await verifier.verifyIdToken(await signToken())).toEqual({
    subject: '1001',
    name: 'Test User',
  });
});

test.each([
  ['another audience', () => signToken({ aud: 'other-app' })],
  ['another issuer', () => signToken({ iss: 'https://issuer.example' })],
  ['an expired token', () => signToken({ exp: 1 })],
  ['a token without expiry', () => signToken({ exp: undefined })],
  ['another signing key', async () => signToken({}, (await generateKeyPair('RS256')).privateKey)],
  ['a test login', () => 'dev:demo'],
])('rejects %s', async (_name, createToken) => {
  await expect(verifier.verifyIdToken(await createToken())).rejects.toMatchObject({
    code: 'invalid_id_token',
  });
});

test('reports an unreachable key set as temporary', async () => {
  const offlineVerifier = createGoogleIdTokenVerifier(['android'], () =>
    Promise.reject(new TypeError('fetch failed')),
  );
  await expect(offlineVerifier.verifyIdToken(await signToken())).rejects.toMatchObject({
    code: 'service_unavailable',
  });
});
