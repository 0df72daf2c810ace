import {useState, type ReactElement} from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useServices} from '../../contexts/ServicesContext';
import type {Post} from '../../model/items/posts';
import type {Services} from '../../types/services';
import {colors} from '../../utils/theme';
import {CategoryIcon} from './CategoryIcon';

type PhotoSize = 'thumbnail' | 'full';

function getPhotoUri(
  {httpTransport, photoFiles}: Services,
  post: Post,
  size: PhotoSize,
): string | null {
  if (post.kind === 'lost' || post.item.status === 'removed') {
    return null;
  }
  return post.photoFileName
    ? photoFiles.getPhotoUri(post.photoFileName)
    : `${httpTransport.baseUrl}/photos/${post.item.photoId}?size=${size}`;
}

interface ItemPhotoProps {
  post: Post;
  /** A thumbnail is cropped to fill the frame. */
  size: PhotoSize;
  /** Without a label, the photo is decorative. */
  accessibilityLabel?: string;
  style: StyleProp<ViewStyle>;
}

/** Shows the category's icon until the photo has loaded, or when there is none. */
export function ItemPhoto({
  post,
  size,
  accessibilityLabel,
  style,
}: ItemPhotoProps): ReactElement {
  const uri = getPhotoUri(useServices(), post, size);
  const [loadedUri, setLoadedUri] = useState<string>();
  // A refresh replaces the item object, which makes a failed photo load again.
  const [failedItem, setFailedItem] = useState<Post['item']>();
  const hasFailed = post.item === failedItem;

  // Offline, the image cache may hold only the thumbnail that a list showed.
  if (hasFailed && size === 'full') {
    return (
      <ItemPhoto
        post={post}
        size="thumbnail"
        accessibilityLabel={accessibilityLabel}
        style={style}
      />
    );
  }
  return (
    <View style={[styles.frame, style]}>
      {uri !== loadedUri && (
        <CategoryIcon
          category={post.item.category}
          size={40}
          color="textSecondary"
        />
      )}
      {uri && !hasFailed && (
        <Image
          // A recycled list cell must not keep showing another item's photo.
          key={uri}
          accessible={accessibilityLabel !== undefined}
          accessibilityLabel={accessibilityLabel}
          source={{uri}}
          resizeMode={size === 'full' ? 'contain' : 'cover'}
          style={StyleSheet.absoluteFill}
          onLoad={() => setLoadedUri(uri)}
          onError={() => setFailedItem(post.item)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.header,
  },
});
