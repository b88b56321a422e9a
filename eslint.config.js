const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescript = require('typescript-eslint');

const specs = ['**/*.spec.{ts,tsx}'];
const tooling = {
    regex: '(^|/)(dev|test|bench)(/|$)',
    message: 'What ships must work with dev/, test/ and bench/ deleted.',
};
const layers = (...names) => ({
    regex: `^\\..*/(${names.join('|')})(/|$)`,
    message: 'Imports run components → reducers and services → storage and ports → core.',
});
const frameworks = {
    regex: '^(node:|react|expo|@nestjs|@hachure)',
    message: 'core runs everywhere, so it takes nothing from one platform.',
};
const forbid = (files, ...patterns) => ({
    files,
    ignores: specs,
    rules: { 'no-restricted-imports': ['error', { patterns: [tooling, ...patterns] }] },
});
const screens = ['components', 'navigation', 'providers'];

module.exports = defineConfig(
    {
        ignores: [
            '**/dist/',
            '**/.expo/',
            '**/.data/',
            'app/ios/',
            'app/android/',
            'test-results/',
        ],
    },
    expo,
    {
        files: ['**/*.{ts,tsx}'],
        rules: {
            ...Object.assign({}, ...typescript.configs.recommended.map(({ rules }) => rules)),
            '@typescript-eslint/no-unused-vars': [
                'error',
                { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
            ],
            // The compiler checks these, and knows the workspaces' export conditions.
            'import/no-unresolved': 'off',
            'import/namespace': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
        },
    },
    { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
    forbid(['{api,app,desktop,mapmaker}/**']),
    forbid(['core/**'], frameworks),
    forbid(['core/src/node.ts']),
    forbid(['app/src/**'], layers('native')),
    forbid(['app/src/{queries,services,reducer,store}/**'], layers('native', ...screens)),
    forbid(
        ['app/src/{storage,ports}/**'],
        layers('native', ...screens, 'services', 'reducer', 'store'),
    ),
    forbid(['app/src/native/**'], layers(...screens, 'services', 'reducer', 'store', 'storage')),
    {
        files: ['app/src/**'],
        ignores: ['app/src/theme/**', ...specs],
        rules: {
            'no-restricted-syntax': [
                'error',
                {
                    selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
                    message: 'Colours come from the theme.',
                },
            ],
        },
    },
);
