import { createInterface } from 'node:readline';

import { createPathSource } from '@/engine/graph/createPathSource';
import { createGeocoder } from '@/engine/places/createGeocoder';

import { DEFAULT_BUNDLE_DIRECTORY } from '../data/directories';
import { openBundleDirectory } from '../data/openBundleDirectory';
import type { PlannerData } from './createTerminalServices';
import { formatTurn } from './formatTurn';
import { parseCommandLine, parseJsonLine, USAGE } from './parseInput';
import { runConversation } from './runConversation';

function reportError(error: unknown): void {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}

/** An invalid line is reported on stderr, and the remaining lines still run. */
async function runJsonLines(data: PlannerData): Promise<void> {
  let lineNumber = 0;
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    lineNumber += 1;
    if (line.trim() === '') continue;
    try {
      const { fields, ...conversation } = parseJsonLine(line.trim(), lineNumber);
      console.log(JSON.stringify({ ...fields, turns: await runConversation(data, conversation) }));
    } catch (error) {
      reportError(error);
    }
  }
}

async function main(): Promise<void> {
  const commandLine = parseCommandLine(process.argv.slice(2));
  if (commandLine.isHelp) return console.log(USAGE);

  const bundle = openBundleDirectory(commandLine.bundleDirectory ?? DEFAULT_BUNDLE_DIRECTORY);
  const data = { geocoder: createGeocoder(bundle), pathSource: createPathSource(bundle) };
  if (commandLine.isJsonl) return runJsonLines(data);

  const turns = await runConversation(data, commandLine);
  turns.forEach((turn, index) => console.log(formatTurn(commandLine.messages[index], turn)));
}

main().catch(reportError);
