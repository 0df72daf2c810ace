import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStores} from '../../contexts/StoresContext';
import {useActiveGate} from '../../hooks/useSavedGates';
import {AppButton} from '../AppButton';
import {Banner} from '../Banner';

/** Reports stored values that failed to parse at this launch. */
export function UnreadableDataBanner(): ReactElement | null {
  const {t} = useTranslation();
  const {savedGates, ...otherStores} = useStores();
  const activeGate = useActiveGate();
  const [isDismissed, setIsDismissed] = useState(false);

  if (savedGates.wasUnreadable && activeGate === null) {
    return <Banner tone="warning" message={t('gates.savedGateUnreadable')} />;
  }
  if (
    isDismissed ||
    !Object.values(otherStores).some(store => store.wasUnreadable)
  ) {
    return null;
  }
  return (
    <Banner tone="warning" message={t('common.dataUnreadable')}>
      <AppButton
        variant="secondary"
        label={t('common.ok')}
        onPress={() => setIsDismissed(true)}
      />
    </Banner>
  );
}
