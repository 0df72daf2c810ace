import type {ReactElement} from 'react';
import {View} from 'react-native';
import {formatContactText} from '../../i18n/formatLostCard';
import type {LostCard} from '../../model/lostCard';
import {AppText} from '../AppText';
import {BilingualText} from './BilingualText';

/** A phone number typed with no spaces fits one line of a 320 dp screen. */
const MAX_FONT_SCALE = 1.4;
const ARABIC_SCRIPT_PATTERN = /[\u0600-\u06ff]/;

interface ContactRowProps {
  field: keyof LostCard;
  text: string;
}

/** Renders nothing for a field that the user left empty. */
export function ContactRow({
  field,
  text,
}: ContactRowProps): ReactElement | null {
  if (text === '') {
    return null;
  }
  return (
    <View accessible>
      <BilingualText
        variant="caption"
        color="textSecondary"
        formatText={t => t(`paid.lostCard.${field}`)}
      />
      <AppText
        // A volunteer reads it, so its typeface follows its script.
        language={ARABIC_SCRIPT_PATTERN.test(text) ? 'ar' : 'en'}
        variant="subtitle"
        isCentered
        maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatContactText(text)}
      </AppText>
    </View>
  );
}
