import {useStores} from '../contexts/StoresContext';
import {listOwnPosts, type Post} from '../model/items/posts';
import {useObservable} from './useObservable';

/** The user's found and lost posts, newest first, with unsent changes applied. */
export function useOwnPosts(): Post[] {
  const {ownFoundItems, ownLostItems, postQueue} = useStores();
  return listOwnPosts(
    useObservable(ownFoundItems),
    useObservable(ownLostItems),
    useObservable(postQueue),
  );
}

export function useOwnPost<Kind extends Post['kind']>(
  kind: Kind,
  id: string | undefined,
): Extract<Post, {kind: Kind}> | undefined {
  return useOwnPosts().find(
    (post): post is Extract<Post, {kind: Kind}> =>
      post.kind === kind && post.item.id === id,
  );
}
