import type {LostItem, MatchAlert} from '@gate-finder/common/api';
import {millisecondsInMinute} from 'date-fns/constants';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useMatches} from '../../hooks/useMatches';
import {useNowMs} from '../../hooks/useNowMs';
import {createFoundPost, createLostPost} from '../../model/items/posts';
import {Card} from '../Card';
import {EmptyState} from '../EmptyState';
import {AlertsOffBanner} from '../posts/AlertsOffBanner';
import {PostSummary} from '../posts/PostSummary';
import type {BadgeName} from '../posts/StatusBadge';
import {FoundCard} from './FoundCard';
import {PagedCardList} from './PagedCardList';

/** The score of a match at the lost item's gate or an adjacent one. */
const NEARBY_MATCH_SCORE = 1;

function listBadgeNames({seen, score}: MatchAlert): BadgeName[] {
  const badgeNames: BadgeName[] = seen ? [] : ['newMatch'];
  return score === NEARBY_MATCH_SCORE
    ? [...badgeNames, 'nearbyMatch']
    : badgeNames;
}

interface MatchListProps {
  lostItem: LostItem;
}

export function MatchList({lostItem}: MatchListProps): ReactElement {
  const {t} = useTranslation();
  const nowMs = useNowMs(millisecondsInMinute);
  const view = useMatches(lostItem.id, lostItem.matchCount, nowMs);

  return (
    <PagedCardList
      view={view}
      nowMs={nowMs}
      header={
        <>
          <Card>
            <PostSummary post={createLostPost(lostItem)} nowMs={nowMs} />
          </Card>
          <AlertsOffBanner />
        </>
      }
      emptyState={
        <EmptyState
          icon="search"
          title={t('items.matches.emptyTitle')}
          message={t('items.matches.emptyMessage')}
        />
      }
      getKey={alert => alert.id}
      renderCard={alert => (
        <FoundCard
          post={createFoundPost(alert.foundItem)}
          nowMs={nowMs}
          badgeNames={listBadgeNames(alert)}
        />
      )}
    />
  );
}
