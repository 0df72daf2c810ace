import type {ViewStyle} from 'react-native';
import {useServices} from '../contexts/ServicesContext';

const MIRRORED_STYLE: ViewStyle = {transform: [{scaleX: -1}]};

/** Returns a style that flips a view in right-to-left layouts. */
export function useMirrorStyle(): ViewStyle | undefined {
  const {layoutDirection} = useServices();
  return layoutDirection.getDirection() === 'rtl' ? MIRRORED_STYLE : undefined;
}
