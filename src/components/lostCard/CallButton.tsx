import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useOpenExternal} from '../../hooks/useOpenExternal';
import {isolateLeftToRight} from '../../i18n/bidi';
import {colors, radii, spacing} from '../../utils/theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';

/** A 14-digit number stays on one line of a 320 dp screen. */
const MAX_FONT_SCALE = 1.15;

interface CallButtonProps {
  phoneNumber: string;
}

/** Shows the number that it dials, which a volunteer can read in any language. */
export function CallButton({phoneNumber}: CallButtonProps): ReactElement {
  const {t} = useTranslation();
  const {callPhoneNumber} = useOpenExternal();
  return (
    <Touchable
      accessibilityLabel={t('paid.lostCard.call', {phoneNumber})}
      onPress={() => callPhoneNumber(phoneNumber)}
      style={styles.button}>
      <Icon name="call" color="onAccent" />
      <AppText
        language="en"
        variant="subtitle"
        color="onAccent"
        maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {isolateLeftToRight(phoneNumber)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.primary,
  },
});
