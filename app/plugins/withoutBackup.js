const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH = /didFinishLaunchingWithOptions launchOptions:[^{]+\{\n/;
const EXCLUDE = `    // Maps run to gigabytes and can be downloaded again, so they stay out of iCloud backups.
    var offlineFolder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("offline", isDirectory: true)
    try? FileManager.default.createDirectory(at: offlineFolder, withIntermediateDirectories: true)
    var offlineValues = URLResourceValues()
    offlineValues.isExcludedFromBackup = true
    try? offlineFolder.setResourceValues(offlineValues)

`;

/** Keeps the folder of src/native/files.ts out of iOS backups, which expo-file-system cannot. */
module.exports = (config) =>
    withAppDelegate(config, (mod) => {
        const { contents } = mod.modResults;
        if (contents.includes(EXCLUDE)) return mod;
        if (!LAUNCH.test(contents))
            throw new Error('withoutBackup: the app delegate has changed shape.');
        mod.modResults.contents = contents.replace(LAUNCH, (launch) => launch + EXCLUDE);
        return mod;
    });
