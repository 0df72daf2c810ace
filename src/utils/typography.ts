import type {Language} from '@gate-finder/common/api';
import type {TextStyle} from 'react-native';
import {getLanguageDirection} from '../i18n/languages';

type FontWeight = 'regular' | 'semibold' | 'bold';

interface Typeface {
  families: Record<FontWeight, string>;
  lineHeightRatio: number;
}

const LATIN_TYPEFACE: Typeface = {
  families: {
    regular: 'Sora-Regular',
    semibold: 'Sora-SemiBold',
    bold: 'Sora-Bold',
  },
  lineHeightRatio: 1.35,
};

const TYPEFACES: Record<Language, Typeface> = {
  ar: {
    families: {
      regular: 'IBMPlexSansArabic-Regular',
      semibold: 'IBMPlexSansArabic-SemiBold',
      bold: 'IBMPlexSansArabic-Bold',
    },
    lineHeightRatio: 1.55,
  },
  ur: {
    families: {
      regular: 'NotoNastaliqUrdu-Regular',
      semibold: 'NotoNastaliqUrdu-Bold',
      bold: 'NotoNastaliqUrdu-Bold',
    },
    lineHeightRatio: 2.1,
  },
  en: LATIN_TYPEFACE,
  id: LATIN_TYPEFACE,
  tr: LATIN_TYPEFACE,
};

const TEXT_VARIANTS = {
  display: {fontSize: 36, weight: 'bold'},
  headline: {fontSize: 32, weight: 'bold'},
  title: {fontSize: 24, weight: 'bold'},
  subtitle: {fontSize: 20, weight: 'semibold'},
  body: {fontSize: 16, weight: 'regular'},
  bodyStrong: {fontSize: 16, weight: 'semibold'},
  caption: {fontSize: 14, weight: 'regular'},
  captionStrong: {fontSize: 14, weight: 'semibold'},
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Gate numbers are set in the Latin typeface in every language. */
export const NUMBER_FONT_FAMILIES = LATIN_TYPEFACE.families;

export function getTextStyle(
  variant: TextVariant,
  language: Language,
): Required<
  Pick<TextStyle, 'fontFamily' | 'fontSize' | 'lineHeight' | 'writingDirection'>
> {
  const {fontSize, weight} = TEXT_VARIANTS[variant];
  const {families, lineHeightRatio} = TYPEFACES[language];
  return {
    fontFamily: families[weight],
    fontSize,
    lineHeight: Math.round(fontSize * lineHeightRatio),
    writingDirection: getLanguageDirection(language),
  };
}

const MAX_SCALED_FONT_SIZE = 40;

/** Body text may double in size; headings stop where a word still fits a line. */
export function getMaxFontScale(variant: TextVariant): number {
  return Math.min(2, MAX_SCALED_FONT_SIZE / TEXT_VARIANTS[variant].fontSize);
}

/** For text in a dialog or beside an icon, where a larger word would break at 320 dp. */
export const MAX_INDENTED_FONT_SCALE = 1.6;
