import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useWatchedItems} from '../../hooks/useWatchedItems';
import {isolateUserText} from '../../i18n/bidi';
import type {Post} from '../../model/items/posts';
import {spacing} from '../../utils/theme';
import {AppButton} from '../AppButton';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {PostActions} from './PostActions';
import {PostStatus} from './PostStatus';
import {PostSummary} from './PostSummary';

interface OwnPostCardProps {
  post: Post;
  nowMs: number;
}

export function OwnPostCard({post, nowMs}: OwnPostCardProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const watchedItem = useWatchedItems().find(({id}) => id === post.item.id);
  const text = post.kind === 'found' ? post.item.note : post.item.description;

  return (
    <Card style={styles.card}>
      <PostSummary post={post} nowMs={nowMs} />
      {text !== '' && <AppText>{isolateUserText(text)}</AppText>}
      <PostStatus post={post} />
      {watchedItem && (
        <AppButton
          variant={watchedItem.matchCount > 0 ? 'primary' : 'secondary'}
          label={t('items.matches.show', {matchCount: watchedItem.matchCount})}
          onPress={() =>
            navigation.navigate('Matches', {lostItemId: watchedItem.id})
          }
        />
      )}
      {/* The key closes an open dialog when the list recycles this cell. */}
      <PostActions key={post.item.id} post={post} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {marginBottom: spacing.md},
});
