import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../components/Banner';
import {DoorwayPicker} from '../components/gates/DoorwayPicker';
import {GateRow} from '../components/gates/GateRow';
import {LocationAccessButton} from '../components/gates/LocationAccessButton';
import {MosqueChips} from '../components/gates/MosqueChips';
import {ReplaceGateDialog} from '../components/gates/ReplaceGateDialog';
import {Screen} from '../components/layout/Screen';
import {useMosqueSelection} from '../hooks/useMosqueSelection';
import {useSaveFlow} from '../hooks/useSaveFlow';
import {useStablePosition} from '../hooks/useStablePosition';

export function PickGateScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const saveFlow = useSaveFlow();
  const positionState = useStablePosition();
  const {position, locationAccess} = positionState;
  const [mosqueId, setMosqueId] = useMosqueSelection(position);

  return (
    <Screen title={t('gates.pickTitle')} isScrollable={false}>
      <DoorwayPicker
        mosqueId={mosqueId}
        position={position}
        header={<MosqueChips mosqueId={mosqueId} onSelect={setMosqueId} />}
        introduction={
          position === null && (
            <Banner
              icon="locateOff"
              title={t('gates.positionUnknown')}
              message={t(`gates.locationAdvice.${locationAccess}`)}>
              <LocationAccessButton positionState={positionState} />
            </Banner>
          )
        }
        renderUnmappedNumber={gateNumber => (
          <GateRow
            gateNumbers={[gateNumber]}
            name={t('gates.saveNumber', {number: gateNumber})}
            label={t('gates.saveNumber', {number: gateNumber})}
            notes={[t('gates.notOnMap')]}
            onPress={() =>
              navigation.navigate('UnmappedGate', {
                mosqueId,
                gateNumber,
                method: 'pick',
              })
            }
          />
        )}
        onSelect={gate => saveFlow.requestSave({gate, method: 'pick'})}
      />
      <ReplaceGateDialog saveFlow={saveFlow} />
    </Screen>
  );
}
