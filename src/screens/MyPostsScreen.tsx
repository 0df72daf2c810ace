import {StackActions, useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {millisecondsInMinute} from 'date-fns/constants';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppButton} from '../components/AppButton';
import {EmptyState} from '../components/EmptyState';
import {Screen} from '../components/layout/Screen';
import {NO_SCROLL_ANCHOR} from '../components/noScrollAnchor';
import {AlertsOffBanner} from '../components/posts/AlertsOffBanner';
import {OwnPostCard} from '../components/posts/OwnPostCard';
import {useLostAndFound} from '../contexts/LostAndFoundProvider';
import {useIsScreenVisible} from '../hooks/useIsScreenVisible';
import {useNowMs} from '../hooks/useNowMs';
import {useOwnPosts} from '../hooks/useOwnPosts';
import {spacing} from '../utils/theme';

/** Shows what the phone has stored, so it needs no loading or offline state. */
export function MyPostsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {refreshOwnPosts} = useLostAndFound();
  const isVisible = useIsScreenVisible();
  const nowMs = useNowMs(millisecondsInMinute);
  const posts = useOwnPosts();

  useEffect(() => {
    if (isVisible) {
      refreshOwnPosts();
    }
  }, [isVisible, refreshOwnPosts]);

  if (posts.length === 0) {
    return (
      <Screen title={t('items.myPosts.title')}>
        <EmptyState
          icon="list"
          title={t('items.myPosts.emptyTitle')}
          message={t('items.myPosts.emptyMessage')}>
          <AppButton
            icon="camera"
            label={t('items.feed.reportFound')}
            // Replaced, so that posting leads to the feed.
            onPress={() =>
              navigation.dispatch(StackActions.replace('FoundPost'))
            }
          />
          <AppButton
            variant="secondary"
            icon="bell"
            label={t('items.feed.reportLost')}
            onPress={() => navigation.navigate('LostPost')}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen title={t('items.myPosts.title')} isScrollable={false}>
      <FlashList
        data={posts}
        extraData={nowMs}
        keyExtractor={post => post.item.id}
        renderItem={({item: post}) => <OwnPostCard post={post} nowMs={nowMs} />}
        maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.header}>
            {posts.some(({item}) => item.status === 'open') && (
              <AlertsOffBanner />
            )}
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {paddingHorizontal: spacing.md},
  header: {paddingBottom: spacing.sm},
});
