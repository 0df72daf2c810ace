import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../components/AppButton';
import {Screen} from '../components/layout/Screen';
import {CameraPermissionGuard} from '../components/scan/CameraPermissionGuard';
import {ScanPanel} from '../components/scan/ScanPanel';
import {useConfirmPosition} from '../hooks/useConfirmPosition';

export function ScanPositionScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirmPosition = useConfirmPosition();

  return (
    <Screen
      title={t('gates.manualPosition.scan')}
      footer={
        <AppButton
          variant="secondary"
          icon="list"
          label={t('gates.pickFromList')}
          onPress={() =>
            navigation.dispatch(StackActions.replace('ManualPosition'))
          }
        />
      }>
      <CameraPermissionGuard>
        <ScanPanel
          renderConfirmation={gate => (
            <AppButton
              icon="locate"
              label={t('gates.manualPosition.confirm')}
              onPress={() => confirmPosition(gate.doorwayId)}
            />
          )}
        />
      </CameraPermissionGuard>
    </Screen>
  );
}
