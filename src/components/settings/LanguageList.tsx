import {LANGUAGES, type Language} from '@gate-finder/common/api';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useChangeLanguage} from '../../hooks/useChangeLanguage';
import {LANGUAGE_NAMES} from '../../i18n/languages';
import {spacing} from '../../utils/theme';
import {AppText} from '../AppText';
import {cardStyles} from '../Card';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';

interface LanguageListProps {
  selectedLanguage: Language | null;
}

export function LanguageList({
  selectedLanguage,
}: LanguageListProps): ReactElement {
  const changeLanguage = useChangeLanguage();
  return (
    <View style={styles.list}>
      {LANGUAGES.map(language => (
        <Touchable
          key={language}
          accessibilityLabel={LANGUAGE_NAMES[language]}
          accessibilityLanguage={language}
          aria-selected={language === selectedLanguage}
          onPress={() => changeLanguage(language)}
          style={[
            cardStyles.surface,
            styles.row,
            language === selectedLanguage && cardStyles.highlighted,
          ]}>
          {language === selectedLanguage && (
            <Icon name="check" color="primary" />
          )}
          <AppText
            language={language}
            variant="subtitle"
            isCentered
            style={styles.name}>
            {LANGUAGE_NAMES[language]}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.sm},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 68,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  name: {flexShrink: 1},
});
