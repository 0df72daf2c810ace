import type {ReactElement} from 'react';
import type {DateTimePickerProps} from '../../../../src/types/device';
import {formatDateTimeInput} from '../../dateTimeInput';

function showDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function PreviewDateTimePicker({
  value,
  minimumDate,
  maximumDate,
  language,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  return (
    <dialog
      ref={showDialog}
      className="system-surface system-picker"
      data-testid="date-time-picker"
      lang={language}
      onCancel={() => onCancel()}>
      <form
        onSubmit={event => {
          event.preventDefault();
          onConfirm(new Date(event.currentTarget.dateTime.value));
        }}>
        <input
          type="datetime-local"
          name="dateTime"
          aria-label="Date and time"
          required
          defaultValue={formatDateTimeInput(value)}
          min={minimumDate && formatDateTimeInput(minimumDate)}
          max={maximumDate && formatDateTimeInput(maximumDate)}
        />
        <button type="button" onClick={() => onCancel()}>
          {cancelLabel}
        </button>
        <button type="submit">{confirmLabel}</button>
      </form>
    </dialog>
  );
}
