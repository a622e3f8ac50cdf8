import { readOsm } from '../sources/readOsm';
import type { EdgeList } from './EdgeList';
import { FeatureCollector, type FeaturePoint } from './FeatureCollector';
import { LandCoverCollector } from './LandCoverCollector';
import { RestrictedSiteCollector } from './RestrictedSiteCollector';
import { WayCollector } from './WayCollector';

export interface OsmLayers {
  ways: EdgeList;
  featurePoints: FeaturePoint[];
  landCover: LandCoverCollector;
  restrictedSites: RestrictedSiteCollector;
}

export async function readOsmLayers(
  filePaths: string[],
  onProgress?: (fraction: number) => void,
): Promise<OsmLayers> {
  const ways = new WayCollector();
  const features = new FeatureCollector();
  const landCover = new LandCoverCollector();
  const restrictedSites = new RestrictedSiteCollector();
  await readOsm(filePaths, [ways, features, landCover, restrictedSites], onProgress);
  return { ways: ways.edges, featurePoints: features.points, landCover, restrictedSites };
}
