import {useTranslation} from 'react-i18next';
import {useServices} from '../contexts/ServicesContext';
import {useShowMessage} from '../contexts/SnackbarContext';
import {isolateLeftToRight} from '../i18n/bidi';

interface ExternalActions {
  openSettings(): void;
  openWebPage(url: string): void;
  /** `phoneNumber` holds Western digits and an optional leading plus sign. */
  callPhoneNumber(phoneNumber: string): void;
}

/** Actions that leave the app. Each shows a message when the phone refuses it. */
export function useOpenExternal(): ExternalActions {
  const {t} = useTranslation();
  const {links, permissions} = useServices();
  const showMessage = useShowMessage();

  return {
    openSettings() {
      permissions
        .openSettings()
        .catch(() => showMessage(t('common.openFailed')));
    },
    openWebPage(url) {
      links.openUrl(url).catch(() => showMessage(t('common.openFailed')));
    },
    callPhoneNumber(phoneNumber) {
      links.openUrl(`tel:${phoneNumber}`).catch(() =>
        showMessage(
          t('common.callFailed', {
            phoneNumber: isolateLeftToRight(phoneNumber),
          }),
        ),
      );
    },
  };
}
