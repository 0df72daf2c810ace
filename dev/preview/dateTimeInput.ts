import {format} from 'date-fns/format';

/** Formats `date` for an `<input type="datetime-local">`. */
export function formatDateTimeInput(date: Date | number): string {
  return format(date, "yyyy-MM-dd'T'HH:mm");
}
