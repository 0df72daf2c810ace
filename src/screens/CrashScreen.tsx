import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../components/AppButton';
import {EmptyState} from '../components/EmptyState';
import {GateCard} from '../components/gates/GateCard';
import {ScreenFrame} from '../components/layout/ScreenFrame';
import {useActiveGate} from '../hooks/useSavedGates';

interface CrashScreenProps {
  onRetry(): void;
}

/** Replaces the app after a render error, and keeps the saved gate on screen. */
export function CrashScreen({onRetry}: CrashScreenProps): ReactElement {
  const {t} = useTranslation();
  const activeGate = useActiveGate();

  return (
    <ScreenFrame
      footer={
        <AppButton icon="refresh" label={t('common.retry')} onPress={onRetry} />
      }>
      {activeGate && (
        <GateCard gate={activeGate} caption={t('gates.yourGate')} />
      )}
      <EmptyState
        icon="alert"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
      />
    </ScreenFrame>
  );
}
