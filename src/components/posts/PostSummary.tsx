import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatItemGate, formatItemTitle} from '../../i18n/formatItem';
import {formatElapsedTime} from '../../i18n/formatMeasure';
import type {Post} from '../../model/items/posts';
import {radii} from '../../utils/theme';
import {AppText} from '../AppText';
import {ItemPhoto} from './ItemPhoto';

/** The texts share their row with the photo, where a larger word would not fit. */
const MAX_FONT_SCALE = 1.4;

interface PostSummaryProps {
  post: Post;
  nowMs: number;
}

export function PostSummary({post, nowMs}: PostSummaryProps): ReactElement {
  const {t} = useTranslation();
  const age = formatElapsedTime(t, nowMs - Date.parse(post.item.createdAt));
  const captions = [
    formatItemGate(t, post.item),
    `${t(`items.myPosts.kind.${post.kind}`)} · ${age}`,
  ];

  return (
    <View accessible style={styles.row}>
      <ItemPhoto post={post} size="thumbnail" style={styles.photo} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatItemTitle(t, post.item)}
        </AppText>
        {captions.map(caption => (
          <AppText
            key={caption}
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {caption}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  photo: {width: 72, height: 72, borderRadius: radii.md},
  texts: {flex: 1},
});
