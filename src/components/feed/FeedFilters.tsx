import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatItemGate} from '../../i18n/formatItem';
import type {FeedFilter} from '../../model/items/feed';
import {AppButton} from '../AppButton';
import {AppDialog} from '../AppDialog';
import {Chip} from '../Chip';
import {MosqueChips} from '../gates/MosqueChips';
import {Icon} from '../Icon';
import {CategoryChips} from '../posts/CategoryChips';
import {GateChooser} from '../posts/GateChooser';

interface FeedFiltersProps {
  filter: FeedFilter;
  onChange(filter: FeedFilter): void;
}

export function FeedFilters({
  filter,
  onChange,
}: FeedFiltersProps): ReactElement {
  const {t} = useTranslation();
  const [openChooser, setOpenChooser] = useState<'gate' | 'category' | null>(
    null,
  );
  const {doorwayId, category} = filter;
  const chevron = <Icon name="chevronDown" size={18} color="textSecondary" />;

  function selectCategory(newCategory: FeedFilter['category']): void {
    setOpenChooser(null);
    onChange({...filter, category: newCategory});
  }

  return (
    <>
      <MosqueChips
        mosqueId={filter.mosqueId}
        onSelect={mosqueId => onChange({mosqueId, category})}>
        <Chip
          role="button"
          label={
            doorwayId ? formatItemGate(t, filter) : t('items.feed.anyGate')
          }
          isSelected={doorwayId !== undefined}
          leading={doorwayId ? undefined : chevron}
          onPress={() => setOpenChooser('gate')}
        />
        <Chip
          role="button"
          label={t(
            category ? `items.category.${category}` : 'items.feed.anyCategory',
          )}
          isSelected={category !== undefined}
          leading={category ? undefined : chevron}
          onPress={() => setOpenChooser('category')}
        />
      </MosqueChips>
      {openChooser === 'gate' && (
        <GateChooser
          initialMosqueId={filter.mosqueId}
          noGateLabel={t('items.feed.anyGate')}
          onSelect={(mosqueId, doorway) =>
            onChange({mosqueId, doorwayId: doorway?.id, category})
          }
          onClose={() => setOpenChooser(null)}
        />
      )}
      {openChooser === 'category' && (
        <AppDialog
          title={t('items.form.categoryLabel')}
          onDismiss={() => setOpenChooser(null)}>
          <CategoryChips category={category} onSelect={selectCategory} />
          <AppButton
            variant="secondary"
            label={t('items.feed.anyCategory')}
            onPress={() => selectCategory(undefined)}
          />
        </AppDialog>
      )}
    </>
  );
}
