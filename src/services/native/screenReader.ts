import {AccessibilityInfo} from 'react-native';
import type {ScreenReader} from '../../types/device';

export const screenReader: ScreenReader = {
  announceMessage(message) {
    AccessibilityInfo.announceForAccessibility(message);
  },
};
