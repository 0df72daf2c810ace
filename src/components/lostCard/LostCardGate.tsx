import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatGateName} from '../../i18n/formatGate';
import {formatGateLocation} from '../../i18n/formatLostCard';
import type {Gate} from '../../model/gate';
import {colors, radii, spacing} from '../../utils/theme';
import {AppText} from '../AppText';
import {BilingualText} from './BilingualText';

interface LostCardGateProps {
  gate: Gate;
  isCompact: boolean;
}

export function LostCardGate({
  gate,
  isCompact,
}: LostCardGateProps): ReactElement {
  return (
    <View accessible style={styles.panel}>
      <AppText
        language="en"
        variant="display"
        color="black"
        isCentered
        allowFontScaling={false}
        style={isCompact ? styles.compactNumber : styles.number}>
        {gate.gateNumber}
      </AppText>
      <BilingualText
        variant="subtitle"
        color="black"
        formatText={t => formatGateName(t, gate)}
      />
      <BilingualText
        variant="caption"
        color="black"
        formatText={t => formatGateLocation(t, gate)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radii.xl,
    backgroundColor: colors.gold,
  },
  number: {fontSize: 104, lineHeight: 114},
  compactNumber: {fontSize: 80, lineHeight: 88},
});
