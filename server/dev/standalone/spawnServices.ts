import { fork } from 'node:child_process';
import { once } from 'node:events';
import { execa } from 'execa';

/** The API or a worker in a process group of its own, for fault tests and benchmarks. */
export interface ServiceProcess {
  pid: number;
  /** Signals the main process only, and waits for it to exit. */
  stop(signal?: NodeJS.Signals): Promise<void>;
}

async function spawnService(
  moduleName: string,
  environment: NodeJS.ProcessEnv,
  args: string[] = [],
): Promise<ServiceProcess & { message: unknown }> {
  const child = fork(new URL(moduleName, import.meta.url), args, {
    env: environment,
    execArgv: ['--import', 'tsx'],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    detached: true,
  });
  const exited = once(child, 'exit');
  const eventArguments: unknown[] = await Promise.race([once(child, 'message'), exited]);
  if (!child.pid || child.exitCode !== null) throw new Error(`${moduleName} did not start`);
  return {
    pid: child.pid,
    message: eventArguments[0],
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}

export async function spawnApi(
  environment: NodeJS.ProcessEnv,
): Promise<ServiceProcess & { origin: string }> {
  const { message: port, ...service } = await spawnService('api.ts', environment);
  return { ...service, origin: `http://127.0.0.1:${Number(port)}` };
}

export function spawnWorker(
  environment: NodeJS.ProcessEnv,
  siteOrigin: string,
): Promise<ServiceProcess> {
  return spawnService('worker.ts', environment, [siteOrigin]);
}

/** Lists the live processes that the service started, also after the service has died. */
export async function listProcessGroup({
  pid,
}: ServiceProcess): Promise<{ residentBytes: number; command: string }[]> {
  const { stdout } = await execa('ps', ['-A', '-o', 'pgid=,stat=,rss=,args='], { lines: true });
  return stdout
    .map((line) => line.trim().split(/\s+/))
    .filter(([groupId, state]) => Number(groupId) === pid && !state?.startsWith('Z'))
    .map(([, , kilobytes, ...args]) => ({
      residentBytes: Number(kilobytes) * 1024,
      command: args.join(' '),
    }));
}
