import {useIsFocused, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import {useStores} from '../../contexts/StoresContext';
import {useObservable} from '../../hooks/useObservable';
import {useOpenServerPage} from '../../hooks/useOpenServerPage';
import {useTryWrite} from '../../hooks/useTryWrite';
import {getTimestamp} from '../../utils/timestamp';
import {AppButton} from '../AppButton';
import {AppDialog} from '../AppDialog';

/** Covers a post form until the terms are accepted. Declining closes the form. */
export function TermsDialog(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const {clock} = useServices();
  const {termsAcceptedAt} = useStores();
  const isAccepted = useObservable(termsAcceptedAt) !== null;
  const openServerPage = useOpenServerPage();
  const tryWrite = useTryWrite();

  function acceptTerms(): void {
    tryWrite(termsAcceptedAt.updateValue(() => getTimestamp(clock)));
  }

  if (isAccepted || !isFocused) {
    return null;
  }
  return (
    <AppDialog
      title={t('items.terms.title')}
      message={t('items.terms.message')}
      onDismiss={navigation.goBack}>
      <AppButton
        variant="link"
        label={t('items.terms.read')}
        onPress={() => openServerPage('terms')}
      />
      <AppButton label={t('items.terms.accept')} onPress={acceptTerms} />
      <AppButton
        variant="secondary"
        label={t('common.cancel')}
        onPress={navigation.goBack}
      />
    </AppDialog>
  );
}
