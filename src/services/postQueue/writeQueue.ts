import {updateQueuedPost, type QueuedPost} from '../../model/items/queuedPost';
import type {AccountDependencies} from '../account/accountDependencies';
import {deleteUnusedPostPhotos, listQueuedPhotos} from './postPhotos';

/** Stores the queue, then deletes the photo files that left it. */
export async function writeQueue(
  dependencies: AccountDependencies,
  computePosts: (posts: QueuedPost[]) => QueuedPost[],
): Promise<void> {
  const previousFileNames = listQueuedPhotos(dependencies.stores);
  await dependencies.stores.postQueue.updateValue(computePosts);
  await deleteUnusedPostPhotos(dependencies, previousFileNames);
}

/** `computePost` receives the post's current state, and is skipped if the post is gone. */
export function writeQueuedPost<Post extends QueuedPost>(
  dependencies: AccountDependencies,
  post: Post,
  computePost: (currentPost: Post) => Post | null,
): Promise<void> {
  return writeQueue(dependencies, posts =>
    // A post's `kind` never changes.
    updateQueuedPost(posts, post.item.id, current =>
      computePost(current as Post),
    ),
  );
}
