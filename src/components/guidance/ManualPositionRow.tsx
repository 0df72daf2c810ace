import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSetManualPosition} from '../../hooks/useSetManualPosition';
import {formatElapsedTime} from '../../i18n/formatMeasure';
import {colors} from '../../utils/theme';
import {AppButton} from '../AppButton';
import {AppText} from '../AppText';

interface ManualPositionRowProps {
  ageMs: number;
}

export function ManualPositionRow({
  ageMs,
}: ManualPositionRowProps): ReactElement {
  const {t} = useTranslation();
  const setManualPosition = useSetManualPosition();
  return (
    <View style={styles.row}>
      <AppText variant="caption" color="textSecondary" style={styles.age}>
        {t('guidance.manualAge', {age: formatElapsedTime(t, ageMs)})}
      </AppText>
      <AppButton
        variant="link"
        label={t('guidance.useGps')}
        onPress={() => setManualPosition(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    // The button's touch target already pads the foot of the card.
    marginBottom: -12,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  age: {maxWidth: '100%'},
});
