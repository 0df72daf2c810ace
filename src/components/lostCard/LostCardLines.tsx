import {LANGUAGES} from '@gate-finder/common/api';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, spacing} from '../../utils/theme';
import {AppText} from '../AppText';

/** The reader is a volunteer, who must find their language without much scrolling. */
const MAX_FONT_SCALE = 1.5;

interface LostCardLinesProps {
  hasGate: boolean;
  isCompact: boolean;
}

/** The request for help in all five languages, whatever the interface language. */
export function LostCardLines({
  hasGate,
  isCompact,
}: LostCardLinesProps): ReactElement {
  const {t} = useTranslation();
  const key = hasGate ? 'paid.lostCard.line' : 'paid.lostCard.lineWithoutGate';
  return (
    <View style={styles.lines}>
      {LANGUAGES.map((language, index) => (
        <View key={language} style={[styles.line, index > 0 && styles.divider]}>
          <AppText
            language={language}
            variant={isCompact ? 'bodyStrong' : 'subtitle'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            isCentered>
            {t(key, {lng: language})}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: {flexGrow: 2},
  line: {flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.xs},
  divider: {borderTopWidth: 1, borderColor: colors.ripple},
});
