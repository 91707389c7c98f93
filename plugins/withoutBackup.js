const { AndroidConfig, withAndroidManifest, withAppDelegate } = require('expo/config-plugins');
const withAndroidFile = require('./withAndroidFile');

const exclusions = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="."/>`)
  .join('\n');

const extractionRules = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${exclusions}
  </cloud-backup>
  <device-transfer>
${exclusions}
  </device-transfer>
</data-extraction-rules>
`;

/** From Android 12, `allowBackup: false` no longer stops a transfer to a new phone. */
function withoutAndroidTransfer(config) {
  config = withAndroidFile(config, 'main/res/xml/data_extraction_rules.xml', extractionRules);
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });
}

const launchEnd = '    return super.application(application, didFinishLaunchingWithOptions: launchOptions)';

const excludeFolders = `    // Keep the app's files, database and settings out of backups and transfers.
    for folder in [FileManager.SearchPathDirectory.documentDirectory, .applicationSupportDirectory] {
      if var url = try? FileManager.default.url(for: folder, in: .userDomainMask, appropriateFor: nil, create: true) {
        var values = URLResourceValues()
        values.isExcludedFromBackup = true
        try? url.setResourceValues(values)
      }
    }

`;

function withoutIosBackup(config) {
  return withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(excludeFolders)) return mod;
    if (!contents.includes(launchEnd))
      throw new Error('AppDelegate.swift has changed: update plugins/withoutBackup.js.');
    mod.modResults.contents = contents.replace(launchEnd, excludeFolders + launchEnd);
    return mod;
  });
}

module.exports = function withoutBackup(config) {
  return withoutIosBackup(withoutAndroidTransfer(config));
};
