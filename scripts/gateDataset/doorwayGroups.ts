import type {GateNode} from './gateNodes';
import {computeLengthM} from '../../common/gates/plane';
import type {Point} from '../../common/gates/types';

const MAX_NODE_GAP_M = 4;

/** The map nodes that make up one physical doorway. */
export interface DoorwayGroup {
  nodes: GateNode[];
  point: Point;
  gateNumbers: number[];
}

function createGroup(nodes: GateNode[]): DoorwayGroup {
  const gateNumbers = new Set(nodes.flatMap(node => node.gateNumbers));
  return {
    nodes,
    point: {
      x: nodes.reduce((sum, node) => sum + node.point.x, 0) / nodes.length,
      y: nodes.reduce((sum, node) => sum + node.point.y, 0) / nodes.length,
    },
    gateNumbers: [...gateNumbers].sort((a, b) => a - b),
  };
}

/** Single-linkage clustering: nodes within `MAX_NODE_GAP_M`, transitively. */
export function groupGateNodes(nodes: GateNode[]): DoorwayGroup[] {
  let clusters: GateNode[][] = [];
  for (const node of nodes) {
    const adjacentClusters = clusters.filter(cluster =>
      cluster.some(
        ({point}) => computeLengthM(point, node.point) <= MAX_NODE_GAP_M,
      ),
    );
    clusters = clusters.filter(cluster => !adjacentClusters.includes(cluster));
    clusters.push([...adjacentClusters.flat(), node]);
  }
  return clusters.map(createGroup);
}

export function assertUniqueGateNumbers(groups: DoorwayGroup[]): void {
  const gateNumbers = groups.flatMap(group => group.gateNumbers);
  const duplicate = gateNumbers.find(
    (gateNumber, index) => gateNumbers.indexOf(gateNumber) !== index,
  );
  if (duplicate !== undefined) {
    const osmNodeIds = groups
      .flatMap(group => group.nodes)
      .filter(node => node.gateNumbers.includes(duplicate))
      .map(node => node.osmNodeId);
    throw new Error(
      `gate number at more than one doorway: gateNumber=${duplicate}, osmNodeIds=${osmNodeIds.join(',')}`,
    );
  }
}
