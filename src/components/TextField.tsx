import type {ReactElement} from 'react';
import {AppTextInput, type AppTextInputProps} from './AppTextInput';
import {FormField, type FormFieldProps} from './FormField';

type TextFieldProps = Omit<FormFieldProps, 'children'> &
  Omit<AppTextInputProps, 'accessibilityLabel' | 'hasError'>;

export function TextField({
  label,
  hint,
  errorMessage,
  ...inputProps
}: TextFieldProps): ReactElement {
  return (
    <FormField label={label} hint={hint} errorMessage={errorMessage}>
      <AppTextInput
        accessibilityLabel={label}
        hasError={errorMessage !== undefined}
        {...inputProps}
      />
    </FormField>
  );
}
