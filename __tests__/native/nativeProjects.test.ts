import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

function readProjectFile(relativePath) {
  return readFileSync(path.join(ROOT_DIRECTORY, relativePath), 'utf8');
}

function listMatches(text, pattern) {
  return [...text.matchAll(pattern)].map(match => match[1]).sort();
}

const infoPlist = readProjectFile('ios/PilgrimGateFinder/Info.plist');
const xcodeProject = readProjectFile(
  'ios/PilgrimGateFinder.xcodeproj/project.pbxproj',
);
const fontFileNames = readdirSync(
  path.join(ROOT_DIRECTORY, 'src/assets/fonts'),
).sort();

it('registers every font in Info.plist', () => {
  expect(listMatches(infoPlist, /<string>(.+\.ttf)</g)).toEqual(fontFileNames);
});

it('copies every font into the iOS app', () => {
  expect(listMatches(xcodeProject, /(\S+\.ttf) in Resources \*\/,/g)).toEqual(
    fontFileNames,
  );
});

it('gives the iOS app the version in package.json', () => {
  const {version} = JSON.parse(readProjectFile('package.json'));

  expect(listMatches(xcodeProject, /MARKETING_VERSION = (.+);/g)).toEqual([
    version,
    version,
  ]);
});

it('has the iOS usage texts that the device libraries require', () => {
  expect(listMatches(infoPlist, /<key>(\w+UsageDescription)</g)).toEqual([
    'NSCameraUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

// patch-package only warns when a patch applies to another version.
it.each(readdirSync(path.join(ROOT_DIRECTORY, 'patches')))(
  'installs the version that %s was written for',
  fileName => {
    const nameParts = path.basename(fileName, '.patch').split('+');
    const expectedVersion = nameParts.pop();
    const {version} = JSON.parse(
      readProjectFile(path.join('node_modules', ...nameParts, 'package.json')),
    );

    expect(version).toBe(expectedVersion);
  },
);

it.each(['ar', 'en', 'id', 'tr', 'ur'])(
  'translates the iOS name and every permission reason into %s',
  language => {
    const strings = readProjectFile(
      `ios/PilgrimGateFinder/${language}.lproj/InfoPlist.strings`,
    );

    expect(listMatches(strings, /^"(\w+)" = "[^"]+";$/gm)).toEqual([
      'CFBundleDisplayName',
      'GateGuidance',
      ...listMatches(infoPlist, /<key>(\w+UsageDescription)</g),
    ]);
  },
);
