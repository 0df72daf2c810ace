import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useArrivalPulse} from '../../hooks/useArrivalPulse';
import {useGuidance} from '../../hooks/useGuidance';
import {usePosition} from '../../hooks/usePosition';
import type {Gate} from '../../model/gate';
import {AppButton} from '../AppButton';
import {LocationAccessButton} from '../gates/LocationAccessButton';
import {GuidanceSummary} from './GuidanceSummary';
import {KaabaCompassRow} from './KaabaCompassRow';
import {ManualPositionRow} from './ManualPositionRow';
import {NextGateButtons, NextGateNumbers} from './NextGates';

interface GuidanceCardProps {
  gate: Gate;
}

/** The only part of a screen that re-renders on a position fix. */
export function GuidanceCard({gate}: GuidanceCardProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const positionState = usePosition();
  const guidance = useGuidance(gate, positionState);
  useArrivalPulse(guidance);

  const source = guidance.state === 'positionUnknown' ? null : guidance.source;
  const NextGates =
    source?.kind === 'manual' ? NextGateButtons : NextGateNumbers;

  return (
    <>
      <GuidanceSummary
        gate={gate}
        guidance={guidance}
        locationAccess={positionState.locationAccess}
      />
      {guidance.state === 'enRoute' && !guidance.isNearKaaba && (
        <NextGates doorways={guidance.leg.nextDoorways} />
      )}
      {guidance.state === 'otherMosque' && (
        <AppButton
          icon="scan"
          label={t('gates.saveGate')}
          onPress={() => navigation.navigate('Scan')}
        />
      )}
      {guidance.state === 'positionUnknown' && (
        <>
          <LocationAccessButton positionState={positionState} />
          <KaabaCompassRow gate={gate} />
        </>
      )}
      {source?.kind === 'manual' && <ManualPositionRow ageMs={source.ageMs} />}
    </>
  );
}
