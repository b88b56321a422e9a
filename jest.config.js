const [expoPackages, ...expoRest] = require('jest-expo/jest-preset').transformIgnorePatterns;

// Published only as ES modules, which Jest cannot load untransformed.
const esModules = [
    'geodesy',
    'saxen',
    '@exodus',
    'jose',
    '@mapbox',
    'pbf',
    'd3-[a-z]+',
    'internmap',
    'flatbush',
    'flatqueue',
    'quick-lru',
];
const appEsModules = [
    'geodesy',
    'saxen',
    '@exodus',
    'flatqueue',
    'immer',
    'react-redux',
    '@reduxjs',
    '@shopify/flash-list',
];

const nativeSpecs = ['<rootDir>/app/src/native/**/*.spec.ts', '<rootDir>/app/**/*.spec.tsx'];

module.exports = {
    testTimeout: 300_000,
    projects: [
        {
            displayName: 'node',
            testMatch: ['<rootDir>/**/*.spec.ts'],
            testPathIgnorePatterns: ['/node_modules/', '/test/browser/', '/app/src/native/'],
            modulePathIgnorePatterns: ['<rootDir>/\\w+/dist/'],
            testEnvironmentOptions: { customExportConditions: ['@hachure/source', 'node'] },
            transform: {
                '\\.ts$': ['ts-jest', { tsconfig: '<rootDir>/test/tsconfig.json' }],
                '\\.js$': ['babel-jest', { plugins: ['@babel/plugin-transform-modules-commonjs'] }],
            },
            transformIgnorePatterns: [`/node_modules/(?!(${esModules.join('|')})/)`],
        },
        {
            displayName: 'native',
            preset: 'jest-expo',
            testMatch: nativeSpecs,
            resolver: 'react-native-worklets/jest/resolver',
            setupFiles: [
                'react-native-gesture-handler/jestSetup',
                '<rootDir>/test/support/nodeTextDecoder.js',
            ],
            transformIgnorePatterns: [
                expoPackages.replace('(?!(', `(?!(${appEsModules.join('|')}|`),
                ...expoRest,
            ],
        },
    ],
};
