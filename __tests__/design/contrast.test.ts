import {colors} from '../../src/utils/theme';

/** Relative luminance, as WCAG 2 defines it. */
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const TEXT_COLORS = ['text', 'textSecondary', 'primary', 'gold', 'error'];
const TEXT_COLORS_BY_BACKGROUND = {
  background: TEXT_COLORS,
  surface: TEXT_COLORS,
  black: TEXT_COLORS,
  header: ['text', 'textSecondary'],
  primary: ['onAccent'],
  gold: ['onAccent'],
  error: ['onAccent'],
  text: ['onAccent'],
};

describe.each(Object.entries(TEXT_COLORS_BY_BACKGROUND))(
  'text on %s',
  (background, textColors) => {
    it.each(textColors)('has 7:1 contrast in %s', textColor => {
      const [darker, lighter] = [background, textColor]
        .map(name => computeLuminance(colors[name]))
        .sort((a, b) => a - b);

      expect((lighter + 0.05) / (darker + 0.05)).toBeGreaterThanOrEqual(7);
    });
  },
);
