import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useOpenExternal} from '../hooks/useOpenExternal';
import {usePickPhoto} from '../hooks/usePickPhoto';
import type {PhotoSource} from '../types/photos';
import {AppButton} from './AppButton';
import {Banner} from './Banner';
import {ButtonRow} from './ButtonRow';

interface PhotoSourceButtonsProps {
  /** Receives a temporary file, which it must persist or delete. */
  onPick(imageUri: string): void;
}

export function PhotoSourceButtons({
  onPick,
}: PhotoSourceButtonsProps): ReactElement {
  const {t} = useTranslation();
  const {openSettings} = useOpenExternal();
  const {error, pickPhoto} = usePickPhoto();

  async function handlePress(source: PhotoSource): Promise<void> {
    const imageUri = await pickPhoto(source);
    if (imageUri !== null) {
      onPick(imageUri);
    }
  }

  return (
    <>
      <ButtonRow>
        <AppButton
          variant="secondary"
          icon="camera"
          label={t('common.takePhoto')}
          onPress={() => handlePress('camera')}
        />
        <AppButton
          variant="secondary"
          icon="image"
          label={t('common.choosePhoto')}
          onPress={() => handlePress('library')}
        />
      </ButtonRow>
      {error && (
        <Banner tone="error" message={t(`common.${error}`)}>
          {error === 'cameraDenied' && (
            <AppButton
              variant="secondary"
              label={t('common.openSettings')}
              onPress={openSettings}
            />
          )}
        </Banner>
      )}
    </>
  );
}
