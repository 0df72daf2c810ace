import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import {useSaveFlow} from '../../hooks/useSaveFlow';
import {parseGateLink, type GateLinkResult} from '../../model/gateLink';
import {AppButton} from '../AppButton';
import {AppDialog} from '../AppDialog';
import {GateCard} from './GateCard';
import {ReplaceGateDialog} from './ReplaceGateDialog';

/** Asks before it saves the gate of an opened link, and explains a link that fails. */
export function IncomingLinkDialog(): ReactElement {
  const {t} = useTranslation();
  const {links} = useServices();
  const saveFlow = useSaveFlow();
  const [link, setLink] = useState<GateLinkResult | null>(null);
  const closeDialog = (): void => setLink(null);

  useEffect(() => links.subscribe(url => setLink(parseGateLink(url))), [links]);

  if (link === null) {
    return <ReplaceGateDialog saveFlow={saveFlow} />;
  }
  if (link.kind !== 'gate') {
    return (
      <AppDialog
        title={t('gates.link.failedTitle')}
        message={t(`gates.link.${link.kind}`)}
        onDismiss={closeDialog}>
        <AppButton label={t('common.ok')} onPress={closeDialog} />
      </AppDialog>
    );
  }
  return (
    <AppDialog title={t('gates.link.saveTitle')} onDismiss={closeDialog}>
      <GateCard gate={link.gate} />
      <AppButton
        label={t('common.save')}
        onPress={() => {
          closeDialog();
          saveFlow.requestSave({gate: link.gate, method: 'link'});
        }}
      />
      <AppButton
        variant="secondary"
        label={t('common.cancel')}
        onPress={closeDialog}
      />
    </AppDialog>
  );
}
