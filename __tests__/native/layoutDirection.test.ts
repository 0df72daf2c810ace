import {I18nManager} from 'react-native';
import {layoutDirection} from '../../src/services/native/layoutDirection';

it.each([
  [true, 'rtl'],
  [false, 'ltr'],
])('maps isRTL=%s to %s', (isRtl, expected) => {
  jest.replaceProperty(I18nManager, 'isRTL', isRtl);

  expect(layoutDirection.getDirection()).toBe(expected);
});

it.each([
  ['rtl', true],
  ['ltr', false],
])('sets %s whatever the system language', (direction, expected) => {
  const allowRtl = jest.spyOn(I18nManager, 'allowRTL');
  const forceRtl = jest.spyOn(I18nManager, 'forceRTL');

  layoutDirection.setDirection(direction);

  expect(allowRtl).toHaveBeenLastCalledWith(expected);
  expect(forceRtl).toHaveBeenLastCalledWith(expected);
});
