import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import type {DateTimePickerProps} from '../../../types/device';
import {clampDate} from './clampDate';

/** Android has no combined picker: a date dialog leads to a time dialog. */
export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  // The time dialog supports no minimum or maximum.
  const confirmDate = useEffectEvent((date: Date) =>
    props.onConfirm(clampDate(date, props)),
  );
  const cancelPicker = useEffectEvent(() => props.onCancel());

  const openDialogs = useEffectEvent(() => {
    const sharedOptions = {
      positiveButton: {label: props.confirmLabel},
      negativeButton: {label: props.cancelLabel},
      onDismiss: () => cancelPicker(),
      onError: () => cancelPicker(),
    };
    DateTimePickerAndroid.open({
      ...sharedOptions,
      mode: 'date',
      value: props.value,
      minimumDate: props.minimumDate,
      maximumDate: props.maximumDate,
      onValueChange: (_dateEvent, date) =>
        DateTimePickerAndroid.open({
          ...sharedOptions,
          mode: 'time',
          value: date,
          onValueChange: (_timeEvent, dateTime) => confirmDate(dateTime),
        }),
    });
  });

  useEffect(() => {
    openDialogs();
    return () => {
      // `dismiss` rejects when the activity, and so the dialog, is already gone.
      DateTimePickerAndroid.dismiss('date').catch(() => undefined);
      DateTimePickerAndroid.dismiss('time').catch(() => undefined);
    };
  }, []);

  return null;
}
