import {toWesternDigits} from '@gate-finder/common/text';
import {tokenizeSignLine, type SignToken, type TokenKind} from './signTokens';
import {DIRECTION_PATTERN, NON_GATE_NUMERAL_PATTERN} from './signVocabulary';

export interface SignLine {
  text: string;
  heightPx: number;
}

/** What a sign says, before it is compared with a mosque's gates. */
export interface SignReading {
  /** Tallest first. */
  gateNumbers: number[];
  /** Spelling keys of the words that occur in a gate's name. */
  nameKeys: string[];
  hasGateWord: boolean;
  hasUnknownWord: boolean;
}

interface TokenizedLine extends SignLine {
  tokens: SignToken[];
}

const MAX_LINE_COUNT = 100;
const MAX_TEXT_LENGTH = 2000;
/** Text at most this fraction of another text's height is secondary to it. */
const SECONDARY_HEIGHT_RATIO = 0.6;
/** Text under this fraction of a number's height is not its caption. */
const MIN_CAPTION_HEIGHT_RATIO = 0.15;

/** Returns null when `lines` are oversized or are not a gate's sign. */
export function readSign(lines: readonly SignLine[]): SignReading | null {
  if (isOversized(lines)) {
    return null;
  }
  const allLines = lines.map(tokenizeLine);
  const signLines = removeBackgroundLines(allLines);
  if (
    hasToken(allLines, 'venueWord') ||
    hasToken(signLines, 'nonGateWord') ||
    signLines.some(line => DIRECTION_PATTERN.test(line.text))
  ) {
    return null;
  }

  const hasGateWord = hasToken(signLines, 'gateWord');
  const nameKeys = listKeys(signLines, 'nameWord');
  if (!hasGateWord && nameKeys.length === 0 && !isBareNumber(signLines)) {
    return null;
  }
  const minCaptionHeightPx =
    getMaxHeightPx(signLines) * MIN_CAPTION_HEIGHT_RATIO;
  const captionLines = signLines.filter(
    line => line.heightPx >= minCaptionHeightPx,
  );
  return {
    gateNumbers: readGateNumbers(signLines),
    nameKeys,
    hasGateWord,
    hasUnknownWord: hasToken(
      hasGateWord ? signLines : captionLines,
      'unknownWord',
    ),
  };
}

function isOversized(lines: readonly SignLine[]): boolean {
  return (
    lines.length > MAX_LINE_COUNT ||
    lines.reduce((sum, line) => sum + line.text.length, 0) > MAX_TEXT_LENGTH
  );
}

function tokenizeLine(line: SignLine): TokenizedLine {
  const text = toWesternDigits(line.text);
  return {text, heightPx: line.heightPx, tokens: tokenizeSignLine(text)};
}

function removeBackgroundLines(lines: TokenizedLine[]): TokenizedLine[] {
  const gateLines = lines.filter(line => hasToken([line], 'gateWord'));
  const hasGateWord = gateLines.length > 0;
  const maxHeightPx = getMaxHeightPx(hasGateWord ? gateLines : lines);
  return lines.filter(
    line =>
      line.heightPx >= maxHeightPx * SECONDARY_HEIGHT_RATIO ||
      hasToken([line], 'nameWord') ||
      line.tokens.every(token => token.kind === 'number') ||
      (!hasGateWord && !/\d/.test(line.text)),
  );
}

function isBareNumber(lines: TokenizedLine[]): boolean {
  const numberLines = lines.filter(line => listNumbers(line).length > 0);
  return (
    getMaxHeightPx(numberLines) >=
      getMaxHeightPx(lines) * SECONDARY_HEIGHT_RATIO &&
    !hasToken(lines, 'neutralWord') &&
    !lines.some(line => NON_GATE_NUMERAL_PATTERN.test(line.text))
  );
}

function readGateNumbers(lines: TokenizedLine[]): number[] {
  const numberLines = lines.filter(line => listNumbers(line).length > 0);
  const minHeightPx = getMaxHeightPx(numberLines) * SECONDARY_HEIGHT_RATIO;
  return numberLines
    .filter(
      line => line.heightPx >= minHeightPx || hasToken([line], 'gateWord'),
    )
    .sort((left, right) => right.heightPx - left.heightPx)
    .flatMap(listNumbers);
}

function listNumbers({tokens}: TokenizedLine): number[] {
  return tokens
    .filter((token, index) => {
      const adjacentKinds = [tokens[index - 1]?.kind, tokens[index + 1]?.kind];
      return (
        token.kind === 'number' &&
        (adjacentKinds.includes('gateWord') || !adjacentKinds.includes('noise'))
      );
    })
    .map(token => Number(token.key));
}

function listKeys(lines: TokenizedLine[], kind: TokenKind): string[] {
  return lines
    .flatMap(line => line.tokens)
    .filter(token => token.kind === kind)
    .map(token => token.key);
}

function hasToken(lines: TokenizedLine[], kind: TokenKind): boolean {
  return listKeys(lines, kind).length > 0;
}

function getMaxHeightPx(lines: SignLine[]): number {
  return Math.max(0, ...lines.map(line => line.heightPx));
}
