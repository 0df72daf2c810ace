import type {ReleaseBundle} from './buildReleaseBundle';

export const MAX_BYTECODE_BYTES = 6_500_000;

const FORBIDDEN_PATH_PATTERN = /^(dev|server)\//;

export function checkReleaseBundle({
  platform,
  bytecodeBytes,
  modulePaths,
}: ReleaseBundle): void {
  // Paths in any other form would never match FORBIDDEN_PATH_PATTERN.
  if (!modulePaths.includes('index.js')) {
    throw new Error(`${platform} source map does not list index.js`);
  }
  const forbiddenPaths = modulePaths.filter(modulePath =>
    FORBIDDEN_PATH_PATTERN.test(modulePath),
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(
      `${platform} bundle contains modules that must not ship: ${forbiddenPaths.join(', ')}`,
    );
  }
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    throw new Error(
      `${platform} bytecode is too large: bytecodeBytes=${bytecodeBytes}, limit=${MAX_BYTECODE_BYTES}`,
    );
  }
}
