import {useRef} from 'react';
import type {FieldErrors, FieldValues, UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useServices} from '../contexts/ServicesContext';
import {useShowMessage} from '../contexts/SnackbarContext';
import {formatPostError} from '../i18n/formatItem';
import {useFormExit} from './useFormExit';
import {useTryWrite} from './useTryWrite';

interface PostSubmission {
  hasUnsavedChanges: boolean;
  submitForm(): Promise<void>;
}

/** Validates, saves, and closes the form. A failed save keeps it open. */
export function usePostSubmission<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  savePost: (values: Values) => Promise<void>,
): PostSubmission {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const showMessage = useShowMessage();
  const tryWrite = useTryWrite();
  const {hasUnsavedChanges, closeForm} = useFormExit(
    Object.keys(form.formState.dirtyFields).length > 0,
  );
  /** Stops a second tap from queueing a second post. */
  const isSaveStarted = useRef(false);

  async function saveValues(values: Values): Promise<void> {
    if (isSaveStarted.current) {
      return;
    }
    isSaveStarted.current = true;
    if (await tryWrite(savePost(values))) {
      haptics.triggerSuccess();
      closeForm();
    } else {
      isSaveStarted.current = false;
    }
  }

  /** The invalid field may be scrolled out of view. */
  function showFirstError(errors: FieldErrors): void {
    const [firstError] = Object.values(errors);
    showMessage(formatPostError(t, String(firstError?.message)));
  }

  return {
    hasUnsavedChanges,
    submitForm: form.handleSubmit(saveValues, showFirstError),
  };
}
