import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { ReadableStream } from 'node:stream/web';

import { unzipSync } from 'fflate';

import type { ProgressListener } from '../compiler/messages';
import { DataBuildError, getErrorMessage } from '../DataBuildError';
import { listBlobs } from '../sources/pbfBlobs';
import {
  getRegionDownload,
  listNationalDownloads,
  type Download,
  type PublisherOrigins,
} from './listDownloads';

const USER_AGENT = 'Fingerpost data build';

interface DownloadOptions {
  regions: string[];
  directory: string;
  origins: PublisherOrigins;
  onProgress?: ProgressListener;
}

async function saveResponse(
  { url, fileName }: Download,
  filePath: string,
  onProgress?: ProgressListener,
): Promise<void> {
  const response = await fetch(url, { headers: { 'User-Agent': USER_AGENT } });
  if (!response.ok || !response.body) throw new Error(`HTTP status ${response.status}`);
  const totalBytes = Number(response.headers.get('content-length')) || Infinity;
  let receivedBytes = 0;
  const body = Readable.fromWeb(response.body as ReadableStream).on('data', (chunk: Buffer) => {
    receivedBytes += chunk.length;
    onProgress?.({ stage: `Downloading ${fileName}`, fraction: receivedBytes / totalBytes });
  });
  await pipeline(body, createWriteStream(filePath));
}

/** A server can answer an unknown region with a web page and status 200. */
async function assertFileStructure(fileName: string, filePath: string): Promise<void> {
  if (fileName.endsWith('.zip')) unzipSync(await readFile(filePath), { filter: () => false });
  else listBlobs(filePath);
}

async function downloadFile(download: Download, { directory, onProgress }: DownloadOptions): Promise<void> {
  const filePath = path.join(directory, download.fileName);
  const partialPath = `${filePath}.partial`;
  try {
    await saveResponse(download, partialPath, onProgress);
    await assertFileStructure(download.fileName, partialPath);
    await rename(partialPath, filePath);
  } catch (cause) {
    await rm(partialPath, { force: true });
    throw new DataBuildError(`Cannot download ${download.url} (${getErrorMessage(cause)}).`, { cause });
  }
}

/** Downloads each source that `directory` lacks. A file appears only when it is complete. */
export async function downloadSources(options: DownloadOptions): Promise<void> {
  const { regions, directory, origins } = options;
  const downloads = [
    ...regions.map((region) => getRegionDownload(region, origins)),
    ...listNationalDownloads(origins),
  ];
  await mkdir(directory, { recursive: true });
  for (const download of downloads) {
    if (!existsSync(path.join(directory, download.fileName))) await downloadFile(download, options);
  }
}
