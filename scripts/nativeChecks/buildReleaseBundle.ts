import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {
  OUTPUT_DIRECTORY,
  ROOT_DIRECTORY,
  runReactNativeCli,
  type Platform,
} from './reactNativeCli';

export interface ReleaseBundle {
  platform: Platform;
  bytecodeBytes: number;
  /** Every bundled module, relative to the repository's root. */
  modulePaths: string[];
}

/** A reserved name that never resolves. These bundles are not shipped. */
const PLACEHOLDER_API_URL = 'https://api.invalid';

const HERMESC_PATH = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** Writes to build/native, with the flags of a Gradle or Xcode release build. */
export function buildReleaseBundle(platform: Platform): ReleaseBundle {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  mkdirSync(OUTPUT_DIRECTORY, {recursive: true});

  runReactNativeCli(
    [
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ],
    {API_URL: PLACEHOLDER_API_URL},
  );
  execFileSync(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const sourceMap: {sources: string[]} = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return {
    platform,
    bytecodeBytes: statSync(bytecodePath).size,
    modulePaths: sourceMap.sources.map(source =>
      path.relative(ROOT_DIRECTORY, source),
    ),
  };
}
