import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FoundItemDetails} from '../components/feed/FoundItemDetails';
import {PublicItemPage} from '../components/feed/PublicItemPage';
import {Screen} from '../components/layout/Screen';
import {PostActions} from '../components/posts/PostActions';
import {PostStatus} from '../components/posts/PostStatus';
import {useOwnPost} from '../hooks/useOwnPosts';
import type {LocalFoundItem} from '../model/items/queuedPost';

/** A list passes its copy of the item. A notification has only the id. */
type FoundItemScreenProps = StaticScreenProps<{
  id: string;
  item?: LocalFoundItem;
}>;

export function FoundItemScreen({route}: FoundItemScreenProps): ReactElement {
  const {id, item} = route.params;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const ownPost = useOwnPost('found', id);

  if (!item?.isOwn) {
    return <PublicItemPage key={id} id={id} listedItem={item} />;
  }
  return (
    <Screen title={t('items.item.title')}>
      {ownPost && (
        <>
          <PostStatus post={ownPost} />
          <FoundItemDetails post={ownPost} />
          <PostActions post={ownPost} onDeleted={navigation.goBack} />
        </>
      )}
    </Screen>
  );
}
