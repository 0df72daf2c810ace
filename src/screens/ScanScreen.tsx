import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../components/AppButton';
import {Screen} from '../components/layout/Screen';
import {CameraPermissionGuard} from '../components/scan/CameraPermissionGuard';
import {SaveConfirmation} from '../components/scan/SaveConfirmation';
import {ScanPanel} from '../components/scan/ScanPanel';

export function ScanScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen
      title={t('gates.scan.title')}
      footer={
        <AppButton
          variant="secondary"
          icon="list"
          label={t('gates.pickFromList')}
          onPress={() => navigation.dispatch(StackActions.replace('PickGate'))}
        />
      }>
      <CameraPermissionGuard>
        <ScanPanel
          renderConfirmation={gate => <SaveConfirmation gate={gate} />}
          onSelectUnmapped={(mosqueId, gateNumber) =>
            navigation.navigate('UnmappedGate', {
              mosqueId,
              gateNumber,
              method: 'scan',
            })
          }
        />
      </CameraPermissionGuard>
    </Screen>
  );
}
