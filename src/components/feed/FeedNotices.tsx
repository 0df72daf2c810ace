import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useOwnPosts} from '../../hooks/useOwnPosts';
import {useWatchedItems} from '../../hooks/useWatchedItems';
import {formatItemTitle} from '../../i18n/formatItem';
import {AppButton} from '../AppButton';
import {ListRow} from '../ListRow';

/** Links to what needs the user's attention: new matches and refused posts. */
export function FeedNotices(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const matchedItems = useWatchedItems().filter(
    item => item.unseenMatchCount > 0,
  );
  const hasRefusedPost = useOwnPosts().some(
    ({delivery}) => delivery === 'refused',
  );

  return (
    <>
      {matchedItems.map(item => (
        <AppButton
          key={item.id}
          icon="bell"
          label={`${t('items.matches.newCount', {count: item.unseenMatchCount})}: ${formatItemTitle(t, item)}`}
          onPress={() => navigation.navigate('Matches', {lostItemId: item.id})}
        />
      ))}
      {hasRefusedPost && (
        <ListRow
          icon="alert"
          isDestructive
          title={t('items.feed.refusedNotice')}
          description={t('items.feed.refusedAdvice')}
          onPress={() => navigation.navigate('MyPosts')}
        />
      )}
    </>
  );
}
