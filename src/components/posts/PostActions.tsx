import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useLostAndFound} from '../../contexts/LostAndFoundProvider';
import {useTryWrite} from '../../hooks/useTryWrite';
import {formatItemTitle} from '../../i18n/formatItem';
import type {Post} from '../../model/items/posts';
import {AppButton} from '../AppButton';
import {ButtonRow} from '../ButtonRow';
import {ConfirmDialog} from '../ConfirmDialog';

/** The change that each status offers. */
const STATUS_ACTIONS = {
  waiting: {
    name: 'markReturned',
    edit: {kind: 'found', changes: {status: 'returned'}},
  },
  returned: {
    name: 'markWaiting',
    edit: {kind: 'found', changes: {status: 'waiting'}},
  },
  removed: null,
  open: {
    name: 'markResolved',
    edit: {kind: 'lost', changes: {status: 'found'}},
  },
  found: {name: 'reopen', edit: {kind: 'lost', changes: {status: 'open'}}},
  closed: {name: 'reopen', edit: {kind: 'lost', changes: {status: 'open'}}},
} as const;

interface PostActionsProps {
  post: Post;
  onDeleted?(): void;
}

export function PostActions({post, onDeleted}: PostActionsProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {postQueue} = useLostAndFound();
  const tryWrite = useTryWrite();
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  const {id, status} = post.item;
  const statusAction = STATUS_ACTIONS[status];
  const isRefused = post.delivery === 'refused';

  async function deletePost(): Promise<void> {
    setIsDeleteDialogOpen(false);
    if (await tryWrite(postQueue.deletePost(id))) {
      onDeleted?.();
    }
  }

  return (
    <>
      {isRefused && (
        <AppButton
          variant="secondary"
          label={t('common.retry')}
          onPress={() => tryWrite(postQueue.retryPost(id))}
        />
      )}
      {isRefused && post.isPublished && (
        <AppButton
          variant="secondary"
          label={t('items.myPosts.discardChanges')}
          onPress={() => tryWrite(postQueue.discardChanges(id))}
        />
      )}
      {!isRefused && statusAction && (
        <AppButton
          variant="secondary"
          label={t(`items.myPosts.${statusAction.name}`)}
          onPress={() => tryWrite(postQueue.editPost(id, statusAction.edit))}
        />
      )}
      <ButtonRow>
        {status !== 'removed' && (
          <AppButton
            variant="secondary"
            icon="edit"
            label={t('common.edit')}
            onPress={() =>
              navigation.navigate(
                post.kind === 'found' ? 'FoundPost' : 'LostPost',
                {id},
              )
            }
          />
        )}
        <AppButton
          variant="danger"
          icon="trash"
          label={t('common.delete')}
          onPress={() => setIsDeleteDialogOpen(true)}
        />
      </ButtonRow>
      {isDeleteDialogOpen && (
        <ConfirmDialog
          title={t('items.myPosts.deleteTitle')}
          message={t('items.myPosts.deleteMessage', {
            title: formatItemTitle(t, post.item),
          })}
          confirmLabel={t('items.myPosts.deleteConfirm')}
          isDestructive
          onConfirm={deletePost}
          onCancel={() => setIsDeleteDialogOpen(false)}
        />
      )}
    </>
  );
}
