import type {MosqueId} from '@gate-finder/common/gates';
import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../components/AppButton';
import {Banner} from '../components/Banner';
import {DoorwayPicker} from '../components/gates/DoorwayPicker';
import {ReplaceGateDialog} from '../components/gates/ReplaceGateDialog';
import {Screen} from '../components/layout/Screen';
import {useSaveFlow} from '../hooks/useSaveFlow';
import {useStablePosition} from '../hooks/useStablePosition';
import {formatDoorwayLabel} from '../i18n/formatGate';
import {
  listDoorwaysByDistance,
  listDoorwaysByNumberGap,
} from '../model/doorwayOrder';
import {findMosqueAt} from '../model/geometry';
import type {SaveMethod} from '../model/savedGates';

type UnmappedGateScreenProps = StaticScreenProps<{
  mosqueId: MosqueId;
  gateNumber: number;
  method: SaveMethod;
}>;

/** Ties a number that the map lacks to a mapped doorway that the user confirms. */
export function UnmappedGateScreen({
  route,
}: UnmappedGateScreenProps): ReactElement {
  const {mosqueId, gateNumber, method} = route.params;
  const {t} = useTranslation();
  const saveFlow = useSaveFlow();
  const {position} = useStablePosition();

  const isAtMosque = position !== null && findMosqueAt(position) === mosqueId;
  const doorways = isAtMosque
    ? listDoorwaysByDistance(mosqueId, position)
    : listDoorwaysByNumberGap(mosqueId, gateNumber);

  function saveNearDoorway(doorwayId: string): void {
    saveFlow.requestSave({gate: {doorwayId, gateNumber}, method});
  }

  return (
    <Screen
      title={t('gates.saveNumber', {number: gateNumber})}
      isScrollable={false}>
      <DoorwayPicker
        mosqueId={mosqueId}
        position={isAtMosque ? position : null}
        initialDoorways={doorways}
        header={
          <Banner
            icon="map"
            title={t('gates.unmappedTitle', {number: gateNumber})}
            message={t(
              isAtMosque ? 'gates.tieByDistance' : 'gates.tieByNumber',
            )}>
            <AppButton
              label={t('gates.confirmNear', {
                name: formatDoorwayLabel(t, doorways[0]),
              })}
              onPress={() => saveNearDoorway(doorways[0].id)}
            />
          </Banner>
        }
        onSelect={gate => saveNearDoorway(gate.doorwayId)}
      />
      <ReplaceGateDialog saveFlow={saveFlow} />
    </Screen>
  );
}
