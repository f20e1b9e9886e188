import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { ApiError } from '../http/apiError.js';

const GOOGLE_JWKS_URL = new URL('https://www.googleapis.com/oauth2/v3/certs');
const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

export interface Identity {
  subject: string;
  name?: string;
  email?: string;
}

export interface IdTokenVerifier {
  /** Rejects with ApiError `invalid_id_token` unless `idToken` proves an identity. */
  verifyIdToken(idToken: string): Promise<Identity>;
}

const claimsSchema = z.object({
  sub: z.string().min(1),
  name: z.string().optional(),
  email: z.string().optional(),
});

export function createGoogleIdTokenVerifier(
  clientIds: string[],
  getKey: JWTVerifyGetKey = createRemoteJWKSet(GOOGLE_JWKS_URL),
): IdTokenVerifier {
  return {
    async verifyIdToken(idToken) {
      try {
        const { payload } = await jwtVerify(idToken, getKey, {
          algorithms: ['RS256'],
          issuer: GOOGLE_ISSUERS,
          audience: clientIds,
          requiredClaims: ['sub', 'exp'],
        });
        const { sub, name, email } = claimsSchema.parse(payload);
        return { subject: sub, name, email };
      } catch (error) {
        if (error instanceof errors.JOSEError && !(error instanceof errors.JWKSTimeout)) {
          throw new ApiError('invalid_id_token', `id_token was rejected: ${error.message}`);
        }
        throw new ApiError('service_unavailable', `id_token was not verified: ${String(error)}`);
      }
    },
  };
}
