import type {Language, MatchAlert} from '@gate-finder/common/api';
import {createI18n} from '../../i18n/createI18n';
import {formatItemGate, formatItemTitle} from '../../i18n/formatItem';
import type {LocalNotification} from '../../types/notifications';

/** One notification for all of `alerts`, which is newest first and not empty. */
export function createMatchNotification(
  alerts: MatchAlert[],
  language: Language | null,
): LocalNotification {
  const {t} = createI18n(language);
  const [bestAlert] = [...alerts].sort(
    (first, second) => second.score - first.score,
  );
  const {foundItem, lostItemId} = bestAlert;
  const isSingle = alerts.length === 1;

  return {
    id: `match-${bestAlert.id}`,
    title: isSingle
      ? t('items.matches.notificationTitle')
      : t('items.matches.newCount', {count: alerts.length}),
    body: `${formatItemTitle(t, foundItem)} · ${formatItemGate(t, foundItem)}`,
    channel: {id: 'matches', name: t('items.matches.channelName')},
    target: isSingle
      ? {type: 'foundItem', id: foundItem.id}
      : {type: 'lostItem', id: lostItemId},
  };
}
