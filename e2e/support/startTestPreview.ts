import {fork} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';

export interface TestPreview {
  url: string;
  /** Stops both servers, and deletes the database and the photos. */
  close(): Promise<void>;
}

/**
 * Starts the preview and the API on free ports, with a new database. They run
 * in a child process, because Jest cannot load the server's ES modules.
 */
export async function startTestPreview({
  withSamplePosts = false,
} = {}): Promise<TestPreview> {
  const child = fork(
    path.join(__dirname, 'previewProcess.ts'),
    withSamplePosts ? ['--sample-posts'] : [],
    {
      cwd: path.join(__dirname, '../..'),
      execArgv: ['--import', 'tsx'],
    },
  );
  const exitPromise = once(child, 'exit');

  const url = await new Promise<string>((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', exitCode =>
      reject(new Error(`The preview process exited: exitCode=${exitCode}`)),
    );
  });
  return {
    url,
    async close() {
      if (child.connected) {
        child.disconnect();
      }
      await exitPromise;
    },
  };
}
