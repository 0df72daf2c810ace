import {MOSQUE_IDS, type MosqueId} from '@gate-finder/common/gates';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip, ChipRow} from '../Chip';

interface MosqueChipsProps {
  mosqueId: MosqueId;
  onSelect(mosqueId: MosqueId): void;
  /** Further chips for the same row. */
  children?: ReactNode;
}

export function MosqueChips({
  mosqueId,
  onSelect,
  children,
}: MosqueChipsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <ChipRow>
      {MOSQUE_IDS.map(id => (
        <Chip
          key={id}
          label={t(`gates.city.${id}`)}
          isSelected={id === mosqueId}
          onPress={() => onSelect(id)}
        />
      ))}
      {children}
    </ChipRow>
  );
}
