import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FLOORS, type Floor} from '../../model/savedGates';
import {Chip, ChipRow} from '../Chip';
import {FormField} from '../FormField';

interface FloorFieldProps {
  floor: Floor | null;
  onChange(floor: Floor | null): void;
}

/** Pressing the selected floor again clears it. */
export function FloorField({floor, onChange}: FloorFieldProps): ReactElement {
  const {t} = useTranslation();
  return (
    <FormField label={t('gates.floorLabel')}>
      <ChipRow>
        {FLOORS.map(option => (
          <Chip
            key={option}
            label={t(`gates.floor.${option}`)}
            isSelected={option === floor}
            onPress={() => onChange(option === floor ? null : option)}
          />
        ))}
      </ChipRow>
    </FormField>
  );
}
