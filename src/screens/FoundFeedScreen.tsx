import {useNavigation} from '@react-navigation/native';
import {millisecondsInMinute} from 'date-fns/constants';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {AppButton} from '../components/AppButton';
import {EmptyState} from '../components/EmptyState';
import {FeedFilters} from '../components/feed/FeedFilters';
import {FeedNotices} from '../components/feed/FeedNotices';
import {FoundCard} from '../components/feed/FoundCard';
import {PagedCardList} from '../components/feed/PagedCardList';
import {Screen} from '../components/layout/Screen';
import {useFeed} from '../hooks/useFeed';
import {useFeedFilter} from '../hooks/useFeedFilter';
import {useNowMs} from '../hooks/useNowMs';

/** On a shorter screen, relative to its text, a fixed button leaves no room for the list. */
const MIN_FIXED_FOOTER_HEIGHT_DP = 400;

export function FoundFeedScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const nowMs = useNowMs(millisecondsInMinute);
  const [filter, setFilter] = useFeedFilter();
  const view = useFeed(filter, nowMs);
  const {height, fontScale} = useWindowDimensions();
  const isFooterFixed = height / fontScale >= MIN_FIXED_FOOTER_HEIGHT_DP;
  const reportButton = (
    <AppButton
      icon="camera"
      label={t('items.feed.reportFound')}
      onPress={() => navigation.navigate('FoundPost')}
    />
  );

  return (
    <Screen
      title={t('items.feed.title')}
      isTab
      isScrollable={false}
      headerAction={
        <AppButton
          variant="link"
          label={t('items.myPosts.title')}
          onPress={() => navigation.navigate('MyPosts')}
        />
      }
      footer={isFooterFixed && reportButton}>
      <PagedCardList
        view={view}
        nowMs={nowMs}
        header={
          <>
            <FeedNotices />
            {!isFooterFixed && reportButton}
            <FeedFilters filter={filter} onChange={setFilter} />
            <AppButton
              variant="secondary"
              icon="bell"
              label={t('items.feed.reportLost')}
              onPress={() => navigation.navigate('LostPost')}
            />
          </>
        }
        emptyState={
          <EmptyState
            icon="foundItems"
            title={t('items.feed.emptyTitle')}
            message={t('items.feed.emptyMessage')}>
            {(filter.doorwayId || filter.category) && (
              <AppButton
                variant="secondary"
                label={t('items.feed.clearFilters')}
                onPress={() => setFilter({mosqueId: filter.mosqueId})}
              />
            )}
          </EmptyState>
        }
        getKey={post => post.item.id}
        renderCard={post => <FoundCard post={post} nowMs={nowMs} />}
      />
    </Screen>
  );
}
