import {zodResolver} from '@hookform/resolvers/zod';
import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Banner} from '../components/Banner';
import {ProOffer} from '../components/paywall/ProOffer';
import {CategoryField} from '../components/postForm/CategoryField';
import {ColourField} from '../components/postForm/ColourField';
import {LostLocationFields} from '../components/postForm/LostLocationFields';
import {LostTimeField} from '../components/postForm/LostTimeField';
import {PostForm} from '../components/postForm/PostForm';
import {PostTextField} from '../components/postForm/PostTextField';
import {useDefaultMosqueId} from '../hooks/useDefaultMosqueId';
import {useIsPro} from '../hooks/useIsPro';
import {useOwnPost} from '../hooks/useOwnPosts';
import {useSaveLostPost} from '../hooks/useSaveLostPost';
import {lostFormSchema, type LostFormValues} from '../model/items/postForms';

/** With an `id`, the form edits that post. */
type LostPostScreenProps = StaticScreenProps<{id: string} | undefined>;

/** A free user sees the paywall here, and the form as soon as they have paid. */
export function LostPostScreen({route}: LostPostScreenProps): ReactElement {
  const {t} = useTranslation();
  const isPro = useIsPro();
  const mosqueId = useDefaultMosqueId();
  const editedItem = useOwnPost('lost', route.params?.id)?.item;
  const savePost = useSaveLostPost(editedItem);
  const form = useForm<LostFormValues>({
    resolver: zodResolver(lostFormSchema),
    mode: 'onChange',
    defaultValues: editedItem ?? {mosqueId, doorwayId: null, description: ''},
  });
  const {isDirty} = form.formState;

  // Input outlives a refused purchase: the post is then kept as a refused one.
  if (!isPro && !isDirty) {
    return <ProOffer />;
  }
  return (
    <PostForm
      form={form}
      newPostTitle={t('items.form.lostTitle')}
      isEdit={route.params !== undefined}
      onSave={savePost}>
      <Banner icon="bell" message={t('items.form.lostAdvice')} />
      <CategoryField />
      <ColourField />
      <LostLocationFields />
      <LostTimeField />
      <PostTextField name="description" />
    </PostForm>
  );
}
