import path from 'node:path';
import { parseArgs } from 'node:util';

import { DataBuildError, getErrorMessage } from './DataBuildError';
import { DEFAULT_BUNDLE_DIRECTORY } from './directories';

export const USAGE = `Usage: npm run data -- [options]

  --download REGION...  Download the publishers' files first: united-kingdom, england, scotland,
                        wales, or English counties such as derbyshire
  --sources DIR         Where the source files are (default: data/downloads, then ../shared/uk-data)
  --osm FILE            Use this OpenStreetMap extract; repeat it to combine several
  --out DIR             Where to write the bundle (default: data/bundle)
  --help                Show this text`;

const OPTION_TYPES = {
  download: { type: 'string', multiple: true },
  sources: { type: 'string' },
  osm: { type: 'string', multiple: true },
  out: { type: 'string' },
  help: { type: 'boolean', short: 'h' },
} as const;

export interface CommandOptions {
  showHelp: boolean;
  regions: string[];
  sourceDirectory: string | null;
  osmFiles: string[];
  outputDirectory: string;
}

/** Throws DataBuildError for invalid arguments. */
export function parseOptions(args: string[]): CommandOptions {
  try {
    const { values, positionals } = parseArgs({ args, options: OPTION_TYPES, allowPositionals: true });
    if (!values.download && positionals.length > 0)
      throw new Error(`Unexpected argument '${positionals[0]}'`);
    return {
      showHelp: values.help ?? false,
      regions: [...(values.download ?? []), ...positionals],
      sourceDirectory: values.sources === undefined ? null : path.resolve(values.sources),
      osmFiles: (values.osm ?? []).map((filePath) => path.resolve(filePath)),
      outputDirectory: path.resolve(values.out ?? DEFAULT_BUNDLE_DIRECTORY),
    };
  } catch (cause) {
    throw new DataBuildError(`${getErrorMessage(cause)}\n\n${USAGE}`, { cause });
  }
}
