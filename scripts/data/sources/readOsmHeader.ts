import { PbfReader } from 'pbf';

import { createCorruptSourceError, DataBuildError } from '../DataBuildError';
import { listBlobs, readBlob } from './pbfBlobs';
import { isFile } from './sourceFiles';

/** Field numbers from the OSM PBF schema, osmformat.proto. */
const HeaderField = { WritingProgram: 16, ReplicationUrl: 34 } as const;

/** Fields that the file omits are empty. */
export interface OsmHeader {
  writingProgram: string;
  replicationUrl: string;
}

export async function readOsmHeader(filePath: string): Promise<OsmHeader> {
  if (!isFile(filePath)) {
    throw new DataBuildError(`${filePath} does not exist or is not a file.`);
  }
  try {
    const [headerBlob] = listBlobs(filePath);
    return new PbfReader(await readBlob(headerBlob)).readFields(
      (field, header, reader) => {
        if (field === HeaderField.WritingProgram) header.writingProgram = reader.readString();
        else if (field === HeaderField.ReplicationUrl) header.replicationUrl = reader.readString();
      },
      { writingProgram: '', replicationUrl: '' },
    );
  } catch (cause) {
    throw createCorruptSourceError(filePath, cause);
  }
}
