import {findDoorway} from '@gate-finder/common/gates';
import {millisecondsInMinute} from 'date-fns/constants';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useNowMs} from '../../hooks/useNowMs';
import {isolateUserText} from '../../i18n/bidi';
import {formatItemTitle} from '../../i18n/formatItem';
import {formatElapsedTime} from '../../i18n/formatMeasure';
import {createGate} from '../../model/gate';
import type {FoundPost} from '../../model/items/posts';
import {radii} from '../../utils/theme';
import {AppText} from '../AppText';
import {Banner} from '../Banner';
import {GateCard} from '../gates/GateCard';
import {ItemPhoto} from '../posts/ItemPhoto';

interface FoundItemDetailsProps {
  post: FoundPost;
}

export function FoundItemDetails({post}: FoundItemDetailsProps): ReactElement {
  const {t} = useTranslation();
  const nowMs = useNowMs(millisecondsInMinute);
  const {item} = post;
  const title = formatItemTitle(t, item);
  const time = formatElapsedTime(t, nowMs - Date.parse(item.createdAt));
  const doorway = findDoorway(item.doorwayId);

  return (
    <>
      <ItemPhoto
        post={post}
        size="full"
        accessibilityLabel={t('items.item.photo', {title})}
        style={styles.photo}
      />
      <View accessible>
        <AppText variant="subtitle">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('items.item.posted', {time})}
        </AppText>
      </View>
      {item.note !== '' && <AppText>{isolateUserText(item.note)}</AppText>}
      {doorway ? (
        <GateCard gate={createGate(doorway)} />
      ) : (
        <Banner tone="warning" message={t('items.item.unknownGate')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: {aspectRatio: 1.1, borderRadius: radii.lg},
});
