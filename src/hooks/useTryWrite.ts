import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useShowMessage} from '../contexts/SnackbarContext';

type TryWrite = (pendingWrite: Promise<unknown>) => Promise<boolean>;

/** Returns a function that awaits a write, shows a failure, and reports success. */
export function useTryWrite(): TryWrite {
  const {t} = useTranslation();
  const showMessage = useShowMessage();

  return useCallback(
    async pendingWrite => {
      try {
        await pendingWrite;
        return true;
      } catch {
        showMessage(t('common.writeFailed'));
        return false;
      }
    },
    [showMessage, t],
  );
}
