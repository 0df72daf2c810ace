import path from 'node:path';
import {buildReleaseBundle} from './buildReleaseBundle';
import {checkAutolinking} from './checkAutolinking';
import {checkReleaseBundle, MAX_BYTECODE_BYTES} from './checkReleaseBundle';
import {OUTPUT_DIRECTORY, PLATFORMS, runReactNativeCli} from './reactNativeCli';

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

const libraryCount = checkAutolinking();
console.log(`autolinking: ${libraryCount} libraries on both platforms`);

runReactNativeCli([
  'codegen',
  '--platform=all',
  `--outputPath=${path.join(OUTPUT_DIRECTORY, 'codegen')}`,
]);
console.log('codegen: passed');

for (const platform of PLATFORMS) {
  const bundle = buildReleaseBundle(platform);
  console.log(
    `${platform}: ${bundle.modulePaths.length} modules, bytecode ${formatMegabytes(bundle.bytecodeBytes)} (limit ${formatMegabytes(MAX_BYTECODE_BYTES)})`,
  );
  checkReleaseBundle(bundle);
}
