import type {TFunction} from 'i18next';
import type {KaabaCompass, KaabaSide} from '../model/guidance';

function formatSide(t: TFunction, side: KaabaSide): string {
  if (side.kind === 'atCorner') {
    return t('guidance.kaaba.atCorner', {
      corner: t(`guidance.kaaba.corner.${side.corner}`),
    });
  }
  const [first, second] = side.corners.map(corner =>
    t(`guidance.kaaba.corner.${corner}`),
  );
  return t('guidance.kaaba.betweenCorners', {first, second});
}

/** `gateNumber` is a number of the mapped doorway that `compass` was computed for. */
export function formatKaabaCompass(
  t: TFunction,
  {exitDoorway, side}: KaabaCompass,
  gateNumber: number,
): string {
  return exitDoorway
    ? t('guidance.kaaba.exit', {
        number: exitDoorway.gateNumbers[0],
        side: formatSide(t, side),
      })
    : t('guidance.kaaba.gate', {number: gateNumber, side: formatSide(t, side)});
}
