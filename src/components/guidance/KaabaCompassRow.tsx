import {getDoorway} from '@gate-finder/common/gates';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatKaabaCompass} from '../../i18n/formatKaabaCompass';
import {createGate, type Gate} from '../../model/gate';
import {computeKaabaCompass} from '../../model/guidance';
import {MAX_INDENTED_FONT_SCALE} from '../../utils/typography';
import {AppText} from '../AppText';
import {KaabaPicture} from './KaabaPicture';

interface KaabaCompassRowProps {
  gate: Gate;
}

/** Says at which corner of the Kaaba a Makkah gate lies. */
export function KaabaCompassRow({
  gate,
}: KaabaCompassRowProps): ReactElement | null {
  const {t} = useTranslation();
  const doorway = getDoorway(gate.doorwayId);
  const compass = computeKaabaCompass(doorway);
  if (compass === null) {
    return null;
  }

  return (
    <View accessible style={styles.row}>
      <KaabaPicture bearingDeg={compass.bearingDeg} />
      <View style={styles.texts}>
        <AppText
          variant="captionStrong"
          color="gold"
          maxFontSizeMultiplier={MAX_INDENTED_FONT_SCALE}>
          {formatKaabaCompass(
            t,
            compass,
            createGate(doorway, gate.gateNumber).gateNumber,
          )}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_INDENTED_FONT_SCALE}>
          {t('guidance.kaaba.legend')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 14, paddingStart: 2},
  texts: {flex: 1},
});
