import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useOpenServerPage} from '../../hooks/useOpenServerPage';
import {ListRow} from '../ListRow';
import {DeleteAccountDialog} from './DeleteAccountDialog';

export function AccountSettingsRows(): ReactElement {
  const {t} = useTranslation();
  const openServerPage = useOpenServerPage();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="shield"
        title={t('account.privacy')}
        onPress={() => openServerPage('privacy')}
      />
      <ListRow
        icon="document"
        title={t('account.terms')}
        onPress={() => openServerPage('terms')}
      />
      <ListRow
        icon="trash"
        isDestructive
        title={t('account.delete')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <DeleteAccountDialog onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
