import {getDoorway} from '@gate-finder/common/gates';
import {useState} from 'react';
import {useLostAndFound} from '../contexts/LostAndFoundProvider';
import {getChangedFields} from '../model/items/changedFields';
import type {FoundFormValues} from '../model/items/postForms';
import type {LocalFoundItem} from '../model/items/queuedPost';

/**
 * Returns a function that queues a new post, or an edit of `editedItem`. An edit
 * holds only the fields changed since the form opened, and never a status.
 */
export function useSaveFoundPost(
  editedItem?: LocalFoundItem,
): (values: FoundFormValues) => Promise<void> {
  const {postQueue} = useLostAndFound();
  const [initialItem] = useState(editedItem);

  return values => {
    if (!initialItem) {
      return postQueue.enqueueFoundPost(values);
    }
    const {photo, ...fields} = values;
    const {mosqueId} = getDoorway(fields.doorwayId);
    return postQueue.editPost(initialItem.id, {
      kind: 'found',
      changes: getChangedFields({...fields, mosqueId}, initialItem),
      photoFileName: photo.fileName,
    });
  };
}
