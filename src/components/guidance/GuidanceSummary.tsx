import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useGuidanceAnnouncement} from '../../hooks/useGuidanceAnnouncement';
import {useSavedGates} from '../../hooks/useSavedGates';
import {formatGateLabel} from '../../i18n/formatGate';
import {formatGuidance, formatPositionSource} from '../../i18n/formatGuidance';
import type {Gate} from '../../model/gate';
import type {Guidance} from '../../model/guidance';
import type {PermissionStatus} from '../../types/device';
import {AppText} from '../AppText';
import {Dial} from './Dial';
import {KaabaCompassRow} from './KaabaCompassRow';
import {RouteLine} from './RouteLine';

interface GuidanceSummaryProps {
  gate: Gate;
  guidance: Guidance;
  locationAccess: PermissionStatus;
}

/** The dial and its lines of text, which a screen reader reads as one sentence. */
export function GuidanceSummary({
  gate,
  guidance,
  locationAccess,
}: GuidanceSummaryProps): ReactElement {
  const {t} = useTranslation();
  const {state, isNearKaaba} = guidance;
  const isSaved = useSavedGates().some(
    ({doorwayId, gateNumber}) =>
      doorwayId === gate.doorwayId && gateNumber === gate.gateNumber,
  );
  const {headline, instruction, notes} = formatGuidance(
    t,
    guidance,
    {...gate, isSaved},
    locationAccess,
  );
  const sentence = [
    formatGateLabel(t, gate),
    ...(isNearKaaba
      ? [instruction, t('guidance.onceOutside'), headline]
      : [headline, instruction]),
    ...notes,
    ...(state === 'positionUnknown'
      ? []
      : [formatPositionSource(t, guidance.source)]),
  ]
    .flatMap(part => part.split(' · '))
    .join(t('common.listSeparator'));
  useGuidanceAnnouncement(guidance, sentence);

  return (
    <>
      {isNearKaaba && (
        <>
          <AppText variant="bodyStrong" isCentered>
            {instruction}
          </AppText>
          <KaabaCompassRow gate={gate} />
        </>
      )}
      <View
        accessible
        role="img"
        accessibilityLabel={sentence}
        style={styles.summary}>
        <Dial gate={gate} guidance={guidance} />
        {isNearKaaba && (
          <AppText variant="caption" color="textSecondary" isCentered>
            {t('guidance.onceOutside')}
          </AppText>
        )}
        {state === 'enRoute' ? (
          <RouteLine text={headline} />
        ) : (
          <AppText variant="subtitle" isCentered>
            {headline}
          </AppText>
        )}
        {!isNearKaaba && (
          <AppText color="textSecondary" isCentered>
            {instruction}
          </AppText>
        )}
        {notes.map(note => (
          <AppText key={note} variant="caption" color="gold" isCentered>
            {note}
          </AppText>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  summary: {flexGrow: 1, gap: 2},
});
