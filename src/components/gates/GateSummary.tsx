import {getDoorway} from '@gate-finder/common/gates';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatGateName, formatNumberedName} from '../../i18n/formatGate';
import {isGateMapped, type Gate} from '../../model/gate';
import {AppText} from '../AppText';
import {GateBadge} from './GateBadge';

/** The texts share their row with the badge, where a larger word would not fit. */
const MAX_FONT_SCALE = 1.3;

interface GateSummaryProps {
  gate: Gate;
  caption: string;
}

/** A gate's number, name and number group. */
export function GateSummary({gate, caption}: GateSummaryProps): ReactElement {
  const {t} = useTranslation();
  const {gateNumbers, hasProperName} = getDoorway(gate.doorwayId);
  const numberedName = formatNumberedName(t, gateNumbers);

  const captionLines = [caption];
  if (!isGateMapped(gate)) {
    captionLines.push(t('gates.nearDoorway', {name: numberedName}));
  } else if (hasProperName && gateNumbers.length > 1) {
    captionLines.unshift(numberedName);
  }

  return (
    <View style={styles.row}>
      <GateBadge gateNumbers={[gate.gateNumber]} size="large" isTarget />
      <View style={styles.texts}>
        <AppText variant="subtitle" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatGateName(t, gate)}
        </AppText>
        {captionLines.map(line => (
          <AppText
            key={line}
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {line}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  texts: {flex: 1},
});
