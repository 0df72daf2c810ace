import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../utils/theme';
import {AppText} from './AppText';

export interface FormFieldProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  children: ReactNode;
}

/** A label above any input, with its hint and error below. */
export function FormField({
  label,
  hint,
  errorMessage,
  children,
}: FormFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="bodyStrong">{label}</AppText>
      {children}
      {errorMessage !== undefined && (
        <AppText role="alert" variant="captionStrong" color="error">
          {errorMessage}
        </AppText>
      )}
      {hint !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.sm},
});
