const { withAppDelegate } = require('expo/config-plugins');

const launchStatement =
  'return super.application(application, didFinishLaunchingWithOptions: launchOptions)';

const exclusionStatements = `var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var backupValues = URLResourceValues()
    backupValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(backupValues)`;

/** Keeps the database and photos, which name victims, out of iCloud backups. */
module.exports = function withBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (contents.includes(exclusionStatements)) return modConfig;
    if (!contents.includes(launchStatement)) {
      throw new Error(`AppDelegate.swift does not contain "${launchStatement}"`);
    }
    modConfig.modResults.contents = contents.replace(
      launchStatement,
      `${exclusionStatements}\n\n    ${launchStatement}`,
    );
    return modConfig;
  });
};
