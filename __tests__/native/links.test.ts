import {resetRuntime} from './support/resetRuntime';

jest.mock('react-native-restart', () => ({getReason: jest.fn()}));

const GATE_URL = 'gatefinder://gate/mk-79';

function loadLinks(platform, {launchUrl = null, restartReason = null} = {}) {
  resetRuntime(platform);
  const {Linking} = require('react-native');
  Linking.getInitialURL.mockResolvedValue(launchUrl);
  require('react-native-restart').getReason.mockResolvedValue(restartReason);
  return {Linking, ...require('../../src/services/native/links')};
}

async function collectLaunchUrls(platform, options) {
  const {links, emitLaunchUrl} = loadLinks(platform, options);
  const urls = [];
  await emitLaunchUrl();
  links.subscribe(url => urls.push(url));
  return urls;
}

it.each(['android', 'ios'])('delivers the launch URL on %s', async platform => {
  expect(await collectLaunchUrls(platform, {launchUrl: GATE_URL})).toEqual([
    GATE_URL,
  ]);
});

it('delivers nothing after a launch with no URL', async () => {
  expect(await collectLaunchUrls('ios')).toEqual([]);
});

it('ignores the launch URL that iOS repeats after a restart', async () => {
  const options = {launchUrl: GATE_URL, restartReason: 'restartApp'};

  expect(await collectLaunchUrls('ios', options)).toEqual([]);
});

it('delivers the URL of a new activity in a restarted Android process', async () => {
  const options = {launchUrl: GATE_URL, restartReason: 'restartApp'};

  expect(await collectLaunchUrls('android', options)).toEqual([GATE_URL]);
});

it('delivers a URL that arrives while the app runs', () => {
  const {Linking, links, registerUrlListener} = loadLinks('android');
  const listener = jest.fn();
  registerUrlListener();
  links.subscribe(listener);
  const [, emitUrlEvent] = Linking.addEventListener.mock.lastCall;

  emitUrlEvent({url: GATE_URL});

  expect(listener.mock.calls).toEqual([[GATE_URL]]);
});

it('rejects when no app handles the URL', async () => {
  const {Linking, links} = loadLinks('android');
  Linking.openURL.mockRejectedValue(new Error('No Activity found'));

  await expect(links.openUrl('tel:911')).rejects.toThrow('No Activity found');
});
