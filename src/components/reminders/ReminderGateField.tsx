import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ReminderControl} from '../../hooks/useReminderForm';
import {useSavedGates} from '../../hooks/useSavedGates';
import {formatReminderGate} from '../../i18n/formatReminder';
import {Chip, ChipRow} from '../Chip';
import {FormField} from '../FormField';

interface ReminderGateFieldProps {
  control: ReminderControl;
}

export function ReminderGateField({
  control,
}: ReminderGateFieldProps): ReactElement {
  const {t} = useTranslation();
  const savedGates = useSavedGates();
  const {field} = useController({control, name: 'savedGateId'});

  return (
    <FormField label={t('paid.reminders.gate')}>
      <ChipRow>
        {savedGates.map(savedGate => (
          <Chip
            key={savedGate.id}
            label={formatReminderGate(t, savedGate)}
            isSelected={savedGate.id === field.value}
            onPress={() => field.onChange(savedGate.id)}
          />
        ))}
      </ChipRow>
    </FormField>
  );
}
