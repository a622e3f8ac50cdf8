import { parseArgs } from 'node:util';
import { array, number, object, string, tuple } from 'yup';

import { toLatLon } from '@/engine/geo/measure';
import type { LatLon } from '@/types/geo';
import type { Units } from '@/types/settings';

export interface Conversation {
  here: LatLon | null;
  messages: string[];
  units?: Units;
}

interface CommandLine extends Conversation {
  bundleDirectory: string | undefined;
  isJsonl: boolean;
  isHelp: boolean;
}

export const USAGE = `Usage:
  npm run -s plan -- [--bundle DIR] [--here LAT,LON] [--miles] "8 km loop from Edale" "shorter"
  npm run -s plan -- [--bundle DIR] --jsonl < cases.jsonl > results.jsonl`;

const LINE_FORMAT = '{"here": [lat, lon] | null, "say": ["…"]}';

const positionSchema = tuple([
  number().min(-90).max(90).required(),
  number().min(-180).max(180).required(),
]).required();
const lineSchema = object({
  here: positionSchema.notRequired(),
  say: array(string().defined()).min(1).required(),
})
  .required()
  .strict();

function parseHereFlag(text: string): LatLon {
  const parts = text.split(',');
  if (!positionSchema.isValidSync(parts))
    throw new Error(`--here must be LAT,LON in degrees, not "${text}".`);
  return toLatLon(positionSchema.cast(parts));
}

export function parseCommandLine(args: string[]): CommandLine {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      bundle: { type: 'string' },
      here: { type: 'string' },
      miles: { type: 'boolean', default: false },
      jsonl: { type: 'boolean', default: false },
      help: { type: 'boolean', short: 'h', default: false },
    },
  });
  if (values.jsonl && (positionals.length > 0 || values.here !== undefined || values.miles)) {
    throw new Error(
      '--jsonl reads messages and positions from stdin, so it takes no message, --here or --miles.',
    );
  }
  if (!values.jsonl && !values.help && positionals.length === 0)
    throw new Error(`No message given.\n${USAGE}`);
  return {
    bundleDirectory: values.bundle,
    here: values.here === undefined ? null : parseHereFlag(values.here),
    messages: positionals,
    units: values.miles ? 'mi' : undefined,
    isJsonl: values.jsonl,
    isHelp: values.help,
  };
}

/** `fields` is the whole input object, which the output line repeats. */
export function parseJsonLine(line: string, lineNumber: number): Conversation & { fields: object } {
  try {
    const fields = lineSchema.validateSync(JSON.parse(line));
    return { fields, here: fields.here ? toLatLon(fields.here) : null, messages: fields.say };
  } catch (error) {
    throw new Error(`Line ${lineNumber} must be ${LINE_FORMAT}: ${(error as Error).message}`);
  }
}
