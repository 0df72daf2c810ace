import {execFileSync} from 'node:child_process';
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
  return execFileSync(
    process.execPath,
    [require.resolve('react-native/cli.js'), ...args],
    {
      cwd: ROOT_DIRECTORY,
      env: {...process.env, ...environment},
      encoding: 'utf8',
    },
  );
}
