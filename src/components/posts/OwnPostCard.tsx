import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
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
  const text = post.kind === 'found' ? post.item.note : post.item.description;

  return (
    <Card style={styles.card}>
      <PostSummary post={post} nowMs={nowMs} />
      {text !== '' && <AppText>{isolateUserText(text)}</AppText>}
      <PostStatus post={post} />
      {post.kind === 'lost' &&
        post.isPublished &&
        post.item.status === 'open' && (
          <AppButton
            variant={post.item.matchCount > 0 ? 'primary' : 'secondary'}
            label={t('items.matches.show', {matchCount: post.item.matchCount})}
            onPress={() =>
              navigation.navigate('Matches', {lostItemId: post.item.id})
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
