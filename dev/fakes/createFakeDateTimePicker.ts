import type {DateTimePickerProps} from '../../src/types/device';
import {createPropsRecorder} from './propsRecorder';

/** Every control except `isOpen` throws while the picker is closed. */
export interface FakeDateTimePicker {
  (props: DateTimePickerProps): null;
  isOpen(): boolean;
  getProps(): DateTimePickerProps;
  confirmValue(value: Date): void;
  cancelSelection(): void;
}

/** Returns a component that renders nothing, with its controls as properties. */
export function createFakeDateTimePicker(): FakeDateTimePicker {
  const {useRecordedProps, isMounted, getProps} =
    createPropsRecorder<DateTimePickerProps>('DateTimePicker');

  function DateTimePicker(props: DateTimePickerProps): null {
    useRecordedProps(props);
    return null;
  }

  return Object.assign(DateTimePicker, {
    isOpen: isMounted,
    getProps,
    confirmValue: (value: Date) => getProps().onConfirm(value),
    cancelSelection: () => getProps().onCancel(),
  });
}
