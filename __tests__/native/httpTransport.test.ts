import {transformFileSync} from '@babel/core';
import {execFileSync} from 'node:child_process';
import {runInNewContext} from 'node:vm';

const SOURCE_PATH = require.resolve('../../src/services/native/httpTransport');
const METRO_CONFIG_PATH = require.resolve('../../metro.config');
const METRO_SCRIPT_URL = 'http://192.168.1.20:8081/index.bundle?platform=ios';

/** Transforms the adapter as Metro does, then evaluates it. */
function buildTransport({envName, apiUrl = '', scriptUrl = METRO_SCRIPT_URL}) {
  jest.replaceProperty(process, 'env', {...process.env, API_URL: apiUrl});
  const {code} = transformFileSync(SOURCE_PATH, {
    envName,
    caller: {name: 'metro', platform: 'ios'},
  });
  const modules = {
    axios: {getAdapter: adapterName => async config => ({adapterName, config})},
    'react-native': {
      NativeModules: {
        SourceCode: {getConstants: () => ({scriptURL: scriptUrl})},
      },
    },
  };
  const context = {exports: {}, require: name => modules[name]};
  runInNewContext(code, context);
  return context.exports.httpTransport;
}

function getMetroCacheVersion(apiUrl) {
  return execFileSync(
    process.execPath,
    ['--print', 'require(process.argv[1]).cacheVersion', METRO_CONFIG_PATH],
    {env: {...process.env, API_URL: apiUrl}, encoding: 'utf8'},
  );
}

afterEach(() => jest.restoreAllMocks());

it('uses API_URL without its trailing slash in a release build', () => {
  const {baseUrl} = buildTransport({
    envName: 'production',
    apiUrl: 'https://api.invalid/v1/',
  });

  expect(baseUrl).toBe('https://api.invalid/v1');
});

it.each(['', 'http://api.invalid', 'api.invalid', 'https://'])(
  'refuses a release build with API_URL="%s"',
  apiUrl => {
    expect(() => buildTransport({envName: 'production', apiUrl})).toThrow(
      'requires an https:// URL in API_URL',
    );
  },
);

it("defaults to port 3000 on Metro's host in a debug build", () => {
  const {baseUrl} = buildTransport({envName: 'development'});

  expect(baseUrl).toBe('http://192.168.1.20:3000');
});

it('defaults to localhost when a debug bundle is embedded', () => {
  const {baseUrl} = buildTransport({
    envName: 'development',
    scriptUrl: 'file:///app/main.jsbundle',
  });

  expect(baseUrl).toBe('http://localhost:3000');
});

it('accepts an HTTP API_URL in a debug build', () => {
  const {baseUrl} = buildTransport({
    envName: 'development',
    apiUrl: 'http://api.invalid:4000',
  });

  expect(baseUrl).toBe('http://api.invalid:4000');
});

it('sends a request through XMLHttpRequest', async () => {
  const {adapter} = buildTransport({envName: 'development'});

  expect(await adapter({url: '/found'})).toEqual({
    adapterName: 'xhr',
    config: {url: '/found'},
  });
});

it("invalidates Metro's cache when API_URL changes", () => {
  expect(getMetroCacheVersion('https://first.invalid')).not.toBe(
    getMetroCacheVersion('https://second.invalid'),
  );
});
