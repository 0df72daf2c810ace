export interface GraphEdge<Node> {
  from: Node;
  to: Node;
  costM: number;
}

export interface Path<Edge> {
  costM: number;
  edges: Edge[];
}

/** Dijkstra's algorithm: the cheapest path to `target` from each node that has one. */
export function computeShortestPaths<Node, Edge extends GraphEdge<Node>>(
  edges: Edge[],
  target: Node,
): Map<Node, Path<Edge>> {
  const incomingEdges = new Map<Node, Edge[]>();
  for (const edge of edges) {
    const nodeEdges = incomingEdges.get(edge.to) ?? [];
    nodeEdges.push(edge);
    incomingEdges.set(edge.to, nodeEdges);
  }

  const settled = new Map<Node, Path<Edge>>();
  const frontier = new Map<Node, Path<Edge>>([[target, {costM: 0, edges: []}]]);
  while (frontier.size > 0) {
    const [node, path] = [...frontier].reduce((cheapest, entry) =>
      entry[1].costM < cheapest[1].costM ? entry : cheapest,
    );
    frontier.delete(node);
    settled.set(node, path);
    for (const edge of incomingEdges.get(node) ?? []) {
      const costM = edge.costM + path.costM;
      const knownCostM = frontier.get(edge.from)?.costM ?? Infinity;
      if (!settled.has(edge.from) && costM < knownCostM) {
        frontier.set(edge.from, {costM, edges: [edge, ...path.edges]});
      }
    }
  }
  return settled;
}
