import {DOORWAYS} from '@gate-finder/common/gates';

const DEFAULT_HEIGHT_PX = 40;

export const ALL_GATES = DOORWAYS.flatMap(doorway =>
  doorway.gateNumbers.map(gateNumber => ({doorway, gateNumber})),
);

export const NAMED_DOORWAYS = DOORWAYS.filter(doorway => doorway.hasProperName);

/** Parses "KING FAHD GATE / 79@120": " / " ends a line, "@" gives its height. */
export function parseSignLines(sign: string) {
  return sign.split(' / ').map(line => {
    const [text, heightPx = DEFAULT_HEIGHT_PX] = line.split('@');
    return {text, heightPx: Number(heightPx)};
  });
}
