import {
  getDoorway,
  type Doorway,
  type MosqueId,
} from '@gate-finder/common/gates';
import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal} from 'react-native';
import {useStablePosition} from '../../hooks/useStablePosition';
import {findMosqueAt} from '../../model/geometry';
import {AppButton} from '../AppButton';
import {DoorwayPicker} from '../gates/DoorwayPicker';
import {LocationAccessButton} from '../gates/LocationAccessButton';
import {MosqueChips} from '../gates/MosqueChips';
import {ScreenFrame} from '../layout/ScreenFrame';
import {ScreenHeader} from '../layout/ScreenHeader';

interface GateChooserProps {
  initialMosqueId: MosqueId;
  /** Labels a button that selects the mosque with no gate. */
  noGateLabel?: string;
  onSelect(mosqueId: MosqueId, doorway: Doorway | null): void;
  onClose(): void;
}

/** A full-screen gate list that is open for as long as it is mounted. */
export function GateChooser({
  initialMosqueId,
  noGateLabel,
  onSelect,
  onClose,
}: GateChooserProps): ReactElement {
  const {t} = useTranslation();
  // A pressed notification can open another screen, which the modal would cover.
  const isFocused = useIsFocused();
  const positionState = useStablePosition();
  const {position} = positionState;
  const [mosqueId, setMosqueId] = useState(initialMosqueId);

  function selectDoorway(doorway: Doorway | null): void {
    onSelect(mosqueId, doorway);
    onClose();
  }

  return (
    <Modal
      visible={isFocused}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}>
      <ScreenFrame
        isScrollable={false}
        header={
          <ScreenHeader title={t('items.form.chooseGate')} onBack={onClose} />
        }>
        <DoorwayPicker
          mosqueId={mosqueId}
          // From another city, number order is more useful than distance.
          position={
            position && findMosqueAt(position) === mosqueId ? position : null
          }
          header={<MosqueChips mosqueId={mosqueId} onSelect={setMosqueId} />}
          introduction={
            <>
              {position === null && (
                <LocationAccessButton positionState={positionState} />
              )}
              {noGateLabel !== undefined && (
                <AppButton
                  variant="secondary"
                  label={noGateLabel}
                  onPress={() => selectDoorway(null)}
                />
              )}
            </>
          }
          onSelect={gate => selectDoorway(getDoorway(gate.doorwayId))}
        />
      </ScreenFrame>
    </Modal>
  );
}
