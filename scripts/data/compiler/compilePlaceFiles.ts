import { buildGazetteer } from '../gazetteer/buildGazetteer';
import { isGazetteerFeature } from '../gazetteer/classifyOsmFeature';
import type { OsmPlaceFeature } from '../gazetteer/gazetteerInput';
import { getEnclosingCircle } from '../sources/osmGeometry';
import type { OsmHandler } from '../sources/osmTypes';
import { readOsm } from '../sources/readOsm';
import type { BundleFiles, CompilerInput } from './messages';

export async function compilePlaceFiles({ sourceFiles }: CompilerInput): Promise<BundleFiles> {
  const osmFeatures: OsmPlaceFeature[] = [];
  const handler: OsmHandler = {
    acceptsElement: isGazetteerFeature,
    handleNode: ({ tags, lat, lon }) => osmFeatures.push({ tags, lat, lon, radiusM: 0 }),
    handleWay: ({ tags, points }) => osmFeatures.push({ tags, ...getEnclosingCircle(points) }),
    handleArea: ({ tags, outerRings }) =>
      osmFeatures.push({ tags, ...getEnclosingCircle(outerRings.flat()) }),
  };
  await readOsm(sourceFiles.osm, [handler]);
  return buildGazetteer({
    osmFeatures,
    geoNamesFile: sourceFiles.geonames ?? null,
    worldCitiesFile: sourceFiles.worldCities ?? null,
    postcodesFile: sourceFiles.postcodes ?? null,
  });
}
