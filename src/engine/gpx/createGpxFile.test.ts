import { gpx as convertGpxToGeoJson } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import * as fc from 'fast-check';

import { createTestRoute } from '../../../test/support/routeFixtures';
import { createGpxFile } from './createGpxFile';

function parseXml(text) {
  const errorHandler = (level, message) => {
    throw new Error(`XML ${level}: ${message}`);
  };
  return new DOMParser({ errorHandler }).parseFromString(text, 'text/xml');
}

function readFeatures(route, geometryType) {
  const { features } = convertGpxToGeoJson(parseXml(createGpxFile(route).text));
  return features.filter((feature) => feature.geometry.type === geometryType);
}

function readTrack(route) {
  return readFeatures(route, 'LineString')[0];
}

test('the document declares GPX 1.1', () => {
  const root = parseXml(createGpxFile(createTestRoute()).text).documentElement;

  expect(root.namespaceURI).toBe('http://www.topografix.com/GPX/1/1');
  expect(root.getAttribute('version')).toBe('1.1');
});

test('an independent reader gets back every point with its height', () => {
  const route = createTestRoute({
    geometry: [
      [53.37, -1.816],
      [53.37125, 0.0000001],
    ],
    elevation: [240.5, -2],
  });

  expect(readTrack(route).geometry.coordinates).toEqual([
    [-1.816, 53.37, 240.5],
    [0, 53.37125, -2],
  ]);
});

test('a route with no terrain data has no heights', () => {
  expect(readTrack(createTestRoute({ elevation: null })).geometry.coordinates[0]).toEqual([-1.816, 53.37]);
});

test('the start and the pub are waypoints', () => {
  const pub = { id: 'pub-1', kind: 'pub', name: 'Dog & Gun', lat: 53.371, lon: -1.81, atKm: 3.5 };

  const waypoints = readFeatures(createTestRoute({ pois: [pub] }), 'Point');

  expect(waypoints.map((waypoint) => waypoint.properties.name)).toEqual(['Thornbeck', 'Dog & Gun']);
});

test.each([`Tom's "big" <day> & night 🥾`, '</name><trkpt lat="0" lon="0"/>', ']]> &amp; <!--'])(
  'the name %s stays text',
  (name) => {
    expect(readTrack(createTestRoute({ name })).properties.name).toBe(name);
  },
);

test('characters that XML forbids are dropped', () => {
  expect(readTrack(createTestRoute({ name: 'Mam\u0000 T\uD83Dor\uFFFF' })).properties.name).toBe('Mam Tor');
});

test.each([
  ['Mam Tor', 'Mam Tor.gpx'],
  [`Tom's "big" <day> 🥾`, "Tom's big day 🥾.gpx"],
  ['Edale/Hope', 'Edale Hope.gpx'],
  ['../../walk', 'walk.gpx'],
  ['100% #1', '100 1.gpx'],
  ['???', 'Walk.gpx'],
])('the name %s gives the file name %s', (name, expectedFileName) => {
  expect(createGpxFile(createTestRoute({ name })).fileName).toBe(expectedFileName);
});

test('any name gives one visible path segment within the 255-byte limit', () => {
  const character = fc.oneof(
    fc.constantFrom('.', '/', '\\', ' '),
    fc.string({ unit: 'binary', maxLength: 1 }),
  );
  fc.assert(
    fc.property(fc.string({ unit: character, maxLength: 60, size: 'max' }), (name) => {
      const { fileName } = createGpxFile(createTestRoute({ name }));

      expect(fileName).toMatch(/^[^./\\][^/\\]*\.gpx$/);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    }),
    { seed: 1 },
  );
});
