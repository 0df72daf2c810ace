import type {ReactElement} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import type {IconName} from '../assets/icons';
import {useLanguage} from '../hooks/useLanguage';
import {colors, radii, spacing} from '../utils/theme';
import {getMaxFontScale, getTextStyle} from '../utils/typography';
import {cardStyles} from './Card';
import {Icon} from './Icon';

export interface AppTextInputProps extends Omit<TextInputProps, 'style'> {
  accessibilityLabel: string;
  icon?: IconName;
  hasError?: boolean;
}

export function AppTextInput({
  icon,
  hasError = false,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const {fontFamily, fontSize, writingDirection} = getTextStyle(
    'body',
    useLanguage(),
  );
  // Unlike Text, TextInput does not mirror `textAlign` in right-to-left layouts.
  const textAlign = writingDirection === 'rtl' ? 'right' : 'left';

  return (
    <View style={[cardStyles.surface, styles.box, hasError && styles.invalid]}>
      {icon && <Icon name={icon} />}
      <TextInput
        keyboardAppearance="dark"
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={getMaxFontScale('body')}
        {...inputProps}
        style={[
          styles.input,
          {fontFamily, fontSize, textAlign},
          inputProps.multiline && styles.multiline,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
  },
  invalid: {borderColor: colors.error},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 54,
    paddingVertical: spacing.sm,
    color: colors.text,
  },
  multiline: {minHeight: 96, textAlignVertical: 'top'},
});
