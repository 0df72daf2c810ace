import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../components/AppButton';
import {AppText} from '../components/AppText';
import {DoorwayPicker} from '../components/gates/DoorwayPicker';
import {MosqueChips} from '../components/gates/MosqueChips';
import {Screen} from '../components/layout/Screen';
import {ListRow} from '../components/ListRow';
import {useConfirmPosition} from '../hooks/useConfirmPosition';
import {useMosqueSelection} from '../hooks/useMosqueSelection';
import {useStablePosition} from '../hooks/useStablePosition';
import {MARWAH_DOORWAY_ID} from '../model/guidance';

/** "I am at…": the number on the nearest sign replaces GPS. */
export function ManualPositionScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirmPosition = useConfirmPosition();
  // An indoor fix identifies the mosque, but its distances would mislead.
  const [mosqueId, setMosqueId] = useMosqueSelection(
    useStablePosition().position,
  );

  return (
    <Screen title={t('gates.manualPosition.title')} isScrollable={false}>
      <DoorwayPicker
        mosqueId={mosqueId}
        position={null}
        header={<MosqueChips mosqueId={mosqueId} onSelect={setMosqueId} />}
        introduction={
          <>
            <AppText color="textSecondary">
              {t('gates.manualPosition.explanation')}
            </AppText>
            <AppButton
              icon="scan"
              label={t('gates.manualPosition.scan')}
              onPress={() =>
                navigation.dispatch(StackActions.replace('ScanPosition'))
              }
            />
            {mosqueId === 'makkah' && (
              <ListRow
                icon="flag"
                title={t('gates.manualPosition.marwah')}
                description={t('gates.manualPosition.marwahDescription')}
                onPress={() => confirmPosition(MARWAH_DOORWAY_ID)}
              />
            )}
          </>
        }
        onSelect={gate => confirmPosition(gate.doorwayId)}
      />
    </Screen>
  );
}
