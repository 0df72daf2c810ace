import {assertLibrariesLinked} from '../../scripts/nativeChecks/checkAutolinking';
import {checkReleaseBundle} from '../../scripts/nativeChecks/checkReleaseBundle';

const BUNDLE = {
  platform: 'android',
  bytecodeBytes: 6_500_000,
  modulePaths: ['index.js', 'node_modules/library/dev/warning.js'],
};

describe('checkReleaseBundle', () => {
  it('accepts a bundle at the size limit', () => {
    expect(() => checkReleaseBundle(BUNDLE)).not.toThrow();
  });

  it('refuses bytecode over the size limit', () => {
    expect(() =>
      checkReleaseBundle({...BUNDLE, bytecodeBytes: 6_500_001}),
    ).toThrow('bytecode is too large');
  });

  it.each(['dev/fakes/createFakeBilling.ts', 'server/src/main.ts'])(
    'refuses a bundle that contains %s',
    modulePath => {
      const modulePaths = ['index.js', modulePath];

      expect(() => checkReleaseBundle({...BUNDLE, modulePaths})).toThrow(
        modulePath,
      );
    },
  );

  it('refuses module paths that are not relative to the root', () => {
    expect(() =>
      checkReleaseBundle({...BUNDLE, modulePaths: ['/app/index.js']}),
    ).toThrow('does not list index.js');
  });
});

describe('assertLibrariesLinked', () => {
  it('names the platform that a library does not link on', () => {
    const linkedLibraries = {camera: {platforms: {android: {}, ios: null}}};

    expect(() => assertLibrariesLinked(['camera'], linkedLibraries)).toThrow(
      'autolink: camera (ios)',
    );
  });

  it('names a library that autolinking does not find', () => {
    expect(() => assertLibrariesLinked(['camera'], {})).toThrow(
      'camera (android), camera (ios)',
    );
  });
});
