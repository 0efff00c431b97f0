import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const LAUNCH_RETURN_PATTERN = /return super\.application\(application, didFinishLaunching/;

const EXCLUSION_SOURCE = `    do {
      var documentsUrl = URL.documentsDirectory
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentsUrl.setResourceValues(resourceValues)
    } catch {
      NSLog("Backup exclusion failed: %@", error.localizedDescription)
    }`;

/** Keeps Documents, which holds the database and the photos, out of iCloud backups. */
const withBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    // `mergeContents` throws, and so fails the build, if the template loses the anchor.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      tag: 'backup-exclusion',
      anchor: LAUNCH_RETURN_PATTERN,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });

export default withBackupExclusion;
