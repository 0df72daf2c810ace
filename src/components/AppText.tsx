import type {Language} from '@gate-finder/common/api';
import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {useLanguage} from '../hooks/useLanguage';
import {colors, type ColorName} from '../utils/theme';
import {
  getMaxFontScale,
  getTextStyle,
  type TextVariant,
} from '../utils/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Selects the typeface and direction. Defaults to the interface language. */
  language?: Language;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  language,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const interfaceLanguage = useLanguage();
  const textLanguage = language ?? interfaceLanguage;
  return (
    <Text
      accessibilityLanguage={textLanguage}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...textProps}
      style={[
        getTextStyle(variant, textLanguage),
        {color: colors[color]},
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: {textAlign: 'center'},
});
