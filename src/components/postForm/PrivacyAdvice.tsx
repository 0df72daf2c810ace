import type {Category} from '@gate-finder/common/api';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {FoundFormValues} from '../../model/items/postForms';
import {Banner} from '../Banner';

const CATEGORIES_WITH_PERSONAL_DATA: Category[] = [
  'document',
  'phone',
  'wallet',
];

export function PrivacyAdvice(): ReactElement | null {
  const {t} = useTranslation();
  const category = useWatch<FoundFormValues, 'category'>({name: 'category'});
  return CATEGORIES_WITH_PERSONAL_DATA.includes(category) ? (
    <Banner
      tone="warning"
      icon="shield"
      message={t('items.form.privacyAdvice')}
    />
  ) : null;
}
