import type {DateTimePickerProps} from '../../src/types/device';
import {createPropsRecorder} from './propsRecorder';

export interface FakeDateTimePicker {
  (props: DateTimePickerProps): null;
  /** Throws while the picker is closed. */
  confirmValue(value: Date): void;
}

/** Returns a component that renders nothing, with its controls as properties. */
export function createFakeDateTimePicker(): FakeDateTimePicker {
  const {useRecordedProps, getProps} =
    createPropsRecorder<DateTimePickerProps>('DateTimePicker');

  function DateTimePicker(props: DateTimePickerProps): null {
    useRecordedProps(props);
    return null;
  }

  return Object.assign(DateTimePicker, {
    confirmValue: (value: Date) => getProps().onConfirm(value),
  });
}
