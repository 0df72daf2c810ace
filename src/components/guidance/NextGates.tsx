import type {Doorway} from '@gate-finder/common/gates';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSetManualPosition} from '../../hooks/useSetManualPosition';
import {formatGateNumbers, formatNumberedName} from '../../i18n/formatGate';
import {colors, radii, spacing} from '../../utils/theme';
import {AppText} from '../AppText';
import {DoubleTapGuard} from '../DoubleTapGuard';
import {GateBadge} from '../gates/GateBadge';
import {Touchable} from '../Touchable';

interface NextGatesProps {
  doorways: Doorway[];
}

/** Not pressable: under GPS, an accidental tap would override the position. */
export function NextGateNumbers({doorways}: NextGatesProps): ReactElement {
  const {t} = useTranslation();
  const numbers = doorways
    .map(doorway => formatGateNumbers(doorway.gateNumbers))
    .join(t('common.listSeparator'));
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={t('guidance.nextGates', {numbers})}
      style={styles.row}>
      {doorways.map(doorway => (
        <GateBadge key={doorway.id} gateNumbers={doorway.gateNumbers} />
      ))}
    </View>
  );
}

/** Pressing a doorway moves the "I am at" position to it. */
export function NextGateButtons({doorways}: NextGatesProps): ReactElement {
  const {t} = useTranslation();
  const setManualPosition = useSetManualPosition();
  return (
    <View style={styles.column}>
      <View style={styles.row}>
        {doorways.map(doorway => (
          <Touchable
            key={doorway.id}
            accessibilityLabel={t('guidance.nowAt', {
              name: formatNumberedName(t, doorway.gateNumbers),
            })}
            onPress={() => setManualPosition(doorway.id)}
            style={styles.button}>
            <GateBadge gateNumbers={doorway.gateNumbers} />
          </Touchable>
        ))}
        <DoubleTapGuard key={doorways[0].id} />
      </View>
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('guidance.tapWhenReached')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {gap: 2},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  button: {borderRadius: radii.md, borderWidth: 1, borderColor: colors.primary},
});
