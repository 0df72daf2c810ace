import type {Mosque, Point} from '../../common/gates/types';
import {toWesternDigits} from '../../common/text';
import {cleanArabicName, cleanEnglishName} from './gateNames';
import type {Correction, OsmNode, OverpassExport} from './inputs';
import {toPoint} from '../../common/gates/plane';

export interface GateNode {
  osmNodeId: number;
  point: Point;
  gateNumbers: number[];
  nameAr: string | null;
  nameEn: string | null;
  isWheelchairAccessible: boolean;
  isWomenEntrance: boolean;
}

function isPublicGate({tags}: OsmNode): boolean {
  const isGate =
    tags.entrance !== undefined ||
    tags.barrier === 'gate' ||
    tags.historic === 'city_gate';
  return isGate && tags.access !== 'no';
}

function parseGateNumbers({tags}: OsmNode): number[] {
  const digitGroups = [tags.ref, tags.name, tags['name:en'], tags['name:ar']]
    .map(text => toWesternDigits(text ?? '').match(/\d+/g))
    .find(match => match !== null);
  return digitGroups?.map(Number) ?? [];
}

function createGateNode(
  mosque: Mosque,
  node: OsmNode,
  correction?: Correction,
): GateNode {
  const {tags} = node;
  const mappedNameAr = tags['name:ar'] ?? tags.name ?? '';
  const mappedNameEn = tags['name:en'] ?? tags.name ?? '';
  return {
    osmNodeId: node.id,
    point: toPoint(mosque, {lat: node.lat, lng: node.lon}),
    gateNumbers: correction?.gateNumbers ?? parseGateNumbers(node),
    nameAr: correction?.nameAr ?? cleanArabicName(mappedNameAr),
    nameEn: correction?.nameEn ?? cleanEnglishName(mappedNameEn),
    isWheelchairAccessible: tags.wheelchair === 'yes',
    isWomenEntrance: mappedNameEn.includes('Women Entrance'),
  };
}

/** Returns the export's public, numbered gates with `corrections` applied. */
export function readGateNodes(
  mosque: Mosque,
  overpassExport: OverpassExport,
  corrections: Correction[],
): GateNode[] {
  return overpassExport.elements
    .filter(element => element.type === 'node')
    .filter(isPublicGate)
    .map(node =>
      createGateNode(
        mosque,
        node,
        corrections.find(({osmNodeId}) => osmNodeId === node.id),
      ),
    )
    .filter(node => node.gateNumbers.length > 0);
}
