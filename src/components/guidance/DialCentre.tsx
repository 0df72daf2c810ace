import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatPositionSource} from '../../i18n/formatGuidance';
import {formatDistance} from '../../i18n/formatMeasure';
import type {Guidance} from '../../model/guidance';
import {AppText} from '../AppText';
import {Icon} from '../Icon';

interface DialCentreProps {
  guidance: Guidance;
  isCompact: boolean;
}

/** The ring bounds this text, so it keeps its size; the lines below the dial scale. */
export function DialCentre({
  guidance,
  isCompact,
}: DialCentreProps): ReactElement {
  const {t} = useTranslation();
  if (guidance.state === 'positionUnknown') {
    return <Icon name="locateOff" size={40} color="textSecondary" />;
  }

  const {distanceM} =
    guidance.state === 'enRoute' ? guidance.leg : guidance.targetLine;
  const hasRouteEnded =
    guidance.state === 'arrived' || guidance.state === 'followSigns';
  return (
    <View style={styles.centre}>
      {hasRouteEnded ? (
        <Icon
          name={guidance.state === 'arrived' ? 'checkCircle' : 'search'}
          size={48}
          color="primary"
        />
      ) : (
        <AppText
          variant={isCompact ? 'title' : 'headline'}
          isCentered
          maxFontSizeMultiplier={1}>
          {formatDistance(t, distanceM)}
        </AppText>
      )}
      <AppText
        variant="caption"
        color="textSecondary"
        isCentered
        maxFontSizeMultiplier={1}
        style={styles.source}>
        {formatPositionSource(t, guidance.source)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {alignItems: 'center'},
  source: {maxWidth: 124},
});
