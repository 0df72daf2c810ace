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
  kinds: Set<TokenKind>;
}

const MAX_LINE_COUNT = 100;
const MAX_TEXT_LENGTH = 2000;
/** Text under this fraction of another text's height is secondary to it. */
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
  return {
    gateNumbers: readGateNumbers(signLines),
    nameKeys,
    hasGateWord,
    hasUnknownWord: hasToken(signLines, 'unknownWord'),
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
  const tokens = tokenizeSignLine(text);
  const kinds = new Set(tokens.map(token => token.kind));
  return {text, heightPx: line.heightPx, tokens, kinds};
}

/** Removes small text that belongs to another sign in the same photo. */
function removeBackgroundLines(lines: TokenizedLine[]): TokenizedLine[] {
  const gateLines = lines.filter(line => line.kinds.has('gateWord'));
  const hasGateWord = gateLines.length > 0;
  const signHeightPx = getMaxHeightPx(hasGateWord ? gateLines : lines);
  return lines.filter(
    line =>
      line.heightPx >= signHeightPx * SECONDARY_HEIGHT_RATIO ||
      line.kinds.has('nameWord') ||
      line.tokens.every(token => token.kind === 'number') ||
      (!hasGateWord && isCaption(line, signHeightPx)),
  );
}

/**
 * True when `line` may say what a large number counts, as "Shoe rack" does.
 * "WC 3" and "12:30" do not, because they have a number of their own.
 */
function isCaption(line: TokenizedLine, numberHeightPx: number): boolean {
  const hasDigit = /\d/.test(line.text);
  if (line.kinds.has('nonGateWord')) {
    return !hasDigit;
  }
  return (
    line.heightPx >= numberHeightPx * MIN_CAPTION_HEIGHT_RATIO &&
    (!hasDigit || line.kinds.has('unknownWord'))
  );
}

/** True when a number is the main text and nothing gives it another meaning. */
function isBareNumber(lines: TokenizedLine[]): boolean {
  const minHeightPx = getMaxHeightPx(lines) * SECONDARY_HEIGHT_RATIO;
  return (
    getMaxHeightPx(lines.filter(hasReliableNumber)) >= minHeightPx &&
    !hasToken(lines, 'neutralWord') &&
    !lines.some(line => NON_GATE_NUMERAL_PATTERN.test(line.text))
  );
}

/** Returns the tallest numbers, and every number on a line with a gate word. */
function readGateNumbers(lines: TokenizedLine[]): number[] {
  const numberLines = lines.filter(hasReliableNumber);
  if (numberLines.length === 0 && hasToken(lines, 'nameWord')) {
    // A number among noise can still contradict the name. Single digits are
    // left out because noise is full of them.
    return listKeys(lines, 'number')
      .filter(key => key.length > 1)
      .map(Number);
  }
  const minHeightPx = getMaxHeightPx(numberLines) * SECONDARY_HEIGHT_RATIO;
  return numberLines
    .filter(line => line.heightPx >= minHeightPx || line.kinds.has('gateWord'))
    .sort((left, right) => right.heightPx - left.heightPx)
    .flatMap(listReliableNumbers);
}

/** Leaves out digits that may be misread Arabic letters. */
function listReliableNumbers({tokens, kinds}: TokenizedLine): number[] {
  if (kinds.has('noise') && !kinds.has('gateWord')) {
    return [];
  }
  return tokens
    .filter(
      (token, index) => token.kind === 'number' && !isAmongNoise(tokens, index),
    )
    .map(token => Number(token.key));
}

function isAmongNoise(tokens: SignToken[], index: number): boolean {
  const adjacentKinds = [tokens[index - 1]?.kind, tokens[index + 1]?.kind];
  return (
    adjacentKinds.includes('noise') &&
    !adjacentKinds.includes('gateWord') &&
    !adjacentKinds.includes('number')
  );
}

function hasReliableNumber(line: TokenizedLine): boolean {
  return listReliableNumbers(line).length > 0;
}

function listKeys(lines: TokenizedLine[], kind: TokenKind): string[] {
  return lines
    .flatMap(line => line.tokens)
    .filter(token => token.kind === kind)
    .map(token => token.key);
}

function hasToken(lines: TokenizedLine[], kind: TokenKind): boolean {
  return lines.some(line => line.kinds.has(kind));
}

function getMaxHeightPx(lines: SignLine[]): number {
  return Math.max(0, ...lines.map(line => line.heightPx));
}
