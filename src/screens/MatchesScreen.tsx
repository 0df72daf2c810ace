import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../components/AppButton';
import {EmptyState} from '../components/EmptyState';
import {MatchList} from '../components/feed/MatchList';
import {Screen} from '../components/layout/Screen';
import {useStores} from '../contexts/StoresContext';
import {useObservable} from '../hooks/useObservable';
import {useWatchedItems} from '../hooks/useWatchedItems';

type MatchesScreenProps = StaticScreenProps<{lostItemId: string}>;

export function MatchesScreen({route}: MatchesScreenProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const lostItem = useWatchedItems().find(
    ({id}) => id === route.params.lostItemId,
  );
  const {blockCount} = useObservable(useStores().hiddenItems);

  return (
    <Screen title={t('items.matches.title')} isScrollable={!lostItem}>
      {lostItem ? (
        // A block discards the loaded matches, which may be that poster's.
        <MatchList key={blockCount} lostItem={lostItem} />
      ) : (
        <EmptyState icon="checkCircle" title={t('items.matches.endedTitle')}>
          <AppButton
            variant="secondary"
            label={t('items.myPosts.title')}
            onPress={() => navigation.navigate('MyPosts')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
