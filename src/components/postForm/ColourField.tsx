import {COLOURS, type Colour} from '@gate-finder/common/api';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {usePostField} from '../../hooks/usePostField';
import {colors, radii} from '../../utils/theme';
import {Chip, ChipRow} from '../Chip';
import {FormField} from '../FormField';

/** The colours of real objects, which are not part of the theme. */
const SWATCH_FILLS: Record<Colour, string> = {
  black: '#000000',
  white: '#FFFFFF',
  grey: '#808080',
  brown: '#7B4A24',
  beige: '#E3D0AE',
  red: '#DC2626',
  orange: '#F97316',
  yellow: '#FDE047',
  green: '#16A34A',
  blue: '#2563EB',
  purple: '#9333EA',
  pink: '#F9A8D4',
  gold: '#C9A227',
  silver: '#C7CCD1',
  other: 'transparent',
};

export function ColourField(): ReactElement {
  const {t} = useTranslation();
  const {value, errorMessage, setValue} = usePostField('colour');
  return (
    <FormField label={t('items.form.colourLabel')} errorMessage={errorMessage}>
      <ChipRow>
        {COLOURS.map(colour => (
          <Chip
            key={colour}
            label={t(`items.colour.${colour}`)}
            isSelected={colour === value}
            leading={
              colour === value ? undefined : (
                <View
                  style={[
                    styles.swatch,
                    colour === 'other' && styles.unfilled,
                    {backgroundColor: SWATCH_FILLS[colour]},
                  ]}
                />
              )
            }
            onPress={() => setValue(colour)}
          />
        ))}
      </ChipRow>
    </FormField>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: 18,
    height: 18,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.textSecondary,
  },
  unfilled: {borderStyle: 'dashed'},
});
