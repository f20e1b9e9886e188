import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execaNode } from 'execa';
import { afterAll, expect, test } from 'vitest';
import { createCertificate } from './support.js';

const directory = await mkdtemp(join(tmpdir(), 'https-'));
const { certificatePath, tlsOptions } = await createCertificate(directory, 'blog.test');
const server = createServer(tlsOptions, (request, response) =>
  response.end(`Served for ${request.socket.servername}`),
);
await once(server.listen(0, '127.0.0.1'), 'listening');

afterAll(async () => {
  server.close();
  await rm(directory, { recursive: true });
});

/** Node reads NODE_EXTRA_CA_CERTS only at startup, so each download runs in a new process. */
async function download(hostname, { isTrusted }) {
  const { stdout } = await execaNode(
    join(import.meta.dirname, 'printDownload.ts'),
    [`https://${hostname}:${server.address().port}/`],
    {
      nodeOptions: ['--import', 'tsx'],
      env: isTrusted ? { NODE_EXTRA_CA_CERTS: certificatePath } : {},
    },
  );
  return stdout;
}

test("names the URL's host to the address that the policy returned", async () => {
  expect(await download('blog.test', { isTrusted: true })).toBe('Served for blog.test');
});

test('rejects a certificate for another host', async () => {
  expect(await download('shop.test', { isTrusted: true })).toBe(
    'fetch_failed: ERR_TLS_CERT_ALTNAME_INVALID',
  );
});

test('rejects a certificate that no trusted authority signed', async () => {
  expect(await download('blog.test', { isTrusted: false })).toBe(
    'fetch_failed: DEPTH_ZERO_SELF_SIGNED_CERT',
  );
});
