import {wrapValue} from '../../common/gates/coordinates';
import type {DoorwayGroup} from './doorwayGroups';
import {
  computePerimeterM,
  projectOntoPolygon,
  type Polygon,
} from '../../common/gates/polygon';

/** Keeps `perimeterPosM` strictly increasing where projections coincide. */
const MIN_DOORWAY_SPACING_M = 1;

export interface PositionedGroup extends DoorwayGroup {
  perimeterPosM: number;
}

/**
 * Sorts `groups` clockwise from the lowest gate number. The order comes from
 * `outline`, because projection out of a recess can swap two doorways; the
 * distances come from `closedOutline`.
 */
export function positionGroups(
  groups: DoorwayGroup[],
  outline: Polygon,
  closedOutline: Polygon,
): PositionedGroup[] {
  const [origin] = groups.toSorted(
    (a, b) => a.gateNumbers[0] - b.gateNumbers[0],
  );
  const measureFromOrigin = (group: DoorwayGroup, polygon: Polygon): number =>
    wrapValue(
      projectOntoPolygon(group.point, polygon).perimeterPosM -
        projectOntoPolygon(origin.point, polygon).perimeterPosM,
      computePerimeterM(polygon),
    );

  let minPosM = 0;
  return groups
    .toSorted(
      (a, b) => measureFromOrigin(a, outline) - measureFromOrigin(b, outline),
    )
    .map(group => {
      const perimeterPosM = Math.max(
        minPosM,
        measureFromOrigin(group, closedOutline),
      );
      minPosM = perimeterPosM + MIN_DOORWAY_SPACING_M;
      return {...group, perimeterPosM};
    });
}
