const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

// The records and AsyncStorage's settings. Android leaves out whatever is not listed: the maps,
// which can be downloaded again, and the secure store, which another phone could not decrypt.
const INCLUDES = `
    <include domain="file" path="SQLite/hachure.db"/>
    <include domain="file" path="SQLite/hachure.db-wal"/>
    <include domain="database" path="RKStorage"/>
`;

/** By the manifest's attribute. The first is read up to Android 11, and the second from 12. */
const RULES = {
    'android:fullBackupContent': [
        'backup_rules',
        `<full-backup-content>${INCLUDES}</full-backup-content>`,
    ],
    'android:dataExtractionRules': [
        'data_extraction_rules',
        `<data-extraction-rules>
<cloud-backup>${INCLUDES}</cloud-backup>
<device-transfer>${INCLUDES}</device-transfer>
</data-extraction-rules>`,
    ],
};

function writeRules(mod) {
    const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
    mkdirSync(folder, { recursive: true });
    for (const [name, xml] of Object.values(RULES)) writeFileSync(join(folder, `${name}.xml`), xml);
    return mod;
}

function nameRules(mod) {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const [attribute, [name]] of Object.entries(RULES))
        application.$[attribute] = `@xml/${name}`;
    return mod;
}

/** Has a guest's routes and tracks follow them to a new Android phone. */
module.exports = (config) =>
    withAndroidManifest(withDangerousMod(config, ['android', writeRules]), nameRules);
