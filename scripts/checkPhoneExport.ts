import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const APP_MODULE = '/app/App.tsx';
const TOOLING_MODULE_PATTERN =
  /^\/(dev|test|scripts|data\/synthetic|node_modules\/(leaflet|react-native-web))\//;

/** Module paths are relative to the project root, with a leading slash. */
function listBundledModules(exportDirectory: string, platform: string): string[] {
  const directory = path.join(exportDirectory, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources);
}

/** Throws if the output of `expo export --source-maps` holds a dev or test module. */
function checkPhoneExport(exportDirectory: string): void {
  for (const platform of PLATFORMS) {
    const modulePaths = listBundledModules(exportDirectory, platform);
    if (!modulePaths.includes(APP_MODULE))
      throw new Error(`The ${platform} source map does not list ${APP_MODULE}.`);
    const toolingPaths = modulePaths.filter((modulePath) => TOOLING_MODULE_PATTERN.test(modulePath));
    if (toolingPaths.length > 0) throw new Error(`The ${platform} bundle holds ${toolingPaths.join(', ')}.`);
    console.log(`${platform}: ${modulePaths.length} modules, none from dev/ or test/`);
  }
}

checkPhoneExport(process.argv[2]);
