import {useRef, useState} from 'react';
import type {FieldErrors, FieldValues, UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useServices} from '../contexts/ServicesContext';
import {useShowMessage} from '../contexts/SnackbarContext';
import {useStores} from '../contexts/StoresContext';
import {formatPostError} from '../i18n/formatItem';
import {getTimestamp} from '../utils/timestamp';
import {useFormExit} from './useFormExit';
import {useTryWrite} from './useTryWrite';

interface PostSubmission {
  hasUnsavedChanges: boolean;
  /** True while a valid first post waits for the terms to be accepted. */
  isAskingForTerms: boolean;
  submitForm(): Promise<void>;
  acceptTerms(): Promise<void>;
  declineTerms(): void;
}

/** Validates, asks for the terms once, saves, and closes the form. A failed save keeps it open. */
export function usePostSubmission<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  savePost: (values: Values) => Promise<void>,
): PostSubmission {
  const {t} = useTranslation();
  const {clock, haptics} = useServices();
  const {termsAcceptedAt} = useStores();
  const showMessage = useShowMessage();
  const tryWrite = useTryWrite();
  const {hasUnsavedChanges, closeForm} = useFormExit(
    Object.keys(form.formState.dirtyFields).length > 0,
  );
  const [isAskingForTerms, setIsAskingForTerms] = useState(false);
  /** Stops a second tap from queueing a second post. */
  const isSaveStarted = useRef(false);

  async function saveValues(values: Values): Promise<void> {
    if (termsAcceptedAt.getValue() === null) {
      setIsAskingForTerms(true);
      return;
    }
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

  const submitForm = form.handleSubmit(saveValues, showFirstError);

  return {
    hasUnsavedChanges,
    isAskingForTerms,
    submitForm,
    async acceptTerms() {
      setIsAskingForTerms(false);
      if (
        await tryWrite(termsAcceptedAt.updateValue(() => getTimestamp(clock)))
      ) {
        await submitForm();
      }
    },
    declineTerms: () => setIsAskingForTerms(false),
  };
}
