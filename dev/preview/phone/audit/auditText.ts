import {measureContrast} from './measureContrast';
import {listAncestors, listTextNodes} from './screenContent';

const MIN_CONTRAST_RATIO = 7;
const MIN_FONT_SIZE_PX = 14;
const TOLERANCE_PX = 1;
/** A line may break at a hyphen, unless that reverses the word's meaning. */
const WORD_PATTERN = /counter-clockwise|[\p{L}\p{M}]+|\d+/gu;
const UNTRANSLATED_PATTERN = /\{\{|^[a-z]+(\.\w+)+$|\b(undefined|NaN)\b/;

function measureFontSizePx(element: Element): number {
  const scale =
    element instanceof SVGGraphicsElement ? element.getScreenCTM()!.d : 1;
  return parseFloat(getComputedStyle(element).fontSize) * scale;
}

function listWordRanges(node: Text): Range[] {
  return [...node.data.matchAll(WORD_PATTERN)].map(match => {
    const range = new Range();
    range.setStart(node, match.index);
    range.setEnd(node, match.index + match[0].length);
    return range;
  });
}

function isSplitAcrossLines(word: Range): boolean {
  const lineTops = [...word.getClientRects()]
    .filter(({width}) => width > 0)
    .map(({top}) => top);
  return new Set(lineTops).size > 1;
}

function isOverflowingSideways(element: Element, words: Range[]): boolean {
  const wordBoxes = words.map(word => word.getBoundingClientRect());
  const left = Math.min(...wordBoxes.map(box => box.left));
  const right = Math.max(...wordBoxes.map(box => box.right));
  const ancestors = listAncestors(element);
  // An absolutely positioned box, such as a badge, may extend past its parent.
  const absoluteIndex = ancestors.findIndex(
    ancestor => getComputedStyle(ancestor).position === 'absolute',
  );
  const containers =
    absoluteIndex === -1 ? ancestors : ancestors.slice(0, absoluteIndex + 1);

  return [...containers, document.body]
    .map(container => container.getBoundingClientRect())
    .filter(box => box.width > 0)
    .some(box => Math.max(box.left - left, right - box.right) > TOLERANCE_PX);
}

export function auditText(element: Element): string[] {
  const text = element.textContent ?? '';
  const contrastRatio = measureContrast(element);
  const fontSizePx = measureFontSizePx(element);
  const words = listTextNodes(element).flatMap(listWordRanges);
  const brokenWords = words.filter(isSplitAcrossLines);

  return [
    contrastRatio < MIN_CONTRAST_RATIO &&
      `has contrastRatio=${contrastRatio.toFixed(1)}`,
    fontSizePx < MIN_FONT_SIZE_PX && `has fontSizePx=${fontSizePx.toFixed(1)}`,
    brokenWords.length > 0 && `breaks inside ${brokenWords.join(', ')}`,
    isOverflowingSideways(element, words) && 'overflows sideways',
    UNTRANSLATED_PATTERN.test(text) && 'shows a key or a placeholder',
  ]
    .filter(Boolean)
    .map(violation => `Text "${text}" ${violation}`);
}
