import {findDoorway} from '@gate-finder/common/gates';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFoundItem} from '../../hooks/useFoundItem';
import {createGate} from '../../model/gate';
import {createFoundPost} from '../../model/items/posts';
import type {LocalFoundItem} from '../../model/items/queuedPost';
import {AppButton} from '../AppButton';
import {AppText} from '../AppText';
import {Banner} from '../Banner';
import {EmptyState} from '../EmptyState';
import {Screen} from '../layout/Screen';
import {LoadingState} from '../LoadingState';
import {ConnectionErrorState} from './ConnectionErrorState';
import {FoundItemDetails} from './FoundItemDetails';
import {ModerationActions} from './ModerationActions';

interface PublicItemPageProps {
  id: string;
  listedItem?: LocalFoundItem;
}

/** Another user's found item. */
export function PublicItemPage({
  id,
  listedItem,
}: PublicItemPageProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {item, hasFailed, fetchItem} = useFoundItem(id, listedItem);
  const title = t('items.item.title');

  if (item === undefined) {
    return (
      <Screen title={title}>
        {hasFailed ? (
          <ConnectionErrorState onRetry={fetchItem} />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }
  if (item === null) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="foundItems"
          title={t('items.item.goneTitle')}
          message={t('items.item.goneMessage')}
        />
      </Screen>
    );
  }

  const holdingDoorway =
    item.status === 'waiting' && findDoorway(item.doorwayId);
  return (
    <Screen
      title={title}
      footer={
        holdingDoorway && (
          <AppButton
            icon="compass"
            label={t('items.item.guide')}
            onPress={() =>
              navigation.navigate('Dial', {gate: createGate(holdingDoorway)})
            }
          />
        )
      }>
      {item.status === 'returned' && (
        <Banner icon="checkCircle" message={t('items.item.returnedMessage')} />
      )}
      {hasFailed && (
        <Banner
          tone="warning"
          icon="offline"
          message={t('items.item.staleMessage')}
        />
      )}
      <FoundItemDetails post={createFoundPost(item)} />
      {holdingDoorway && (
        <AppText color="textSecondary">{t('items.item.askGuard')}</AppText>
      )}
      <ModerationActions itemId={id} />
    </Screen>
  );
}
