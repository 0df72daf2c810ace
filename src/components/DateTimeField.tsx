import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {useServices} from '../contexts/ServicesContext';
import {useLanguage} from '../hooks/useLanguage';
import {formatDateTime, formatMakkahTimeNote} from '../i18n/formatDate';
import {colors, radii, spacing} from '../utils/theme';
import {AppText} from './AppText';
import {cardStyles} from './Card';
import {FormField, type FormFieldProps} from './FormField';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface DateTimeFieldProps extends Omit<FormFieldProps, 'children'> {
  /** With null, the button asks for a value and the picker opens at the current time. */
  value: Date | null;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange(value: Date): void;
  /** Shortcuts, shown between the label and the button. */
  children?: FormFieldProps['children'];
}

/** A button that opens the platform's picker, which works in the phone's time zone. */
export function DateTimeField({
  value,
  minimumDate,
  maximumDate,
  onChange,
  children,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {clock, DateTimePicker} = useServices();
  const [pickerValue, setPickerValue] = useState<Date | null>(null);
  const valueText = value
    ? formatDateTime(t, value)
    : t('calendar.chooseDateTime');
  const makkahTimeNote = value && formatMakkahTimeNote(t, value);

  function openPicker(): void {
    Keyboard.dismiss();
    setPickerValue(value ?? new Date(clock.getNowMs()));
  }

  return (
    <FormField {...fieldProps}>
      {children}
      <Touchable
        accessibilityLabel={`${fieldProps.label}: ${valueText}`}
        onPress={openPicker}
        style={[
          cardStyles.surface,
          styles.button,
          fieldProps.errorMessage !== undefined && styles.invalid,
        ]}>
        <Icon name="clock" color="textSecondary" />
        <AppText color={value ? 'text' : 'textSecondary'} style={styles.value}>
          {valueText}
        </AppText>
        <Icon name="chevronDown" size={20} color="textSecondary" />
      </Touchable>
      {makkahTimeNote && (
        <AppText variant="captionStrong" color="gold">
          {makkahTimeNote}
        </AppText>
      )}
      {pickerValue && (
        <DateTimePicker
          value={pickerValue}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          language={language}
          confirmLabel={t('common.confirm')}
          cancelLabel={t('common.cancel')}
          onConfirm={newValue => {
            setPickerValue(null);
            onChange(newValue);
          }}
          onCancel={() => setPickerValue(null)}
        />
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 56,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  invalid: {borderColor: colors.error},
  value: {flex: 1},
});
