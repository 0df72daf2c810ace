import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm, type Control} from 'react-hook-form';
import {useServices} from '../contexts/ServicesContext';
import {useStores} from '../contexts/StoresContext';
import {
  createReminderFormSchema,
  type ReminderDraft,
  type ValidReminderDraft,
} from '../model/reminders';
import {useFormExit} from './useFormExit';
import {useReminderActions} from './useReminderActions';

export type ReminderControl = Control<
  ReminderDraft,
  unknown,
  ValidReminderDraft
>;

export type ReminderFormParams = {
  savedGateId: string;
  /** Absent for a new reminder. */
  reminderId?: string;
};

interface ReminderForm {
  control: ReminderControl;
  hasUnsavedChanges: boolean;
  isSubmitting: boolean;
  /** Stores the reminder switched on, asks for notifications, and closes the form. */
  submitForm(): Promise<void>;
}

export function useReminderForm({
  savedGateId,
  reminderId,
}: ReminderFormParams): ReminderForm {
  const {clock, haptics, idGenerator, permissions} = useServices();
  const {saveReminder} = useReminderActions();
  const storedReminder = useStores()
    .reminders.getValue()
    .find(reminder => reminder.id === reminderId);
  // One id per form, so that a double tap on Save stores one reminder.
  const [id] = useState(() => reminderId ?? idGenerator.createUuid());

  const {control, formState, handleSubmit} = useForm({
    resolver: zodResolver(createReminderFormSchema(clock.getNowMs)),
    mode: 'onChange',
    defaultValues: {
      savedGateId,
      fireAt: storedReminder ? new Date(storedReminder.fireAt) : null,
      label: storedReminder?.label ?? '',
    },
  });
  const {hasUnsavedChanges, closeForm} = useFormExit(formState.isDirty);

  async function saveDraft(draft: ValidReminderDraft): Promise<void> {
    const fireAt = draft.fireAt.toISOString();
    if (await saveReminder({...draft, id, fireAt, enabled: true})) {
      haptics.triggerSuccess();
      // The list reports any status but `granted`.
      await permissions
        .requestPermission('notifications')
        .catch(() => undefined);
      closeForm();
    }
  }

  return {
    control,
    hasUnsavedChanges,
    isSubmitting: formState.isSubmitting,
    submitForm: handleSubmit(saveDraft),
  };
}
