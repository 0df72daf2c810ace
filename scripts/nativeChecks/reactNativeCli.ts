import {spawnSync} from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/native');

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** Returns the command's standard output. Throws when the command fails. */
export function runReactNativeCli(
  args: string[],
  environment: Record<string, string> = {},
): string {
  const {status, stdout, stderr} = spawnSync(
    process.execPath,
    [require.resolve('react-native/cli.js'), ...args],
    {
      cwd: ROOT_DIRECTORY,
      env: {...process.env, ...environment},
      encoding: 'utf8',
    },
  );
  if (status !== 0) {
    throw new Error(
      `react-native ${args[0]} failed: status=${status}\n${stdout}${stderr}`,
    );
  }
  return stdout;
}
