import { execa } from 'execa';
import supertest from 'supertest';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { replaceDatabaseName } from '../../dev/databaseAdmin.js';
import { createScratchEnvironment } from '../../dev/scratchEnvironment.js';
import { startLoopbackServer } from '../support/loopbackServer.js';
import { waitUntil } from '../support/testServer.js';

const scratch = await createScratchEnvironment();
afterAll(() => scratch.remove());

const PRODUCTION_SETTINGS = {
  LOG_LEVEL: 'info',
  PUBLIC_BASE_URL: 'https://api.example',
  GOOGLE_CLIENT_IDS: 'ios,android',
};

function runEntry(path, settings = {}) {
  const env = { ...scratch.environment, ...PRODUCTION_SETTINGS, ...settings };
  const subprocess = execa('node', ['--import', 'tsx', path], { env, reject: false });
  onTestFinished(() => void subprocess.kill());
  return subprocess;
}

async function startProductionApi() {
  const subprocess = runEntry('src/api.ts');
  let output = '';
  subprocess.stdout.on('data', (chunk) => (output += chunk));
  const port = await waitUntil(() => output.match(/listening on port (\d+)/)[1]);
  return { subprocess, client: supertest(`http://127.0.0.1:${port}`) };
}

async function getClosedDatabaseUrl() {
  const server = await startLoopbackServer();
  await server.close();
  return `postgres://postgres@${new URL(server.origin).host}/tuckaway`;
}

test('the production API rejects a test login', async () => {
  const { client } = await startProductionApi();
  const { body } = await client.post('/auth/google').send({ id_token: 'dev:demo' }).expect(401);
  expect(body.error.code).toBe('invalid_id_token');
});

test('the production API exits cleanly on SIGTERM', async () => {
  const { subprocess, client } = await startProductionApi();
  await client.get('/health').expect(200);
  subprocess.kill('SIGTERM');
  expect((await subprocess).exitCode).toBe(0);
});

test('the production API names an invalid setting', async () => {
  const { exitCode, stderr } = await runEntry('src/api.ts', { PUBLIC_BASE_URL: 'api.example' });
  expect([exitCode, stderr]).toEqual([1, expect.stringContaining('PUBLIC_BASE_URL')]);
});

test('the production API asks for the migrations on an empty database', async () => {
  const databaseUrl = replaceDatabaseName(scratch.environment.DATABASE_URL, 'postgres');
  const { exitCode, stderr } = await runEntry('src/api.ts', { DATABASE_URL: databaseUrl });
  expect([exitCode, stderr]).toEqual([1, expect.stringContaining('npm run migrate')]);
});

test('the production worker refuses to start without a media tool', async () => {
  const { exitCode, stderr } = await runEntry('src/worker.ts', { FFMPEG_PATH: '/absent/ffmpeg' });
  expect([exitCode, stderr]).toEqual([1, expect.stringContaining('/absent/ffmpeg')]);
});

test.each(['src/api.ts', 'dev/main.ts'])('%s says that PostgreSQL is unreachable', async (path) => {
  const { exitCode, stderr } = await runEntry(path, { DATABASE_URL: await getClosedDatabaseUrl() });
  expect([exitCode, stderr]).toEqual([
    1,
    expect.stringMatching(/^Cannot .* PostgreSQL .*ECONNREFUSED/),
  ]);
});
