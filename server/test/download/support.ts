import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { execa } from 'execa';
import { createFetchPolicy } from '../../src/processing/download/fetchPolicy.js';

export const lookupLoopback = async () => [{ address: '127.0.0.1', family: 4 }];

/** Resolves every hostname to loopback, so that a test's own server can stand in for any host. */
export function createMockHostPolicy(allowedOrigins = []) {
  return createFetchPolicy({ allowedOrigins, lookup: lookupLoopback });
}

/** Writes a self-signed certificate for `hostname` into `directory`. */
export async function createCertificate(directory, hostname) {
  const keyPath = join(directory, 'key.pem');
  const certificatePath = join(directory, 'certificate.pem');
  await execa`openssl req -x509 -newkey rsa:2048 -nodes -subj /CN=${hostname} -keyout ${keyPath} -out ${certificatePath}`;
  return {
    certificatePath,
    tlsOptions: { key: await readFile(keyPath), cert: await readFile(certificatePath) },
  };
}
