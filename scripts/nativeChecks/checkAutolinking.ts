import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {
  PLATFORMS,
  ROOT_DIRECTORY,
  runReactNativeCli,
  type Platform,
} from './reactNativeCli';

export type LinkedLibraries = Partial<
  Record<string, {platforms: Record<Platform, object | null>}>
>;

/**
 * Lists the installed production packages that contain native code. It includes
 * transitive dependencies, which autolinking skips unless package.json has them.
 */
function listNativeLibraries(): string[] {
  const lockfile: {packages: Record<string, {dev?: boolean}>} = JSON.parse(
    readFileSync(path.join(ROOT_DIRECTORY, 'package-lock.json'), 'utf8'),
  );
  return Object.entries(lockfile.packages)
    .filter(
      ([packagePath, {dev}]) =>
        packagePath.startsWith('node_modules/') &&
        !dev &&
        existsSync(path.join(ROOT_DIRECTORY, packagePath, 'android')),
    )
    .map(([packagePath]) => packagePath.replace('node_modules/', ''));
}

export function assertLibrariesLinked(
  libraryNames: string[],
  linkedLibraries: LinkedLibraries,
): void {
  const missingLinks = libraryNames.flatMap(name =>
    PLATFORMS.filter(
      platform => !linkedLibraries[name]?.platforms[platform],
    ).map(platform => `${name} (${platform})`),
  );
  if (missingLinks.length > 0) {
    throw new Error(`libraries do not autolink: ${missingLinks.join(', ')}`);
  }
}

/** Returns the number of libraries checked. */
export function checkAutolinking(): number {
  const libraryNames = listNativeLibraries();
  const {dependencies} = JSON.parse(runReactNativeCli(['config']));
  assertLibrariesLinked(libraryNames, dependencies);
  return libraryNames.length;
}
