import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {RefreshControl, StyleSheet, View} from 'react-native';
import type {ListView} from '../../hooks/usePagedList';
import {colors, spacing} from '../../utils/theme';
import {AppButton} from '../AppButton';
import {Banner} from '../Banner';
import {LoadingState} from '../LoadingState';
import {NO_SCROLL_ANCHOR} from '../noScrollAnchor';
import {ConnectionErrorState} from './ConnectionErrorState';
import {StaleListNotice} from './StaleListNotice';

interface PagedCardListProps<Item> {
  view: ListView<Item>;
  nowMs: number;
  header: ReactNode;
  emptyState: ReactElement;
  getKey(item: Item): string;
  renderCard(item: Item): ReactElement;
}

/** A server list with paging, pull to refresh, and its loading and offline states. */
export function PagedCardList<Item>({
  view,
  nowMs,
  header,
  emptyState,
  getKey,
  renderCard,
}: PagedCardListProps<Item>): ReactElement {
  const {t} = useTranslation();
  const {items, status, hasNextPage, refreshList, loadNextPage} = view;
  const [isPulled, setIsPulled] = useState(false);
  const listRef = useRef<FlashListRef<Item>>(null);

  // `refreshList` changes when another list is shown.
  useEffect(() => {
    listRef.current?.scrollToOffset({
      offset: 0,
      animated: false,
      skipFirstItemOffset: true,
    });
  }, [refreshList]);

  async function handlePull(): Promise<void> {
    setIsPulled(true);
    await refreshList();
    setIsPulled(false);
  }

  function renderEmptyList(): ReactElement {
    if (status === 'refreshing') {
      return <LoadingState />;
    }
    return status === 'refreshFailed' ? (
      <ConnectionErrorState onRetry={refreshList} />
    ) : (
      emptyState
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      extraData={nowMs}
      keyExtractor={getKey}
      renderItem={({item}) => renderCard(item)}
      // A modal in `header` receives its taps through this list.
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      contentContainerStyle={styles.list}
      refreshControl={
        <RefreshControl
          refreshing={isPulled}
          tintColor={colors.primary}
          onRefresh={handlePull}
        />
      }
      // FlashList calls it after every render, which would repeat a failure endlessly.
      onEndReached={status === 'idle' ? loadNextPage : undefined}
      ListHeaderComponent={
        <View style={styles.section}>
          {header}
          <StaleListNotice view={view} nowMs={nowMs} onRetry={handlePull} />
        </View>
      }
      ListEmptyComponent={renderEmptyList()}
      ListFooterComponent={
        hasNextPage ? (
          <View style={styles.section}>
            {status === 'loadMoreFailed' && (
              <Banner
                tone="warning"
                icon="offline"
                message={t('items.list.failedMessage')}
              />
            )}
            <AppButton
              variant="secondary"
              label={t('items.list.loadMore')}
              isBusy={status === 'loadingMore'}
              onPress={loadNextPage}
            />
          </View>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  list: {paddingHorizontal: spacing.md},
  section: {gap: 12, paddingBottom: 12},
});
