/** Lengths are in the units of a view box whose origin is the dial's centre. */
export const DIAL_VIEW_BOX = '-156 -150 312 300';
export const RING_RADIUS = 114;
export const RING_WIDTH = 14;

interface Point {
  x: number;
  y: number;
}

/** `angleDeg` is clockwise from the top. SVG coordinates never mirror. */
export function getPolarPoint(radius: number, angleDeg: number): Point {
  const angleRad = (angleDeg * Math.PI) / 180;
  return {x: radius * Math.sin(angleRad), y: -radius * Math.cos(angleRad)};
}
