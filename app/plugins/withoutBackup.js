const withLaunchCode = require('./withLaunchCode');

const EXCLUDE = `    // Maps run to gigabytes and can be downloaded again, so they stay out of iCloud backups.
    var offlineFolder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("offline", isDirectory: true)
    try? FileManager.default.createDirectory(at: offlineFolder, withIntermediateDirectories: true)
    var offlineValues = URLResourceValues()
    offlineValues.isExcludedFromBackup = true
    try? offlineFolder.setResourceValues(offlineValues)

`;

/** Keeps the folder of src/native/files.ts out of iOS backups, which expo-file-system cannot. */
module.exports = (config) => withLaunchCode(config, EXCLUDE);
