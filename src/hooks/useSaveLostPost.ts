import type {LostItem} from '@gate-finder/common/api';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useLostAndFound} from '../contexts/LostAndFoundProvider';
import {useServices} from '../contexts/ServicesContext';
import {useShowMessage} from '../contexts/SnackbarContext';
import {getChangedFields} from '../model/items/changedFields';
import type {LostFormValues} from '../model/items/postForms';

/** Like `useSaveFoundPost`. A new post also asks for the notification permission. */
export function useSaveLostPost(
  editedItem?: LostItem,
): (values: LostFormValues) => Promise<void> {
  const {t} = useTranslation();
  const showMessage = useShowMessage();
  const {postQueue} = useLostAndFound();
  const {permissions} = useServices();
  const [initialItem] = useState(editedItem);

  return async values => {
    if (initialItem) {
      const changes = getChangedFields(values, initialItem);
      await postQueue.editPost(initialItem.id, {kind: 'lost', changes});
    } else {
      await postQueue.enqueueLostPost(values);
      // The list of matches reports any status but `granted`.
      await permissions
        .requestPermission('notifications')
        .catch(() => undefined);
      showMessage(t('items.form.lostSaved'));
    }
  };
}
