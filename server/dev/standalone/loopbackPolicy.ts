import { createFetchPolicy, type FetchPolicy } from '../../src/processing/download/fetchPolicy.js';

/** Allows the given loopback origins, and resolves no host name. */
export function createLoopbackPolicy(allowedOrigins: string[] = []): FetchPolicy {
  return createFetchPolicy({
    allowedOrigins,
    lookup: (hostname) => Promise.reject(new Error(`${hostname} is not a loopback address`)),
  });
}
