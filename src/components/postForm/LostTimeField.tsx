import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import {usePostField} from '../../hooks/usePostField';
import {
  computeLostTime,
  LOST_TIME_PRESETS,
  type LostTimePreset,
} from '../../model/items/lostTime';
import {Chip, ChipRow} from '../Chip';
import {DateTimeField} from '../DateTimeField';

/** It has no default: "now" would hide every item found since the loss. */
export function LostTimeField(): ReactElement {
  const {t} = useTranslation();
  const {clock} = useServices();
  const {value, errorMessage, setValue} = usePostField('lostAt');
  const [selectedPreset, setSelectedPreset] = useState<LostTimePreset | null>(
    null,
  );

  function selectTime(time: Date, preset: LostTimePreset | null): void {
    setSelectedPreset(preset);
    setValue(time.toISOString());
  }

  return (
    <DateTimeField
      label={t('items.form.lostAtLabel')}
      hint={t('items.form.lostAtHint')}
      errorMessage={errorMessage}
      value={value ? new Date(value) : null}
      maximumDate={new Date(clock.getNowMs())}
      onChange={time => selectTime(time, null)}>
      <ChipRow>
        {LOST_TIME_PRESETS.map(preset => (
          <Chip
            key={preset}
            label={t(`items.form.lostAt.${preset}`)}
            isSelected={preset === selectedPreset}
            onPress={() =>
              selectTime(
                computeLostTime(preset, new Date(clock.getNowMs())),
                preset,
              )
            }
          />
        ))}
      </ChipRow>
    </DateTimeField>
  );
}
