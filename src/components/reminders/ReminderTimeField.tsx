import {addMinutes} from 'date-fns/addMinutes';
import {startOfDay} from 'date-fns/startOfDay';
import {startOfMinute} from 'date-fns/startOfMinute';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import type {ReminderControl} from '../../hooks/useReminderForm';
import {Chip, ChipRow} from '../Chip';
import {DateTimeField} from '../DateTimeField';

const SHORTCUTS = [
  {key: 'inHalfHour', minuteCount: 30},
  {key: 'inOneHour', minuteCount: 60},
  {key: 'inTwoHours', minuteCount: 120},
] as const;

interface ReminderTimeFieldProps {
  control: ReminderControl;
}

export function ReminderTimeField({
  control,
}: ReminderTimeFieldProps): ReactElement {
  const {t} = useTranslation();
  const {clock} = useServices();
  const {field, fieldState} = useController({control, name: 'fireAt'});

  function setTime(time: Date): void {
    field.onChange(startOfMinute(time));
  }

  return (
    <DateTimeField
      label={t('paid.reminders.time')}
      value={field.value}
      // A picker clamps silently, so an earlier time today gets an error instead.
      minimumDate={startOfDay(clock.getNowMs())}
      errorMessage={
        fieldState.error &&
        t(
          field.value
            ? 'paid.reminders.timeInPast'
            : 'paid.reminders.timeMissing',
        )
      }
      onChange={setTime}>
      <ChipRow>
        {SHORTCUTS.map(({key, minuteCount}) => (
          <Chip
            key={key}
            role="button"
            label={t(`paid.reminders.${key}`)}
            isSelected={false}
            onPress={() => setTime(addMinutes(clock.getNowMs(), minuteCount))}
          />
        ))}
      </ChipRow>
    </DateTimeField>
  );
}
