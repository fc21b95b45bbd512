/** Finds a road's main line among the unordered parts of a survey: both carriageways, spurs and duplicates. */
import { getLineLengthKm, projectOnLine, sliceLine, toPosition } from '@lajur/core/geo';
import type { LineProjection, LngLat } from '@lajur/core/geo';
import { groupBy } from '@lajur/core/network';
import FlatQueue from 'flatqueue';

/** A gap costs more than its length, so that the path follows a part wherever there is one. */
const GAP_COST_FACTOR = 5;
/** A longer gap between parts is a stretch that the survey does not cover. */
const MAX_GAP_KM = 0.3;
/** Makes the end of a spur rank below an end on the main line. */
const OFFSET_WEIGHT = 0.5;

/** An end of a part, or the point of a part that is nearest to another part's end. */
interface PartNode {
  part: LngLat[];
  alongKm: number;
  edges: { node: PartNode; lengthKm: number }[];
}

interface PartEnd {
  node: PartNode;
  point: LngLat;
}

interface PathStep {
  node: PartNode;
  /** Of the edge from `previous`. */
  lengthKm: number;
  totalCost: number;
  previous?: PathStep;
}

function listEnds(part: LngLat[]): PartEnd[] {
  const [first, last] = [part[0], part.at(-1)];
  const lengthKm = getLineLengthKm(part);
  if (!first || !last || lengthKm === 0) return [];
  return [
    { point: first, node: { part, alongKm: 0, edges: [] } },
    { point: last, node: { part, alongKm: lengthKm, edges: [] } },
  ];
}

function addEdge(node: PartNode, otherNode: PartNode, lengthKm: number): void {
  node.edges.push({ node: otherNode, lengthKm });
  otherNode.edges.push({ node, lengthKm });
}

/** Joins each end to the nearest point of every other part, and the nodes of one part to their neighbours. */
function connectParts(parts: LngLat[][], ends: PartEnd[]): void {
  const nodes = ends.map(({ node }) => node);
  for (const end of ends) {
    for (const part of parts) {
      const projection = part !== end.node.part && projectOnLine(part, toPosition(end.point));
      if (!projection) continue;
      const node = { part, alongKm: projection.alongKm, edges: [] };
      addEdge(end.node, node, projection.offsetKm);
      nodes.push(node);
    }
  }
  nodes.sort((left, right) => left.alongKm - right.alongKm);
  for (const partNodes of groupBy(nodes, ({ part }) => part).values()) {
    partNodes.forEach((node, index) => {
      const nextNode = partNodes[index + 1];
      if (nextNode) addEdge(node, nextNode, nextNode.alongKm - node.alongKm);
    });
  }
}

/** Returns the end that lies farthest along `referenceLine`: forwards when `sign` is 1, backwards when it is -1. */
function findOutermostNode(ends: PartEnd[], referenceLine: LngLat[], sign: 1 | -1): PartNode | undefined {
  const getScore = (projection: LineProjection | null): number =>
    projection ? sign * projection.alongKm - OFFSET_WEIGHT * projection.offsetKm : 0;
  return ends
    .map(({ node, point }) => ({ node, score: getScore(projectOnLine(referenceLine, toPosition(point))) }))
    .sort((left, right) => right.score - left.score)[0]?.node;
}

/** Dijkstra's algorithm. */
function findCheapestPath(origin: PartNode, destination: PartNode): PathStep[] {
  const stepsByNode = new Map<PartNode, PathStep>();
  const queue = new FlatQueue<PathStep>();
  queue.push({ node: origin, lengthKm: 0, totalCost: 0 }, 0);
  for (let step = queue.pop(); step; step = queue.pop()) {
    if (stepsByNode.has(step.node)) continue;
    stepsByNode.set(step.node, step);
    for (const { node, lengthKm } of step.node.edges) {
      const totalCost = step.totalCost + lengthKm * (node.part === step.node.part ? 1 : GAP_COST_FACTOR);
      queue.push({ node, lengthKm, totalCost, previous: step }, totalCost);
    }
  }
  const path: PathStep[] = [];
  for (let step = stepsByNode.get(destination); step; step = step.previous) path.push(step);
  return path.reverse();
}

/** Returns the unbroken sections of the main line, in the order and the direction of `referenceLine`. */
export function traceSections(parts: LngLat[][], referenceLine: LngLat[]): LngLat[][] {
  const ends = parts.flatMap(listEnds);
  const origin = findOutermostNode(ends, referenceLine, -1);
  const destination = findOutermostNode(
    ends.filter(({ node }) => node !== origin),
    referenceLine,
    1,
  );
  if (!origin || !destination) return [];
  connectParts(parts, ends);

  const sections: LngLat[][] = [];
  let section: LngLat[] = [];
  for (const { previous, node, lengthKm } of findCheapestPath(origin, destination)) {
    if (previous?.node.part === node.part) {
      if (lengthKm > 0) section = section.concat(sliceLine(node.part, previous.node.alongKm, node.alongKm));
    } else if (lengthKm > MAX_GAP_KM) {
      sections.push(section);
      section = [];
    }
  }
  return [...sections, section].filter((points) => points.length > 0);
}
