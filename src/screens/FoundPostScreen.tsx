import {findDoorway} from '@gate-finder/common/gates';
import {zodResolver} from '@hookform/resolvers/zod';
import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Banner} from '../components/Banner';
import {CategoryField} from '../components/postForm/CategoryField';
import {ColourField} from '../components/postForm/ColourField';
import {FoundGateField} from '../components/postForm/FoundGateField';
import {PhotoField} from '../components/postForm/PhotoField';
import {PostForm} from '../components/postForm/PostForm';
import {PostTextField} from '../components/postForm/PostTextField';
import {PrivacyAdvice} from '../components/postForm/PrivacyAdvice';
import {useOwnPost} from '../hooks/useOwnPosts';
import {useSaveFoundPost} from '../hooks/useSaveFoundPost';
import {
  foundFormSchema,
  KEPT_PHOTO,
  NO_PHOTO,
  type FoundFormValues,
} from '../model/items/postForms';

/** With an `id`, the form edits that post. */
type FoundPostScreenProps = StaticScreenProps<{id: string} | undefined>;

export function FoundPostScreen({route}: FoundPostScreenProps): ReactElement {
  const {t} = useTranslation();
  const isEdit = route.params !== undefined;
  const editedPost = useOwnPost('found', route.params?.id);
  const savePost = useSaveFoundPost(editedPost?.item);
  const form = useForm<FoundFormValues>({
    resolver: zodResolver(foundFormSchema),
    mode: 'onChange',
    defaultValues: editedPost
      ? {
          ...editedPost.item,
          photo: KEPT_PHOTO,
          // A newer server may name a doorway that this app's dataset lacks.
          doorwayId: findDoorway(editedPost.item.doorwayId)?.id,
        }
      : {photo: NO_PHOTO, note: ''},
  });

  return (
    <PostForm
      form={form}
      newPostTitle={t('items.form.foundTitle')}
      isEdit={isEdit}
      onSave={savePost}>
      {!isEdit && <Banner message={t('items.form.guardAdvice')} />}
      <PhotoField editedPost={editedPost} />
      <FoundGateField isEdit={isEdit} />
      <CategoryField />
      <PrivacyAdvice />
      <ColourField />
      <PostTextField name="note" />
    </PostForm>
  );
}
