import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatItemGate, formatItemTitle} from '../../i18n/formatItem';
import {formatElapsedTime} from '../../i18n/formatMeasure';
import type {FoundPost} from '../../model/items/posts';
import {colors, radii, spacing} from '../../utils/theme';
import {AppText} from '../AppText';
import {ChipRow} from '../Chip';
import {ItemPhoto} from '../posts/ItemPhoto';
import {StatusBadge, type BadgeName} from '../posts/StatusBadge';
import {Touchable} from '../Touchable';

interface FoundCardProps {
  post: FoundPost;
  nowMs: number;
  /** Defaults to the state of a post that is not sent yet. */
  badgeNames?: BadgeName[];
}

export function FoundCard({
  post,
  nowMs,
  badgeNames = post.delivery === 'sent' ? [] : [post.delivery],
}: FoundCardProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {item} = post;
  const title = formatItemTitle(t, item);
  const age = formatElapsedTime(t, nowMs - Date.parse(item.createdAt));
  const caption = `${formatItemGate(t, item)} · ${age}`;
  const badgeLabels = badgeNames.map(name => t(`items.status.${name}`));

  return (
    <Touchable
      accessibilityLabel={[title, caption, ...badgeLabels].join(', ')}
      onPress={() => navigation.navigate('FoundItem', {id: item.id, item})}
      style={styles.card}>
      <View style={styles.photoArea}>
        <ItemPhoto
          post={post}
          size="thumbnail"
          style={StyleSheet.absoluteFill}
        />
        <ChipRow>
          {badgeNames.map(name => (
            <StatusBadge key={name} name={name} />
          ))}
        </ChipRow>
      </View>
      <View style={styles.captionBand}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    marginBottom: 12,
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  photoArea: {minHeight: 176, padding: 12},
  captionBand: {gap: 2, paddingHorizontal: spacing.md, paddingVertical: 12},
});
