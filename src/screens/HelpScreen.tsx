import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../components/AppButton';
import {Banner} from '../components/Banner';
import {GateCard} from '../components/gates/GateCard';
import {Screen} from '../components/layout/Screen';
import {useOpenExternal} from '../hooks/useOpenExternal';
import {useActiveGate} from '../hooks/useSavedGates';
import {formatSavedGateCaption} from '../i18n/formatGate';

const EMERGENCY_NUMBER = '911';

export function HelpScreen(): ReactElement {
  const {t} = useTranslation();
  const activeGate = useActiveGate();
  const {callPhoneNumber} = useOpenExternal();

  return (
    <Screen
      title={t('help.title')}
      footer={
        <AppButton
          variant="danger"
          icon="call"
          label={t('help.call', {number: EMERGENCY_NUMBER})}
          onPress={() => callPhoneNumber(EMERGENCY_NUMBER)}
        />
      }>
      {activeGate && (
        <GateCard
          gate={activeGate}
          caption={formatSavedGateCaption(t, activeGate)}
        />
      )}
      <Banner
        icon="shoes"
        title={t('help.stopTitle')}
        message={t('help.stopMessage')}
      />
      <Banner
        icon="person"
        title={t('help.askTitle')}
        message={t(activeGate ? 'help.askMessage' : 'help.askMessageNoGate')}
      />
      {activeGate && (
        <Banner
          icon="locate"
          title={t('help.signTitle')}
          message={t('help.signMessage')}
        />
      )}
      <Banner
        tone="warning"
        title={t('help.emergencyTitle')}
        message={t('help.emergencyMessage', {number: EMERGENCY_NUMBER})}
      />
    </Screen>
  );
}
