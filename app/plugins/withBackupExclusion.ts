import {
  CodeGenerator,
  withAppDelegate,
  withInfoPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** The attribute covers the directory's descendants. File operations can reset it, so every launch sets it. */
const EXCLUSION_SOURCE = `    for var directory in FileManager.default.urls(for: .documentDirectory, in: .userDomainMask) {
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      do {
        try directory.setResourceValues(resourceValues)
      } catch {
        NSLog("Could not exclude the documents directory from backups: %@", error.localizedDescription)
      }
    }`;

/** Keeps unsent captures and AsyncStorage out of iOS backups. expo-file-system has no call for it. */
const withBackupExclusion: ConfigPlugin = config => {
  const configWithStorageExcluded = withInfoPlist(config, plistConfig => {
    plistConfig.modResults.RCTAsyncStorageExcludeFromBackup = true;
    return plistConfig;
  });
  return withAppDelegate(configWithStorageExcluded, delegateConfig => {
    // Fails the build if a new template lacks the anchor.
    delegateConfig.modResults.contents = CodeGenerator.mergeContents({
      src: delegateConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      tag: 'backup-exclusion',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return delegateConfig;
  });
};

export default withBackupExclusion;
