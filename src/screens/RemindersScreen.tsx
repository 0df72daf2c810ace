import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../components/AppButton';
import {EmptyState} from '../components/EmptyState';
import {Screen} from '../components/layout/Screen';
import {ReminderList} from '../components/reminders/ReminderList';
import {useShowMessage} from '../contexts/SnackbarContext';
import {useStores} from '../contexts/StoresContext';
import {useObservable} from '../hooks/useObservable';
import {useActiveGate} from '../hooks/useSavedGates';
import {MAX_REMINDER_COUNT} from '../model/reminders';

export function RemindersScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showMessage = useShowMessage();
  const activeGate = useActiveGate();
  const reminders = useObservable(useStores().reminders);

  function addReminder(savedGateId: string): void {
    if (reminders.length < MAX_REMINDER_COUNT) {
      navigation.navigate('ReminderForm', {savedGateId});
    } else {
      showMessage(
        t('paid.reminders.limitReached', {limit: MAX_REMINDER_COUNT}),
      );
    }
  }

  if (activeGate === null) {
    return (
      <Screen title={t('paid.reminders.title')}>
        <EmptyState
          icon="door"
          title={t('gates.emptyTitle')}
          message={t('paid.reminders.needsGate')}>
          <AppButton
            icon="add"
            label={t('gates.addGate')}
            onPress={() => navigation.navigate('Scan')}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('paid.reminders.title')}
      footer={
        <AppButton
          icon="add"
          label={t('paid.reminders.add')}
          onPress={() => addReminder(activeGate.id)}
        />
      }>
      <ReminderList reminders={reminders} />
    </Screen>
  );
}
