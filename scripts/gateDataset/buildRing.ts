import {computeBearingDeg, roundTo} from '../../common/gates/coordinates';
import {toCoordinates} from '../../common/gates/plane';
import {
  computeCentroid,
  computePerimeterM,
  type Polygon,
} from '../../common/gates/polygon';
import type {Doorway, Ring} from '../../common/gates/types';
import {
  assertUniqueGateNumbers,
  groupGateNodes,
  type DoorwayGroup,
} from './doorwayGroups';
import {formatArabicNumberName, formatEnglishNumberName} from './gateNames';
import type {GateNode} from './gateNodes';
import type {MosqueDefinition, RingDefinition} from './mosqueDefinitions';
import {closeOutline} from './outline';
import {positionGroups} from './ringLayout';

export interface BuiltRing {
  ring: Ring;
  doorways: Doorway[];
  outline: Polygon;
}

function getNames({
  nodes,
  gateNumbers,
}: DoorwayGroup): Pick<Doorway, 'nameAr' | 'nameEn' | 'hasProperName'> {
  const namedNode = nodes.find(node => node.nameAr || node.nameEn);
  if (!namedNode) {
    return {
      nameAr: formatArabicNumberName(gateNumbers),
      nameEn: formatEnglishNumberName(gateNumbers),
      hasProperName: false,
    };
  }
  const {nameAr, nameEn, osmNodeId} = namedNode;
  if (!nameAr || !nameEn) {
    throw new Error(
      `name in one language only: osmNodeId=${osmNodeId}, nameAr=${nameAr}, nameEn=${nameEn}`,
    );
  }
  return {nameAr, nameEn, hasProperName: true};
}

export function buildRing(
  {mosque, doorwayIdPrefix, mainGateNumbers}: MosqueDefinition,
  {id, kind}: RingDefinition,
  outline: Polygon,
  ringNodes: GateNode[],
): BuiltRing {
  if (ringNodes.length === 0) {
    throw new Error(`no gate nodes on the outline: ringId=${id}`);
  }
  const closedOutline = closeOutline(mosque, outline);
  const groups = positionGroups(
    groupGateNodes(ringNodes),
    outline,
    closedOutline,
  );
  assertUniqueGateNumbers(groups);

  const doorways = groups.map((group, ringIndex): Doorway => {
    const {nodes, gateNumbers} = group;
    const {lat, lng} = toCoordinates(mosque, group.point);
    return {
      id: `${doorwayIdPrefix}-${gateNumbers[0]}`,
      mosqueId: mosque.id,
      ringId: id,
      gateNumbers,
      ...getNames(group),
      isMainGate: gateNumbers.some(gateNumber =>
        mainGateNumbers.includes(gateNumber),
      ),
      isWheelchairAccessible: nodes.some(node => node.isWheelchairAccessible),
      isWomenEntrance: nodes.some(node => node.isWomenEntrance),
      lat: roundTo(lat, 7),
      lng: roundTo(lng, 7),
      ringIndex,
      perimeterPosM: roundTo(group.perimeterPosM, 1),
    };
  });
  const centroid = toCoordinates(mosque, computeCentroid(outline));
  const ring: Ring = {
    id,
    mosqueId: mosque.id,
    kind,
    perimeterM: roundTo(computePerimeterM(closedOutline), 1),
    dialOffsetDeg: roundTo(computeBearingDeg(centroid, doorways[0]), 1),
  };
  return {ring, doorways, outline};
}
