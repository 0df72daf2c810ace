import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {useLanguage} from '../../hooks/useLanguage';
import {getLanguageDirection} from '../../i18n/languages';
import {AppText} from '../AppText';

/** The screen width, at 100 % text, that fits the longest route on one line. */
const SINGLE_LINE_WIDTHS_DP = {ltr: 390, rtl: 320};
/** Keeps the route within two lines of a 320 dp screen. */
const MAX_FONT_SCALE = 1.5;
const LAST_SEPARATOR_PATTERN = / · (?=[^·]*$)/;

interface RouteLineProps {
  /** For example "695 m · 23 gates along · counter-clockwise". */
  text: string;
}

/** Breaks before the direction, since a wrap after "counter-" reads as "clockwise". */
export function RouteLine({text}: RouteLineProps): ReactElement {
  const {width, fontScale} = useWindowDimensions();
  const textDirection = getLanguageDirection(useLanguage());
  const isSingleLine =
    width / fontScale >= SINGLE_LINE_WIDTHS_DP[textDirection];

  return (
    <AppText
      variant="captionStrong"
      isCentered
      maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {isSingleLine ? text : text.replace(LAST_SEPARATOR_PATTERN, '\u00a0·\n')}
    </AppText>
  );
}
