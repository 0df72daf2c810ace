import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../components/AppButton';
import {DiscardChangesGuard} from '../components/DiscardChangesGuard';
import {Screen} from '../components/layout/Screen';
import {ReminderGateField} from '../components/reminders/ReminderGateField';
import {ReminderTimeField} from '../components/reminders/ReminderTimeField';
import {TextField} from '../components/TextField';
import {
  useReminderForm,
  type ReminderFormParams,
} from '../hooks/useReminderForm';
import {MAX_REMINDER_LABEL_LENGTH} from '../model/reminders';

export function ReminderFormScreen({
  route,
}: StaticScreenProps<ReminderFormParams>): ReactElement {
  const {t} = useTranslation();
  const {control, hasUnsavedChanges, isSubmitting, submitForm} =
    useReminderForm(route.params);

  return (
    <Screen
      title={t(
        route.params.reminderId
          ? 'paid.reminders.editTitle'
          : 'paid.reminders.newTitle',
      )}
      footer={
        <AppButton
          label={t('common.save')}
          isBusy={isSubmitting}
          onPress={submitForm}
        />
      }>
      <ReminderTimeField control={control} />
      <Controller
        control={control}
        name="label"
        render={({field, fieldState}) => (
          <TextField
            label={t('paid.reminders.label')}
            hint={t('paid.reminders.labelHint')}
            value={field.value}
            returnKeyType="done"
            errorMessage={
              fieldState.error &&
              t('paid.textTooLong', {limit: MAX_REMINDER_LABEL_LENGTH})
            }
            onChangeText={field.onChange}
          />
        )}
      />
      <ReminderGateField control={control} />
      <DiscardChangesGuard hasUnsavedChanges={hasUnsavedChanges} />
    </Screen>
  );
}
