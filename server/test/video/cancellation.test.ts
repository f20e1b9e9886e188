import { fileURLToPath } from 'node:url';
import { execa, execaNode } from 'execa';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { READER_OPTIONS, setUpReader, SPOKEN_VIDEO } from './support.js';

const { reader, createContext, createVideo, readGenerated } = setUpReader();
const POLLING = { timeout: 100_000, interval: 100 };
let longVideoPath;

beforeAll(async () => {
  longVideoPath = await createVideo({
    durationSeconds: 120,
    width: 240,
    height: 240,
    overlays: [{ text: 'Long video' }],
    audioSource: `${SPOKEN_VIDEO.audioSource},aloop=loop=-1:size=40000`,
  });
});

async function listProcesses() {
  const { stdout } = await execa('ps', ['-A', '-ww', '-o', 'pgid=,nice=,stat=,args='], {
    lines: true,
  });
  return stdout
    .map((line) => line.trim().split(/\s+/))
    .map(([groupId, niceness, state, ...command]) => ({
      groupId: Number(groupId),
      niceness: Number(niceness),
      state,
      command: command.join(' '),
    }))
    .filter(({ state }) => !state.startsWith('Z'));
}

function waitForRecognizer(isOwnProcess) {
  return vi.waitUntil(async () => {
    const processes = (await listProcesses()).filter(isOwnProcess);
    return processes.some(({ command }) => command.startsWith('pocketsphinx_batch'));
  }, POLLING);
}

function waitForExit(isOwnProcess) {
  const listOwnProcesses = async () => (await listProcesses()).filter(isOwnProcess);
  return expect.poll(listOwnProcesses, { timeout: 30_000, interval: 100 }).toEqual([]);
}

async function startReading() {
  const controller = new AbortController();
  const context = createContext(controller.signal);
  const outcome = reader.readVideo({ path: longVideoPath }, context).catch((error) => error);
  const isOwnProcess = ({ command }) =>
    command.includes(context.workingDirectory) || command.includes(longVideoPath);
  const abort = () => {
    controller.abort(new Error('item deleted'));
    return outcome;
  };
  onTestFinished(abort);
  await waitForRecognizer(isOwnProcess);
  return { abort, isOwnProcess };
}

test('runs its programs at a lowered priority', async () => {
  const { isOwnProcess } = await startReading();
  const processes = (await listProcesses()).filter(isOwnProcess);
  expect(new Set(processes.map(({ niceness }) => niceness > 0))).toEqual(new Set([true]));
});

test('rejects with the abort reason', async () => {
  const { abort } = await startReading();
  expect(await abort()).toMatchObject({ message: 'item deleted' });
});

test('stops its programs when aborted', async () => {
  const { abort, isOwnProcess } = await startReading();
  await abort();
  await waitForExit(isOwnProcess);
});

test('reads the next video after an abort', async () => {
  const { abort } = await startReading();
  await abort();
  expect((await readGenerated({ overlays: [{ text: 'Next video' }] })).screenText).toBe(
    'Next video',
  );
});

test('leaves no process behind when the worker is killed', async () => {
  const scriptPath = fileURLToPath(new URL('./fixtures/readVideo.ts', import.meta.url));
  const worker = execaNode(scriptPath, [JSON.stringify(READER_OPTIONS), longVideoPath], {
    nodeOptions: ['--import', 'tsx'],
    detached: true,
    stdio: 'ignore',
    ipc: false,
    reject: false,
  });
  onTestFinished(() => void worker.kill('SIGKILL'));
  const isOwnProcess = ({ groupId }) => groupId === worker.pid;
  await waitForRecognizer(isOwnProcess);

  worker.kill('SIGKILL');
  await waitForExit(isOwnProcess);
});
