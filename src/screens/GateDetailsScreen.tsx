import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../components/AppButton';
import {AppText} from '../components/AppText';
import {FloorField} from '../components/gateDetails/FloorField';
import {GatePhotoField} from '../components/gateDetails/GatePhotoField';
import {ShoeRackField} from '../components/gateDetails/ShoeRackField';
import {DeleteGateDialog} from '../components/gates/DeleteGateDialog';
import {GateCard} from '../components/gates/GateCard';
import {KaabaCompassRow} from '../components/guidance/KaabaCompassRow';
import {Screen} from '../components/layout/Screen';
import {useSavedGates} from '../hooks/useSavedGates';
import {useSavedGateService} from '../hooks/useSavedGateService';
import {useTryWrite} from '../hooks/useTryWrite';

type GateDetailsScreenProps = StaticScreenProps<{savedGateId: string}>;

/** Each field is stored as it changes, so leaving the screen loses nothing. */
export function GateDetailsScreen({
  route,
}: GateDetailsScreenProps): ReactElement | null {
  const {savedGateId} = route.params;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const savedGate = useSavedGates().find(({id}) => id === savedGateId);
  const {updateDetails} = useSavedGateService();
  const tryWrite = useTryWrite();
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  useEffect(() => {
    if (!savedGate && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [navigation, savedGate]);

  if (!savedGate) {
    return null;
  }
  return (
    <Screen title={t('gates.detailsTitle')}>
      <GateCard gate={savedGate} />
      <KaabaCompassRow gate={savedGate} />
      <AppButton
        icon="share"
        label={t('gates.share.title')}
        onPress={() => navigation.navigate('ShareGate', {gate: savedGate})}
      />
      <AppText color="textSecondary">{t('gates.detailsPrivacy')}</AppText>
      <ShoeRackField
        initialValue={savedGate.shoeRack}
        onChange={shoeRack => tryWrite(updateDetails(savedGateId, {shoeRack}))}
      />
      <FloorField
        floor={savedGate.floor}
        onChange={floor => tryWrite(updateDetails(savedGateId, {floor}))}
      />
      <GatePhotoField savedGate={savedGate} />
      <AppButton
        variant="danger"
        icon="trash"
        label={t('gates.deleteGate')}
        onPress={() => setIsDeleteDialogOpen(true)}
      />
      {isDeleteDialogOpen && (
        <DeleteGateDialog
          savedGate={savedGate}
          onClose={() => setIsDeleteDialogOpen(false)}
        />
      )}
    </Screen>
  );
}
