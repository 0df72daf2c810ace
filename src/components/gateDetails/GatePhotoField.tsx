import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet} from 'react-native';
import {useServices} from '../../contexts/ServicesContext';
import {useSavedGateService} from '../../hooks/useSavedGateService';
import {useTryWrite} from '../../hooks/useTryWrite';
import type {SavedGate} from '../../model/savedGates';
import {colors, radii} from '../../utils/theme';
import {AppButton} from '../AppButton';
import {FormField} from '../FormField';
import {LoadingState} from '../LoadingState';
import {PhotoSourceButtons} from '../PhotoSourceButtons';

interface GatePhotoFieldProps {
  savedGate: SavedGate;
}

export function GatePhotoField({
  savedGate: {id, photoFileName},
}: GatePhotoFieldProps): ReactElement {
  const {t} = useTranslation();
  const {photoFiles} = useServices();
  const {attachPhoto, updateDetails} = useSavedGateService();
  const tryWrite = useTryWrite();
  const [isSaving, setIsSaving] = useState(false);

  async function savePhoto(imageUri: string): Promise<void> {
    setIsSaving(true);
    await tryWrite(attachPhoto(id, imageUri));
    setIsSaving(false);
  }

  return (
    <FormField label={t('gates.photoLabel')}>
      {photoFileName !== null && (
        <Image
          accessible
          accessibilityLabel={t('gates.photoDescription')}
          source={{uri: photoFiles.getPhotoUri(photoFileName)}}
          resizeMode="contain"
          style={styles.photo}
        />
      )}
      {isSaving ? <LoadingState /> : <PhotoSourceButtons onPick={savePhoto} />}
      {photoFileName !== null && (
        <AppButton
          variant="link"
          icon="close"
          label={t('gates.removePhoto')}
          onPress={() => tryWrite(updateDetails(id, {photoFileName: null}))}
        />
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  photo: {
    width: '100%',
    aspectRatio: 1,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
});
