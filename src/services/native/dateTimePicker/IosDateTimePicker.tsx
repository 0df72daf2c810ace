import RNDateTimePicker from '@react-native-community/datetimepicker';
import {useState, type ReactElement} from 'react';
import {Modal, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppButton} from '../../../components/AppButton';
import type {DateTimePickerProps} from '../../../types/device';
import {colors, radii, spacing} from '../../../utils/theme';
import {clampDate} from './clampDate';

/** The iOS picker is an inline view, so it is presented in a bottom sheet. */
export function IosDateTimePicker({
  value,
  minimumDate,
  maximumDate,
  language,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [selectedDate, setSelectedDate] = useState(value);
  // The picker displays an out-of-range value clamped, with no change event.
  const displayedDate = clampDate(selectedDate, {minimumDate, maximumDate});

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.backdrop} onAccessibilityEscape={onCancel}>
        <View
          style={[styles.sheet, {paddingBottom: insets.bottom + spacing.md}]}>
          <RNDateTimePicker
            mode="datetime"
            display="spinner"
            themeVariant="dark"
            textColor={colors.text}
            locale={language}
            value={displayedDate}
            minimumDate={minimumDate}
            maximumDate={maximumDate}
            onValueChange={(_event, date) => setSelectedDate(date)}
            style={styles.picker}
          />
          <AppButton
            label={confirmLabel}
            onPress={() => onConfirm(displayedDate)}
          />
          <AppButton
            label={cancelLabel}
            variant="secondary"
            onPress={onCancel}
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'flex-end',
    backgroundColor: colors.backdrop,
  },
  sheet: {
    gap: spacing.sm,
    padding: spacing.md,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.surface,
  },
  picker: {alignSelf: 'center'},
});
