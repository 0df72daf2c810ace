import {useEffect, useRef, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useOpenExternal} from '../../hooks/useOpenExternal';
import {usePermission} from '../../hooks/usePermission';
import {AppButton} from '../AppButton';
import {EmptyState} from '../EmptyState';
import {LoadingState} from '../LoadingState';

/** Asks for the camera once, with the reason on screen, and renders `children` when granted. */
export function CameraPermissionGuard({
  children,
}: PropsWithChildren): ReactNode {
  const {t} = useTranslation();
  const {openSettings} = useOpenExternal();
  const {status, requestPermission} = usePermission('camera');
  const hasRequested = useRef(false);

  useEffect(() => {
    if (status === 'requestable' && !hasRequested.current) {
      hasRequested.current = true;
      requestPermission();
    }
  }, [requestPermission, status]);

  if (status === 'granted') {
    return children;
  }
  if (status === null) {
    return <LoadingState />;
  }
  return (
    <EmptyState
      icon="cameraOff"
      title={t('gates.scan.cameraTitle')}
      message={t('gates.scan.cameraReason')}>
      <AppButton
        icon="settings"
        label={t('common.openSettings')}
        onPress={openSettings}
      />
    </EmptyState>
  );
}
