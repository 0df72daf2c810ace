import {getDoorway} from '@gate-finder/common/gates';
import type {
  FoundFormValues,
  LostFormValues,
} from '../../model/items/postForms';
import {
  applyEdit,
  createQueuedFoundPost,
  createQueuedLostPost,
  markDeleted,
  updateQueuedPost,
  type LocalFoundItem,
  type PostEdit,
  type QueuedPost,
} from '../../model/items/queuedPost';
import {createObservable, type Observable} from '../../utils/observable';
import {getTimestamp} from '../../utils/timestamp';
import type {AccountDependencies} from '../account/accountDependencies';
import {createQueueWorker, type QueueWorker} from './queueWorker';
import {writeQueue} from './writeQueue';

/**
 * The only way to change the user's posts. Each promise resolves once the change
 * is stored, before it is sent, and rejects with nothing changed if that fails.
 */
export interface PostQueue extends Pick<QueueWorker, 'startWorker'> {
  /** The found item that was posted last in this launch. */
  latestFoundItem: Observable<LocalFoundItem | null>;
  enqueueFoundPost(values: FoundFormValues): Promise<void>;
  enqueueLostPost(values: LostFormValues): Promise<void>;
  editPost(id: string, edit: PostEdit): Promise<void>;
  deletePost(id: string): Promise<void>;
  /** Sends a refused post again, unchanged. */
  retryPost(id: string): Promise<void>;
  /** Returns a published post whose edit was refused to the server's version. */
  discardChanges(id: string): Promise<void>;
}

export function createPostQueue(dependencies: AccountDependencies): PostQueue {
  const {services, stores} = dependencies;
  const {startWorker, flushPostQueue} = createQueueWorker(dependencies);
  const latestFoundItem = createObservable<LocalFoundItem | null>(null);

  function createIdentity(): {id: string; createdAt: string} {
    return {
      id: services.idGenerator.createUuid(),
      createdAt: getTimestamp(services.clock),
    };
  }

  function createEntryForSentPost(id: string): QueuedPost {
    const foundItem = stores.ownFoundItems
      .getValue()
      .find(item => item.id === id);
    if (foundItem) {
      return createQueuedFoundPost(foundItem, 'confirmed');
    }
    const lostItem = stores.ownLostItems
      .getValue()
      .find(item => item.id === id);
    if (lostItem) {
      return createQueuedLostPost(lostItem, 'confirmed');
    }
    throw new Error(`Not one of the user's posts: id=${id}`);
  }

  async function enqueuePost(post: QueuedPost): Promise<void> {
    await writeQueue(dependencies, posts => [...posts, post]);
    flushPostQueue();
  }

  async function changePost(
    id: string,
    computePost: (post: QueuedPost) => QueuedPost | null,
  ): Promise<void> {
    await writeQueue(dependencies, posts => {
      const isQueued = posts.some(({item}) => item.id === id);
      return updateQueuedPost(
        isQueued ? posts : [...posts, createEntryForSentPost(id)],
        id,
        computePost,
      );
    });
    flushPostQueue();
  }

  return {
    startWorker,
    latestFoundItem,
    async enqueueFoundPost({photo, ...fields}) {
      const item: LocalFoundItem = {
        ...fields,
        ...createIdentity(),
        mosqueId: getDoorway(fields.doorwayId).mosqueId,
        photoId: null,
        status: 'waiting',
        isOwn: true,
      };
      await enqueuePost(createQueuedFoundPost(item, 'unsent', photo.fileName));
      latestFoundItem.setValue(item);
    },
    enqueueLostPost: fields =>
      enqueuePost(
        createQueuedLostPost(
          {
            ...fields,
            ...createIdentity(),
            status: 'open',
            matchCount: 0,
            unseenMatchCount: 0,
          },
          'unsent',
        ),
      ),
    editPost: (id, edit) => changePost(id, post => applyEdit(post, edit)),
    deletePost: id => changePost(id, markDeleted),
    retryPost: id => changePost(id, post => ({...post, refusalCode: null})),
    discardChanges: id => changePost(id, () => null),
  };
}
