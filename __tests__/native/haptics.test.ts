import {trigger} from 'react-native-haptic-feedback';
import {haptics} from '../../src/services/native/haptics';

jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));

it('triggers the success pattern with vibration as its fallback', () => {
  haptics.triggerSuccess();

  expect(trigger).toHaveBeenCalledWith('notificationSuccess', {
    enableVibrateFallback: true,
  });
});
