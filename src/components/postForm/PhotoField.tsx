import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet} from 'react-native';
import {useServices} from '../../contexts/ServicesContext';
import {useStores} from '../../contexts/StoresContext';
import {usePostField} from '../../hooks/usePostField';
import {formatPostError} from '../../i18n/formatItem';
import {KEPT_PHOTO, NO_PHOTO} from '../../model/items/postForms';
import type {FoundPost} from '../../model/items/posts';
import {
  deleteUnusedPostPhotos,
  preparePostPhoto,
} from '../../services/postQueue/postPhotos';
import {colors, radii} from '../../utils/theme';
import {AppButton} from '../AppButton';
import {AppText} from '../AppText';
import {Banner} from '../Banner';
import {Card} from '../Card';
import {FormField} from '../FormField';
import {LoadingState} from '../LoadingState';
import {PhotoSourceButtons} from '../PhotoSourceButtons';
import {ItemPhoto} from '../posts/ItemPhoto';

interface PhotoFieldProps {
  editedPost?: FoundPost;
}

export function PhotoField({editedPost}: PhotoFieldProps): ReactElement {
  const {t} = useTranslation();
  const services = useServices();
  const stores = useStores();
  const {value = NO_PHOTO, errorMessage, setValue} = usePostField('photo');
  const {status, fileName} = value;
  const label = t('items.form.photoLabel');

  // A photo that was replaced or discarded is deleted. A queued one is kept.
  useEffect(
    () => () => {
      deleteUnusedPostPhotos({services, stores}, fileName ? [fileName] : []);
    },
    [fileName, services, stores],
  );

  async function checkPhoto(imageUri: string): Promise<void> {
    setValue({status: 'photoChecking', fileName: null});
    const photo = await preparePostPhoto(services, imageUri);
    setValue(photo);
    if (photo.status !== 'accepted') {
      services.screenReader.announceMessage(formatPostError(t, photo.status));
    }
  }

  if (status === 'photoChecking') {
    return (
      <FormField label={label}>
        <Card>
          <LoadingState />
          <AppText isCentered>{formatPostError(t, status)}</AppText>
        </Card>
      </FormField>
    );
  }
  return (
    <FormField label={label} hint={t('items.form.photoHint')}>
      {fileName && (
        <Image
          accessible
          accessibilityLabel={label}
          source={{uri: services.photoFiles.getPhotoUri(fileName)}}
          resizeMode="contain"
          style={styles.photo}
        />
      )}
      {editedPost && status === 'accepted' && !fileName && (
        <ItemPhoto
          post={editedPost}
          size="full"
          accessibilityLabel={label}
          style={styles.photo}
        />
      )}
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      <PhotoSourceButtons onPick={checkPhoto} />
      {editedPost && status !== 'accepted' && (
        <AppButton
          variant="link"
          label={t('items.form.keepPhoto')}
          onPress={() => setValue(KEPT_PHOTO)}
        />
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  photo: {height: 200, borderRadius: radii.lg, backgroundColor: colors.header},
});
