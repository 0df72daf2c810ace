import {AccessibilityInfo} from 'react-native';
import {screenReader} from '../../src/services/native/screenReader';

it('passes the message to the screen reader', () => {
  screenReader.announceMessage('You are at your gate');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'You are at your gate',
  );
});
