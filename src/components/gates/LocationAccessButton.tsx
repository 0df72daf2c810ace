import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useOpenExternal} from '../../hooks/useOpenExternal';
import type {PositionState} from '../../hooks/usePosition';
import {AppButton} from '../AppButton';

interface LocationAccessButtonProps {
  positionState: PositionState;
}

/** The action that grants location access, when the app has one to offer. */
export function LocationAccessButton({
  positionState,
}: LocationAccessButtonProps): ReactElement | null {
  const {t} = useTranslation();
  const {openSettings} = useOpenExternal();

  switch (positionState.locationAccess) {
    case 'requestable':
      return (
        <AppButton
          variant="secondary"
          icon="locate"
          label={t('gates.requestLocation')}
          onPress={positionState.requestPermission}
        />
      );
    case 'blocked':
    case 'approximate':
      return (
        <AppButton
          variant="secondary"
          icon="settings"
          label={t('common.openSettings')}
          onPress={openSettings}
        />
      );
    case 'granted':
    case 'unavailable':
      return null;
  }
}
