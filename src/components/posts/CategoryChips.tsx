import {CATEGORIES, type Category} from '@gate-finder/common/api';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip, ChipRow} from '../Chip';
import {CategoryIcon} from './CategoryIcon';

interface CategoryChipsProps {
  category: Category | undefined;
  onSelect(category: Category): void;
}

export function CategoryChips({
  category,
  onSelect,
}: CategoryChipsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <ChipRow>
      {CATEGORIES.map(option => (
        <Chip
          key={option}
          label={t(`items.category.${option}`)}
          isSelected={option === category}
          leading={
            option === category ? undefined : (
              <CategoryIcon category={option} size={18} color="textSecondary" />
            )
          }
          onPress={() => onSelect(option)}
        />
      ))}
    </ChipRow>
  );
}
