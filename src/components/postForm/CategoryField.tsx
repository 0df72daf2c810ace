import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePostField} from '../../hooks/usePostField';
import {FormField} from '../FormField';
import {CategoryChips} from '../posts/CategoryChips';

export function CategoryField(): ReactElement {
  const {t} = useTranslation();
  const {value, errorMessage, setValue} = usePostField('category');
  return (
    <FormField
      label={t('items.form.categoryLabel')}
      errorMessage={errorMessage}>
      <CategoryChips category={value} onSelect={setValue} />
    </FormField>
  );
}
