const { withAppDelegate } = require('expo/config-plugins');

const ANCHOR =
  'return super.application(application, didFinishLaunchingWithOptions: launchOptions)';
const EXCLUSION = `var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(resourceValues)
    `;

/** Keeps the cached stories out of iCloud backups. expo-file-system has no API for this flag. */
module.exports = function withBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (!contents.includes(ANCHOR))
      throw new Error(`AppDelegate.swift does not contain "${ANCHOR}"`);
    if (!contents.includes(EXCLUSION))
      modConfig.modResults.contents = contents.replace(ANCHOR, EXCLUSION + ANCHOR);
    return modConfig;
  });
};
