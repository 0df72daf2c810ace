import {listAncestors} from './screenContent';

type Rgb = number[];

const WHITE: Rgb = [255, 255, 255];

/** Paints a computed `rgb()` or `rgba()` colour over `backdrop`. */
function blendColor(backdrop: Rgb, cssColor: string): Rgb {
  const channels = (cssColor.match(/[\d.]+/g) ?? []).map(Number);
  const alpha = channels[3] ?? 1;
  return backdrop.map(
    (channel, index) => channels[index] * alpha + channel * (1 - alpha),
  );
}

/** WCAG 2's relative luminance. */
function computeLuminance(color: Rgb): number {
  const [red, green, blue] = color
    .map(channel => channel / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeBackground(element: Element): Rgb {
  const layers = listAncestors(element).map(
    ancestor => getComputedStyle(ancestor).backgroundColor,
  );
  // A marker on the dial is a rectangle followed by its number.
  if (element.previousElementSibling instanceof SVGRectElement) {
    layers.unshift(getComputedStyle(element.previousElementSibling).fill);
  }
  return layers.reduceRight(blendColor, WHITE);
}

/** Returns the contrast ratio of the element's text against what is behind it. */
export function measureContrast(element: Element): number {
  const {color, fill} = getComputedStyle(element);
  const background = computeBackground(element);
  const foreground = blendColor(
    background,
    element instanceof SVGElement ? fill : color,
  );
  const luminances = [foreground, background].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
