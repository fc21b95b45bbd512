/** Clusters the sites in view on a grid that is fixed to the world, so that a pan does not recluster them. */
import type { Bounds } from '../geo';
import type { Position } from '../schemas';
import type { MapSite, PinKind, PinLayer } from './pinLayers';

export interface MapPin extends Position {
  /** Changes whenever the pin's image must change. */
  key: string;
  kind: PinKind;
  /** More than one for a clustered pin. */
  sites: [MapSite, ...MapSite[]];
}

interface Cluster extends Position {
  sites: MapPin['sites'];
}

/** Exceeds the number of grid rows at the smallest cell size, so `column * ROW_STRIDE + row` is unique. */
const ROW_STRIDE = 2 ** 24;
/** The neighbouring cells that precede a cell in key order. */
const PRECEDING_CELL_OFFSETS = [-1, -ROW_STRIDE, -ROW_STRIDE - 1, -ROW_STRIDE + 1];
/** Clusters nearer than this fraction of a cell would overlap on screen. */
const MIN_SPACING = 0.75;

function createCluster(sites: MapPin['sites']): Cluster {
  const lat = sites.reduce((sum, site) => sum + site.lat, 0) / sites.length;
  const lng = sites.reduce((sum, site) => sum + site.lng, 0) / sites.length;
  return { lat, lng, sites };
}

function toPin(kind: PinKind, cluster: Cluster): MapPin {
  return { ...cluster, kind, key: `${kind} ${cluster.sites[0].id} ${cluster.sites.length}` };
}

function listSitesInBounds(sites: readonly MapSite[], { west, south, east, north }: Bounds): MapSite[] {
  return sites.filter(({ lat, lng }) => lng >= west && lng <= east && lat >= south && lat <= north);
}

/** Returns one pin for each site in `bounds`. */
export function listSinglePins({ kind, sites }: PinLayer, bounds: Bounds): MapPin[] {
  return listSitesInBounds(sites, bounds).map((site) => toPin(kind, createCluster([site])));
}

/** Returns at most one pin for each grid cell of `cellDegrees`. Each site in `bounds` is in exactly one pin. */
export function listClusteredPins({ kind, sites }: PinLayer, bounds: Bounds, cellDegrees: number): MapPin[] {
  const sitesByCell = new Map<number, MapPin['sites']>();
  listSitesInBounds(sites, bounds).forEach((site) => {
    const cell = Math.floor(site.lng / cellDegrees) * ROW_STRIDE + Math.floor(site.lat / cellDegrees);
    const cellSites = sitesByCell.get(cell);
    if (cellSites) cellSites.push(site);
    else sitesByCell.set(cell, [site]);
  });

  const clustersByCell = new Map<number, Cluster>();
  for (const [cell, cellSites] of [...sitesByCell].sort((left, right) => left[0] - right[0])) {
    const cluster = createCluster(cellSites);
    const neighbour = PRECEDING_CELL_OFFSETS.map((offset) => clustersByCell.get(cell + offset)).find(
      (other) =>
        other && Math.hypot(other.lat - cluster.lat, other.lng - cluster.lng) < cellDegrees * MIN_SPACING,
    );
    if (neighbour) Object.assign(neighbour, createCluster([...neighbour.sites, ...cellSites]));
    else clustersByCell.set(cell, cluster);
  }
  return [...clustersByCell.values()].map((cluster) => toPin(kind, cluster));
}
