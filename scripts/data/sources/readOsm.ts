import { IdIndexBuilder } from '../collections/IdIndex';
import { createCorruptSourceError } from '../DataBuildError';
import { OsmResolver, type OsmSelection } from './OsmResolver';
import type { OsmHandler } from './osmTypes';
import { listBlobs, readBlob, type BlobLocation } from './pbfBlobs';
import {
  forEachNode,
  forEachRelation,
  forEachWay,
  parsePrimitiveBlock,
  type PrimitiveBlock,
  type RawRelation,
} from './primitiveBlock';

const PASS_COUNT = 4;

type BlockVisitor = (block: PrimitiveBlock, blob: BlobLocation) => void;
type PassRunner = (blobs: BlobLocation[], visitBlock: BlockVisitor) => Promise<void>;

interface FileIndex {
  nodeBlobs: BlobLocation[];
  wayBlobs: BlobLocation[];
  relations: Map<number, RawRelation>;
}

function listDataBlobs(filePath: string): BlobLocation[] {
  try {
    return listBlobs(filePath).filter((blob) => blob.type === 'OSMData');
  } catch (cause) {
    throw createCorruptSourceError(filePath, cause);
  }
}

async function readPrimitiveBlock(blob: BlobLocation): Promise<PrimitiveBlock> {
  try {
    return parsePrimitiveBlock(await readBlob(blob));
  } catch (cause) {
    throw createCorruptSourceError(blob.filePath, cause);
  }
}

function createPassRunner(onProgress?: (fraction: number) => void): PassRunner {
  let completedPassCount = 0;
  return async (blobs, visitBlock) => {
    let pendingBlock = blobs.length > 0 ? readPrimitiveBlock(blobs[0]) : null;
    for (let index = 0; pendingBlock; index++) {
      const block = await pendingBlock;
      // The next blob inflates on the thread pool while this one is visited.
      pendingBlock = index + 1 < blobs.length ? readPrimitiveBlock(blobs[index + 1]) : null;
      visitBlock(block, blobs[index]);
      onProgress?.((completedPassCount + (index + 1) / blobs.length) / PASS_COUNT);
    }
    completedPassCount++;
  };
}

async function indexFiles(
  filePaths: string[],
  handlers: OsmHandler[],
  runPass: PassRunner,
): Promise<FileIndex> {
  const blobs = filePaths.flatMap(listDataBlobs);
  const index: FileIndex = { nodeBlobs: [], wayBlobs: [], relations: new Map() };
  await runPass(blobs, (block, blob) => {
    if (block.nodeGroups.length > 0) index.nodeBlobs.push(blob);
    if (block.wayGroups.length > 0) index.wayBlobs.push(blob);
    if (block.relationGroups.length === 0) return;
    forEachRelation(block, (relation) => {
      const isArea = relation.tags.type === 'multipolygon' || relation.tags.type === 'boundary';
      if (isArea && handlers.some((handler) => handler.acceptsElement(relation.tags, 'relation'))) {
        index.relations.set(relation.id, relation);
      }
    });
  });
  // Ways follow nodes, so a file cut exactly between two blobs usually shows up this way.
  const emptyFilePath = filePaths.find(
    (filePath) => !index.wayBlobs.some((blob) => blob.filePath === filePath),
  );
  if (emptyFilePath) throw createCorruptSourceError(emptyFilePath, 'it contains no ways');
  return index;
}

async function selectElements(
  index: FileIndex,
  handlers: OsmHandler[],
  runPass: PassRunner,
): Promise<OsmSelection> {
  const memberIds = new IdIndexBuilder();
  index.relations.forEach(({ wayMembers }) => wayMembers.forEach(({ id }) => memberIds.add(id)));
  const memberWayIds = memberIds.build();
  const wayIds = new IdIndexBuilder();
  const nodeIds = new IdIndexBuilder();
  await runPass(index.wayBlobs, (block) =>
    forEachWay(block, (way) => {
      const isAccepted = handlers.some((handler) => handler.acceptsElement(way.tags, 'way'));
      if (!isAccepted && memberWayIds.indexOf(way.id) < 0) return;
      wayIds.add(way.id);
      for (const nodeId of way.nodeIds) nodeIds.add(nodeId);
    }),
  );
  return { memberWayIds, wayIds: wayIds.build(), nodeIds: nodeIds.build() };
}

/**
 * Streams OSM PBF files, which may overlap, to `handlers`. It reads relations, then ways, to learn which
 * nodes are needed, so memory grows with the accepted elements and not with the files.
 */
export async function readOsm(
  filePaths: string[],
  handlers: OsmHandler[],
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const runPass = createPassRunner(onProgress);
  const index = await indexFiles(filePaths, handlers, runPass);
  const resolver = new OsmResolver(await selectElements(index, handlers, runPass), handlers);
  await runPass(index.nodeBlobs, (block) =>
    forEachNode(block, (id, lat, lon, tags) => resolver.addNode(id, lat, lon, tags)),
  );
  await runPass(index.wayBlobs, (block) => forEachWay(block, (way) => resolver.addWay(way)));
  index.relations.forEach((relation) => resolver.addRelation(relation));
}
