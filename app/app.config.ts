import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = 'app.hachure';
const SLATE = '#264653';
const WHY_LOCATION =
    'Hachure shows where you are on the map, guides you along routes and records your walks and rides.';
const WHY_ALWAYS =
    'Hachure can then be reopened by iOS, if it is closed while you record or follow a route.';

const GPX_UTI = 'com.topografix.gpx';
const GPX_MIME_TYPES = [
    'application/gpx+xml',
    'application/gpx',
    // What it is called by mail and messaging apps that do not know GPX.
    'application/xml',
    'text/xml',
    'application/octet-stream',
];

const config: ExpoConfig = {
    name: 'Hachure',
    slug: 'hachure',
    scheme: 'hachure',
    version,
    platforms: ['ios', 'android'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: './assets/images/icon.png',
    ios: {
        bundleIdentifier: APP_ID,
        supportsTablet: true,
        config: { usesNonExemptEncryption: false },
        infoPlist: {
            // This also puts "Open in Hachure" in the share sheet, with no extension.
            CFBundleDocumentTypes: [
                {
                    CFBundleTypeName: 'GPX',
                    CFBundleTypeRole: 'Viewer',
                    LSHandlerRank: 'Default',
                    LSItemContentTypes: [GPX_UTI],
                },
            ],
            UTImportedTypeDeclarations: [
                {
                    UTTypeIdentifier: GPX_UTI,
                    UTTypeDescription: 'GPX',
                    UTTypeConformsTo: ['public.xml'],
                    UTTypeTagSpecification: {
                        'public.filename-extension': ['gpx'],
                        'public.mime-type': ['application/gpx+xml'],
                    },
                },
            ],
            // So iOS hands over a copy, which the app deletes once it is open.
            LSSupportsOpeningDocumentsInPlace: false,
        },
    },
    android: {
        package: APP_ID,
        adaptiveIcon: {
            foregroundImage: './assets/images/adaptive-icon.png',
            monochromeImage: './assets/images/adaptive-icon.png',
            backgroundColor: SLATE,
        },
        intentFilters: [
            {
                action: 'VIEW',
                category: ['DEFAULT'],
                data: GPX_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
            },
        ],
        // expo-task-manager persists its jobs, and crashes on the first fix without this.
        permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
        blockedPermissions: [
            'ACTIVITY_RECOGNITION',
            'READ_EXTERNAL_STORAGE',
            'WRITE_EXTERNAL_STORAGE',
            'SYSTEM_ALERT_WINDOW',
        ].map((name) => `android.permission.${name}`),
    },
    plugins: [
        './plugins/withoutFetchOrPush.js',
        [
            'expo-splash-screen',
            { image: './assets/images/mark.png', imageWidth: 160, backgroundColor: SLATE },
        ],
        [
            'expo-location',
            {
                locationWhenInUsePermission: WHY_LOCATION,
                locationAlwaysAndWhenInUsePermission: WHY_ALWAYS,
                locationAlwaysPermission: WHY_ALWAYS,
                isIosBackgroundLocationEnabled: true,
                isAndroidForegroundServiceEnabled: true,
            },
        ],
        ['expo-notifications', { icon: './assets/images/mark.png', color: SLATE }],
        ['expo-sensors', { motionPermission: 'Hachure checks whether this device has a compass.' }],
        ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
        [
            'expo-sharing',
            {
                android: {
                    enabled: true,
                    singleShareMimeTypes: GPX_MIME_TYPES,
                    multipleShareMimeTypes: GPX_MIME_TYPES,
                },
            },
        ],
        ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY }],
        // iOS 27 stops an app at launch if it has no scene manifest.
        ['expo-build-properties', { ios: { enableSceneSupport: true } }],
        './plugins/withBackgroundLaunch.js',
        './plugins/withoutBackup.js',
        './plugins/withAndroidBackup.js',
        './plugins/withCurrentIntent.js',
    ],
};

export default config;
