import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {open, readFile} from 'node:fs/promises';
import path from 'node:path';
import {setTimeout} from 'node:timers/promises';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const HOST = '127.0.0.1';
const LOG_POLL_INTERVAL_MS = 25;

interface ServerProcessOptions {
  environment: Record<string, string>;
  /** Receives the process's stdout and stderr. */
  logPath: string;
  /** A script that logs `"port":<number>` once it listens. */
  entryPath?: string;
}

export interface ServerProcess {
  url: string;
  pid: number;
  /** Resolves to the exit code, or to null when the signal killed the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs the server as its start script does, without npm, on a free port. */
export async function startServerProcess({
  environment,
  logPath,
  entryPath = 'src/main.ts',
}: ServerProcessOptions): Promise<ServerProcess> {
  const logFile = await open(logPath, 'w');
  const child = spawn(process.execPath, ['--require', 'tsx/cjs', entryPath], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      MALLOC_ARENA_MAX: '2',
      NODE_ENV: 'production',
      HOST,
      PORT: '0',
      LOG_LEVEL: 'info',
      ...environment,
    },
    stdio: ['ignore', logFile.fd, logFile.fd],
  });
  const exit = once(child, 'exit');
  await logFile.close();

  async function stop(
    signal: NodeJS.Signals = 'SIGTERM',
  ): Promise<number | null> {
    child.kill(signal);
    await exit;
    return child.exitCode;
  }

  while (child.exitCode === null && child.signalCode === null) {
    const port = (await readFile(logPath, 'utf8')).match(/"port":(\d+)/)?.[1];
    if (port && child.pid) {
      return {url: `http://${HOST}:${port}`, pid: child.pid, stop};
    }
    await setTimeout(LOG_POLL_INTERVAL_MS);
  }
  throw new Error(
    `${entryPath} exited with code ${child.exitCode}: ${await readFile(logPath, 'utf8')}`,
  );
}
