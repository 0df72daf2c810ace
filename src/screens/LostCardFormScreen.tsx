import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../components/AppButton';
import {AppText} from '../components/AppText';
import {DiscardChangesGuard} from '../components/DiscardChangesGuard';
import {Screen} from '../components/layout/Screen';
import {TextField} from '../components/TextField';
import {useStores} from '../contexts/StoresContext';
import {useFormExit} from '../hooks/useFormExit';
import {useTryWrite} from '../hooks/useTryWrite';
import {formatContactHint} from '../i18n/formatLostCard';
import {
  lostCardFormSchema,
  MAX_LOST_CARD_FIELD_LENGTH,
  type LostCard,
} from '../model/lostCard';

export function LostCardFormScreen(): ReactElement {
  const {t} = useTranslation();
  const {lostCard} = useStores();
  const tryWrite = useTryWrite();
  const {control, formState, handleSubmit} = useForm({
    resolver: zodResolver(lostCardFormSchema),
    mode: 'onChange',
    defaultValues: lostCard.getValue(),
  });
  const {hasUnsavedChanges, closeForm} = useFormExit(formState.isDirty);
  const tooLongMessage = t('paid.textTooLong', {
    limit: MAX_LOST_CARD_FIELD_LENGTH,
  });

  async function saveDetails(details: LostCard): Promise<void> {
    if (await tryWrite(lostCard.updateValue(() => details))) {
      closeForm();
    }
  }

  return (
    <Screen
      title={t('paid.lostCard.formTitle')}
      footer={
        <AppButton
          label={t('common.save')}
          onPress={handleSubmit(saveDetails)}
        />
      }>
      <Controller
        control={control}
        name="leaderContact"
        render={({field, fieldState}) => (
          <TextField
            label={t('paid.lostCard.leaderContact')}
            hint={formatContactHint(t, field.value)}
            value={field.value}
            autoCorrect={false}
            autoCapitalize="words"
            errorMessage={fieldState.error && tooLongMessage}
            onChangeText={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="hotel"
        render={({field, fieldState}) => (
          <TextField
            label={t('paid.lostCard.hotel')}
            hint={t('paid.lostCard.hotelHint')}
            value={field.value}
            autoCorrect={false}
            autoCapitalize="words"
            errorMessage={fieldState.error && tooLongMessage}
            onChangeText={field.onChange}
          />
        )}
      />
      <AppText color="textSecondary">{t('paid.lostCard.privacy')}</AppText>
      <DiscardChangesGuard hasUnsavedChanges={hasUnsavedChanges} />
    </Screen>
  );
}
