import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing, type ColorName} from '../../utils/theme';
import {AppText} from '../AppText';

const SIGN_LANGUAGES = ['ar', 'en'] as const;
const MAX_FONT_SCALE = 1.3;

interface BilingualTextProps {
  /** Captions share a line when they fit. */
  variant: 'subtitle' | 'caption';
  color: ColorName;
  formatText(t: TFunction): string;
}

/** Text for a volunteer, in the two languages of the mosques' signs. */
export function BilingualText({
  variant,
  color,
  formatText,
}: BilingualTextProps): ReactElement {
  const {i18n} = useTranslation();
  return (
    <View style={variant === 'caption' && styles.row}>
      {SIGN_LANGUAGES.map(language => (
        <AppText
          key={language}
          language={language}
          variant={variant}
          color={color}
          isCentered
          style={styles.text}
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatText(i18n.getFixedT(language))}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  text: {maxWidth: '100%'},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
});
