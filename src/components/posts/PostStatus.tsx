import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatPostError} from '../../i18n/formatItem';
import type {Post} from '../../model/items/posts';
import {AppText} from '../AppText';
import {ChipRow} from '../Chip';
import {StatusBadge} from './StatusBadge';

interface PostStatusProps {
  post: Post;
}

/** An own post's status, and why it is not sent yet. */
export function PostStatus({post}: PostStatusProps): ReactElement {
  const {t} = useTranslation();
  const {delivery, isPublished, item, refusalCode} = post;
  return (
    <>
      <ChipRow>
        {delivery !== 'sent' && <StatusBadge name={delivery} />}
        {isPublished && delivery !== 'refused' && (
          <StatusBadge name={item.status} />
        )}
      </ChipRow>
      {delivery === 'queued' && (
        <AppText variant="caption" color="textSecondary">
          {t('items.myPosts.queuedMessage')}
        </AppText>
      )}
      {refusalCode !== null && (
        <AppText role="alert" color="error">
          {formatPostError(t, refusalCode)}
        </AppText>
      )}
    </>
  );
}
