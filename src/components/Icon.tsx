import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ICONS, type IconName} from '../assets/icons';
import {useMirrorStyle} from '../hooks/useMirrorStyle';
import {colors, type ColorName} from '../utils/theme';

/** Icons that point along the reading direction. */
const DIRECTIONAL_ICONS: IconName[] = ['back', 'chevronForward', 'list'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({
  name,
  size = 24,
  color = 'text',
}: IconProps): ReactElement {
  const mirrorStyle = useMirrorStyle();
  const SvgComponent = ICONS[name];
  return (
    <View aria-hidden style={DIRECTIONAL_ICONS.includes(name) && mirrorStyle}>
      <SvgComponent width={size} height={size} color={colors[color]} />
    </View>
  );
}
