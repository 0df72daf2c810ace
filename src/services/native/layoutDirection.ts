import {I18nManager} from 'react-native';
import type {LayoutDirection} from '../../types/device';

export const layoutDirection: LayoutDirection = {
  getDirection: () => (I18nManager.isRTL ? 'rtl' : 'ltr'),

  setDirection(direction) {
    // Without allowRTL(false), an Arabic system language overrides `ltr`.
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');
  },
};
