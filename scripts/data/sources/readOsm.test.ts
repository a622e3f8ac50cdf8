import { writeFileSync } from 'node:fs';

import { encodeOsmPbf, type OsmElements } from '../../../dev/synthetic/encodeOsmPbf';
import { setUpTemporaryDirectory } from '../../../test/support/paths/setUpTemporaryDirectory';
import type { OsmArea, OsmNode, OsmWay } from './osmTypes';
import { readOsm } from './readOsm';

const resolvePath = setUpTemporaryDirectory();

/** Real ids exceed 32 bits. */
const NODE_IDS = [1, 2, 3, 4, 5].map((offset) => 2 ** 33 + offset);
const NODES = NODE_IDS.map((id, index) => ({ id, lat: 52 + index / 8, lon: -1 - (index % 2) / 4 }));
const WAY = { id: 7, nodeIds: NODE_IDS, tags: { highway: 'path' } };

async function readFiles(...contents: Uint8Array[]) {
  const filePaths = contents.map((_, index) => resolvePath(`${index}.osm.pbf`));
  contents.forEach((bytes, index) => writeFileSync(filePaths[index], bytes));
  const result = { nodes: [] as OsmNode[], ways: [] as OsmWay[], areas: [] as OsmArea[] };
  await readOsm(filePaths, [
    {
      acceptsElement: (tags) => Object.keys(tags).length > 0,
      handleNode: (node) => result.nodes.push(node),
      handleWay: (way) => result.ways.push(way),
      handleArea: (area) => result.areas.push(area),
    },
  ]);
  return result;
}

it("resolves a way's coordinates", async () => {
  const { ways } = await readFiles(encodeOsmPbf({ nodes: NODES, ways: [WAY] }));
  expect(ways).toMatchObject([{ id: 7, tags: WAY.tags, points: NODES.map(({ lat, lon }) => [lat, lon]) }]);
});

it('splits a way at a node that the extract omits', async () => {
  const { ways } = await readFiles(
    encodeOsmPbf({ nodes: NODES.filter((_, index) => index !== 2), ways: [WAY] }),
  );
  expect(ways.map(({ points }) => points.length)).toEqual([2, 2]);
});

it('delivers an element once when extracts overlap', async () => {
  const extract = encodeOsmPbf({
    nodes: [{ id: 1, lat: 52, lon: -1, tags: { amenity: 'pub' } }, ...NODES],
    ways: [WAY],
  });
  expect(await readFiles(extract, extract)).toMatchObject({ nodes: [{ id: 1 }], ways: [{ id: 7 }] });
});

it('gives a node the same index in every extract', async () => {
  const { ways } = await readFiles(
    encodeOsmPbf({ nodes: NODES.slice(0, 3), ways: [{ ...WAY, nodeIds: NODE_IDS.slice(0, 3) }] }),
    encodeOsmPbf({ nodes: NODES.slice(2), ways: [{ ...WAY, id: 8, nodeIds: NODE_IDS.slice(2) }] }),
  );
  expect(ways[1].nodeIndexes[0]).toBe(ways[0].nodeIndexes[2]);
});

it('assembles a ring from member ways that run in opposite directions', async () => {
  const elements: OsmElements = {
    nodes: NODES,
    ways: [
      { id: 1, nodeIds: NODE_IDS.slice(0, 3), tags: {} },
      { id: 2, nodeIds: [NODE_IDS[0], NODE_IDS[3], NODE_IDS[2]], tags: {} },
    ],
    relations: [
      { id: 1, tags: { type: 'multipolygon' }, members: [1, 2].map((wayId) => ({ wayId, role: 'outer' })) },
    ],
  };
  const { areas } = await readFiles(encodeOsmPbf(elements));
  expect(areas[0].outerRings).toEqual([[0, 1, 2, 3, 0].map((index) => [NODES[index].lat, NODES[index].lon])]);
});

it('names the file when it is truncated at any length', async () => {
  const extract = encodeOsmPbf({ nodes: NODES, ways: [WAY] });
  for (let length = 0; length < extract.length; length += 7) {
    await expect(readFiles(extract.subarray(0, length))).rejects.toThrow(
      /0\.osm\.pbf is truncated or corrupt/,
    );
  }
});
