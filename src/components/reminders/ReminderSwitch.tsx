import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Switch} from 'react-native-paper';
import {radii, spacing} from '../../utils/theme';
import {AppText} from '../AppText';
import {Touchable} from '../Touchable';

/** The text shares its row with the switch and two buttons. */
const MAX_FONT_SCALE = 1.4;

interface ReminderSwitchProps {
  accessibilityLabel: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The platform's switch is under 48 dp high, so the row around it takes the press. */
export function ReminderSwitch({
  accessibilityLabel,
  isOn,
  onChange,
}: ReminderSwitchProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      accessibilityLabel={accessibilityLabel}
      onPress={() => onChange(!isOn)}
      style={styles.row}>
      <View aria-hidden style={styles.indicator}>
        <Switch value={isOn} />
      </View>
      <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {t(isOn ? 'paid.reminders.on' : 'paid.reminders.off')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingEnd: spacing.sm,
    borderRadius: radii.md,
  },
  indicator: {pointerEvents: 'none'},
});
