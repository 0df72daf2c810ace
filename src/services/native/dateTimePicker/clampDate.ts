import type {DateTimePickerProps} from '../../../types/device';

type DateRange = Pick<DateTimePickerProps, 'minimumDate' | 'maximumDate'>;

export function clampDate(
  date: Date,
  {minimumDate, maximumDate}: DateRange,
): Date {
  if (minimumDate && date < minimumDate) {
    return minimumDate;
  }
  return maximumDate && date > maximumDate ? maximumDate : date;
}
