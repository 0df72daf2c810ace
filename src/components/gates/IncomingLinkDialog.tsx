import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useIncomingLink} from '../../hooks/useIncomingLink';
import {useSaveFlow} from '../../hooks/useSaveFlow';
import {AppButton} from '../AppButton';
import {AppDialog} from '../AppDialog';
import {ReplaceGateDialog} from './ReplaceGateDialog';
import {SaveGateDialog} from './SaveGateDialog';

/** Asks before it saves the gate of an opened link, and explains a link that fails. */
export function IncomingLinkDialog(): ReactElement {
  const {t} = useTranslation();
  const {link, dismissLink} = useIncomingLink();
  const saveFlow = useSaveFlow();

  if (link === null) {
    return <ReplaceGateDialog saveFlow={saveFlow} />;
  }
  if (link.kind !== 'gate') {
    return (
      <AppDialog
        title={t('gates.link.failedTitle')}
        message={t(`gates.link.${link.kind}`)}
        onDismiss={dismissLink}>
        <AppButton label={t('common.ok')} onPress={dismissLink} />
      </AppDialog>
    );
  }
  return (
    <SaveGateDialog
      title={t('gates.link.saveTitle')}
      gate={link.gate}
      onSave={() => {
        dismissLink();
        saveFlow.requestSave({gate: link.gate, method: 'link'});
      }}
      onCancel={dismissLink}
    />
  );
}
