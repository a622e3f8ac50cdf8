import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

/** Documents holds both the database and the offline packs, and the flag covers a directory's contents. */
const EXCLUSION_SOURCE = `    if var documentsURL = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try? documentsURL.setResourceValues(resourceValues)
    }`;

/** Idempotent. Throws if `appDelegateSource` has no launch method in the expected form. */
export function addBackupExclusion(appDelegateSource: string): string {
  return CodeGenerator.mergeContents({
    tag: 'fingerpost-backup-exclusion',
    src: appDelegateSource,
    newSrc: EXCLUSION_SOURCE,
    anchor: /return super\.application\(application, didFinishLaunchingWithOptions:/,
    offset: 0,
    comment: '//',
  }).contents;
}

/** Keeps saved walks and maps out of iCloud backups, for which iOS has no Info.plist setting. */
export const withIosBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = addBackupExclusion(modConfig.modResults.contents);
    return modConfig;
  });
