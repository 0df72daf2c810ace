import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../utils/theme';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';

/** The header does not scroll, so its title must leave room for the content. */
const MAX_TITLE_FONT_SCALE = 1.2;

interface ScreenHeaderProps {
  title: string;
  action?: ReactNode;
  onBack?(): void;
}

export function ScreenHeader({
  title,
  action,
  onBack,
}: ScreenHeaderProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={[styles.header, onBack && styles.withBackButton]}>
      <View style={styles.titleRow}>
        {onBack && (
          <IconButton
            icon="back"
            accessibilityLabel={t('common.back')}
            onPress={onBack}
          />
        )}
        <AppText
          role="heading"
          variant="title"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          style={styles.title}>
          {title}
        </AppText>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: 64,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  withBackButton: {paddingStart: spacing.xs},
  titleRow: {flexDirection: 'row', alignItems: 'center', maxWidth: '100%'},
  title: {flexShrink: 1},
});
