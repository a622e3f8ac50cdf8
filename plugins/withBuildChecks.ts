import { type ConfigPlugin, type ModPlatform, withDangerousMod } from 'expo/config-plugins';

import { assertBundleIsShippable } from './assertBundleIsShippable';
import type { BuildSettings } from './readBuildSettings';

const PLATFORMS: ModPlatform[] = ['android', 'ios'];

function assertCanBuild(platform: ModPlatform, projectDirectory: string, settings: BuildSettings): void {
  if (platform === 'android' && !settings.androidMapsApiKey) {
    throw new Error(
      'ANDROID_MAPS_API_KEY is not set, and the map crashes without it. See docs/releasing.md.',
    );
  }
  assertBundleIsShippable(projectDirectory, settings.variant);
}

/** Stops `expo prebuild`. Only it runs dangerous mods, so `expo export` and `expo config` need no key. */
export const withBuildChecks: ConfigPlugin<BuildSettings> = (config, settings) =>
  PLATFORMS.reduce(
    (checkedConfig, platform) =>
      withDangerousMod(checkedConfig, [
        platform,
        (modConfig) => {
          assertCanBuild(platform, modConfig.modRequest.projectRoot, settings);
          return modConfig;
        },
      ]),
    config,
  );
