import { encodePathFiles } from '../cells/encodePathFiles';
import { DataBuildError } from '../DataBuildError';
import { buildGazetteer } from '../gazetteer/buildGazetteer';
import { compileNetwork, type NetworkSources } from '../network/compileNetwork';
import { FeatureCollector } from '../network/FeatureCollector';
import { LandCoverCollector } from '../network/LandCoverCollector';
import { WayCollector } from '../network/WayCollector';
import { readCoastline } from '../sources/readCoastline';
import { readOsm } from '../sources/readOsm';
import { NO_TERRAIN, readTerrain } from '../sources/readTerrain';
import type { BundleFiles, CompilerInput, ProgressListener } from './messages';
import { PlaceCollector } from './PlaceCollector';

/** Each stage's label, and the range of the whole build's progress that it covers. */
const STAGES = {
  osm: { label: 'Reading OpenStreetMap', start: 0, end: 0.3 },
  gazetteer: { label: 'Building the gazetteer', start: 0.3, end: 0.45 },
  network: { label: 'Compiling paths', start: 0.45, end: 0.9 },
  cells: { label: 'Encoding cells', start: 0.9, end: 1 },
};

export async function compileBundleFiles(
  { sourceFiles, isSynthetic }: CompilerInput,
  onProgress: ProgressListener,
): Promise<BundleFiles> {
  function startStage(name: keyof typeof STAGES): (stageFraction: number) => void {
    const { label, start, end } = STAGES[name];
    onProgress({ stage: label, fraction: start });
    return (stageFraction) => onProgress({ stage: label, fraction: start + (end - start) * stageFraction });
  }

  const terrain = sourceFiles.terrain ? readTerrain(sourceFiles.terrain) : NO_TERRAIN;
  const ways = new WayCollector();
  const features = new FeatureCollector();
  const landCover = new LandCoverCollector();
  const places = new PlaceCollector();
  await readOsm(sourceFiles.osm, [ways, features, landCover, places], startStage('osm'));

  startStage('gazetteer');
  const gazetteerFiles = buildGazetteer({
    osmFeatures: places.features,
    geoNamesFile: sourceFiles.geonames ?? null,
    worldCitiesFile: sourceFiles.worldCities ?? null,
    postcodesFile: sourceFiles.postcodes ?? null,
  });

  const landPolygons = isSynthetic ? [] : readCoastline(['GBR']);
  const sources: NetworkSources = {
    ways: ways.edges,
    featurePoints: features.points,
    landCover,
    terrain,
    landPolygons,
  };
  const network = compileNetwork(sources, startStage('network'));
  if (network.edges.count === 0)
    throw new DataBuildError(`No walkable UK ways in ${sourceFiles.osm.join(', ')}.`);
  return new Map([...gazetteerFiles, ...encodePathFiles(network, startStage('cells'))]);
}
