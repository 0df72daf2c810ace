import type {ReactElement, ReactNode} from 'react';
import {
  FormProvider,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {usePostSubmission} from '../../hooks/usePostSubmission';
import {AppButton} from '../AppButton';
import {DiscardChangesGuard} from '../DiscardChangesGuard';
import {Screen} from '../layout/Screen';
import {TermsDialog} from './TermsDialog';

interface PostFormProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  newPostTitle: string;
  isEdit: boolean;
  onSave(values: Values): Promise<void>;
  /** Fields, which read the form through `usePostField`. */
  children: ReactNode;
}

/** The screen that the found and the lost form share. */
export function PostForm<Values extends FieldValues>({
  form,
  newPostTitle,
  isEdit,
  onSave,
  children,
}: PostFormProps<Values>): ReactElement {
  const {t} = useTranslation();
  const {hasUnsavedChanges, submitForm} = usePostSubmission(form, onSave);

  return (
    <Screen
      title={isEdit ? t('items.form.editTitle') : newPostTitle}
      footer={
        <AppButton
          label={t(isEdit ? 'common.save' : 'items.form.submit')}
          isBusy={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }>
      <FormProvider {...form}>{children}</FormProvider>
      <TermsDialog />
      <DiscardChangesGuard hasUnsavedChanges={hasUnsavedChanges} />
    </Screen>
  );
}
