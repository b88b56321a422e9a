import { readFileSync } from 'node:fs';
import { execFileSync } from 'node:child_process';
import withAndroidBackup from '../../app/plugins/withAndroidBackup';
import withBackgroundLaunch from '../../app/plugins/withBackgroundLaunch';
import withCurrentIntent from '../../app/plugins/withCurrentIntent';
import withoutBackup from '../../app/plugins/withoutBackup';
import { secureAddress } from '../../app/src/services/api/secureAddress';
import { scratchFolders } from '../support/scratch';
import { expo, ROOT } from './expo';

const scratch = scratchFolders();
let strings, plist, entitlements, manifest;
beforeAll(() => {
    const config = JSON.parse(
        expo('app', ['config', '--type', 'introspect', '--json'], {
            GOOGLE_MAPS_ANDROID_KEY: 'a-key',
        }),
    );
    plist = config._internal.modResults.ios.infoPlist;
    entitlements = config._internal.modResults.ios.entitlements;
    manifest = config._internal.modResults.android.manifest.manifest;
    strings = config._internal.modResults.android.strings.resources.string;
});

test('iOS may run in the background for location alone, and says why in our own words for all that it asks', () => {
    expect(plist.UIBackgroundModes).toEqual(['location']);
    expect(entitlements).not.toHaveProperty('aps-environment');
    const reasons = Object.entries(plist).filter(
        ([key]) => key.endsWith('UsageDescription') && !key.includes('LocalNetwork'),
    );
    expect(reasons.map(([key]) => key)).toEqual(
        expect.arrayContaining([
            'NSLocationWhenInUseUsageDescription',
            'NSLocationAlwaysAndWhenInUseUsageDescription',
        ]),
    );
    expect(reasons.filter(([, reason]) => !reason.startsWith('Hachure '))).toEqual([]);
});

test('Android has what recording needs, and neither background location nor activity recognition', () => {
    const names = manifest['uses-permission']
        .filter(({ $ }) => $['tools:node'] !== 'remove')
        .map(({ $ }) => $['android:name'].split('.').pop());
    expect(names).toEqual(
        expect.arrayContaining([
            'ACCESS_FINE_LOCATION',
            'FOREGROUND_SERVICE_LOCATION',
            'RECEIVE_BOOT_COMPLETED',
        ]),
    );
    expect(names.filter((name) => /BACKGROUND|ACTIVITY|STORAGE/.test(name))).toEqual([]);
});

test('iOS offers Hachure for GPX files, and hands over a copy', () => {
    expect(plist).toMatchObject({
        CFBundleDocumentTypes: [{ LSItemContentTypes: ['com.topografix.gpx'] }],
        UTImportedTypeDeclarations: [
            {
                UTTypeIdentifier: 'com.topografix.gpx',
                UTTypeTagSpecification: { 'public.filename-extension': ['gpx'] },
            },
        ],
        LSSupportsOpeningDocumentsInPlace: false,
    });
});

test('Android offers Hachure to open or share GPX files, in the window that is already there', () => {
    const [activity] = manifest.application[0].activity;
    const actions = activity['intent-filter']
        .filter(({ data }) =>
            ['application/gpx+xml', 'text/xml'].every((type) =>
                data?.some(({ $ }) => $['android:mimeType'] === type),
            ),
        )
        .map(({ action }) => action[0].$['android:name'].split('.').pop());
    expect(actions.sort()).toEqual(['SEND', 'SEND_MULTIPLE', 'VIEW']);
    expect(activity.$['android:launchMode']).toBe('singleTask');
    expect(strings.find(({ $ }) => $.name === 'share_into_scheme')._).toBe('hachure');
});

test("Android takes the map view's key from the environment", () => {
    const [application] = manifest.application;
    expect(application['meta-data']).toContainEqual({
        $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'a-key' },
    });
});

test('Android backs up records and settings, and neither maps nor secrets', async () => {
    const platformProjectRoot = scratch();
    await withAndroidBackup({}).mods.android.dangerous({
        modRequest: { platformProjectRoot },
        mods: {},
    });
    function pathsIn(attribute) {
        const name = manifest.application[0].$[attribute].slice(1);
        const xml = readFileSync(`${platformProjectRoot}/app/src/main/res/${name}.xml`, 'utf8');
        return [...xml.matchAll(/<include .*path="(.*)"/g)].map(([, path]) => path);
    }
    const kept = ['SQLite/hachure.db', 'SQLite/hachure.db-wal', 'RKStorage'];
    expect(manifest.application[0].$['android:allowBackup']).toBe('true');
    expect(pathsIn('android:fullBackupContent')).toEqual(kept);
    expect(pathsIn('android:dataExtractionRules')).toEqual([...kept, ...kept]);
});

test("iOS has a scene manifest, and follows the system's theme", () => {
    expect(plist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
        UIWindowSceneSessionRoleApplication: [
            { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
        ],
    });
    expect(plist.UIUserInterfaceStyle).toBe('Automatic');
});

/** A file of Expo's own template, after the project has been generated twice. */
async function generatedTwice(path, apply) {
    const template = `${ROOT}/node_modules/expo/template.tgz`;
    const contents = execFileSync('tar', ['xzOf', template, `package/${path}`]).toString();
    const once = await apply({ modRequest: {}, mods: {}, modResults: { contents } });
    return (await apply(once)).modResults.contents;
}

const appDelegateWith = (plugin) =>
    generatedTwice('ios/HelloWorld/AppDelegate.swift', plugin({}).mods.ios.appDelegate);

test('Android keeps a new intent for JavaScript, and drops an old one before anything reads it', async () => {
    const kotlin = await generatedTwice(
        'android/app/src/main/java/com/helloworld/MainActivity.kt',
        withCurrentIntent({}).mods.android.mainActivity,
    );
    expect(kotlin.match(/setIntent|fun on\w+|super\.on\w+|ACTION_MAIN/g)).toEqual([
        ...['fun onNewIntent', 'setIntent', 'super.onNewIntent'],
        ...['fun onCreate', 'ACTION_MAIN', 'super.onCreate'],
    ]);
});

test("iOS leaves the maps' folder out of backups", async () => {
    const swift = await appDelegateWith(withoutBackup);
    const folder = /ROOT_FOLDER = '(\w+)'/.exec(
        readFileSync(`${ROOT}/app/src/native/files.ts`, 'utf8'),
    )[1];
    expect(swift.match(/isExcludedFromBackup = true/g)).toHaveLength(1);
    expect(swift).toContain(`appendingPathComponent("${folder}"`);
});

test('with no scene, iOS starts React Native by a method that its header declares', async () => {
    const calls = (await appDelegateWith(withBackgroundLaunch)).match(/initializeReactHost[^}]+/g);
    const header = readFileSync(
        `${ROOT}/node_modules/react-native/Libraries/AppDelegate/RCTRootViewFactory.h`,
        'utf8',
    );
    const labelsIn = (code) => code.toLowerCase().match(/\w+:/g);
    expect(calls.map(labelsIn)).toEqual([
        labelsIn(/initializeReactHostWith([^;]+)/.exec(header)[1]),
    ]);
});

test('a release refuses an API that is not on HTTPS', () => {
    expect(() => secureAddress('http://api.example.com')).toThrow('EXPO_PUBLIC_API_URL');
    expect(secureAddress('https://api.example.com')).toBe('https://api.example.com');
});
