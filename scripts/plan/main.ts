import { createInterface } from 'node:readline';

import { createPathSource } from '@/engine/graph/createPathSource';
import { createGeocoder } from '@/engine/places/createGeocoder';

import { DEFAULT_BUNDLE_DIRECTORY } from '../data/directories';
import { openBundleDirectory } from '../data/openBundleDirectory';
import type { PlannerData } from './createTerminalServices';
import { formatTurn } from './formatTurn';
import { parseCommandLine, parseJsonLine, USAGE } from './parseInput';
import { runConversation } from './runConversation';

/** Rejects at the first invalid line, so that output lines never fall out of step with input lines. */
async function runJsonLines(data: PlannerData): Promise<void> {
  let lineNumber = 0;
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    lineNumber += 1;
    if (line.trim() === '') continue;
    const { fields, ...conversation } = parseJsonLine(line.trim(), lineNumber);
    console.log(JSON.stringify({ ...fields, turns: await runConversation(data, conversation) }));
  }
}

async function main(): Promise<void> {
  const commandLine = parseCommandLine(process.argv.slice(2));
  if (commandLine.isHelp) return console.log(USAGE);

  const bundle = openBundleDirectory(commandLine.bundleDirectory ?? DEFAULT_BUNDLE_DIRECTORY);
  const data = { geocoder: createGeocoder(bundle), pathSource: createPathSource(bundle) };
  if (commandLine.isJsonl) return runJsonLines(data);

  const turns = await runConversation(data, commandLine);
  turns.forEach((turn, index) =>
    console.log(formatTurn(commandLine.messages[index], turn, commandLine.units)),
  );
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
