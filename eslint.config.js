const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const {defineConfig, globalIgnores} = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const PHONE_FILES = ['app/**/*.{ts,tsx}', 'domain/**/*.ts', 'index.ts'];

// A layer may import only the layers after it.
const APP_LAYERS = ['navigation', 'screens', 'actions', 'queries', 'outbox', 'session', 'storage', 'services'];
const UI_LAYERS = ['components', 'theme', 'i18n', 'utils'];
const ORDERED_DIRECTORIES = [...APP_LAYERS, ...UI_LAYERS].map((layer) => `./app/${layer}`);

const IMPORT_ZONES = [
    ...ORDERED_DIRECTORIES.map((target, index) => ({
        target,
        from: ['./app/adapters', ...ORDERED_DIRECTORIES.slice(0, index)],
    })),
    {target: './app', from: ['./functions', './admin']},
    {target: './domain', from: ['./app', './functions', './admin']},
    {target: ['./functions', './admin'], from: './app'},
    {target: ['./app', './domain', './functions', './admin', './index.ts'], from: ['./dev', './test', './bench']},
];

const PHONE_SYNTAX_RESTRICTIONS = [
    {
        selector: 'Property[key.name=/^(left|right|(margin|padding|border\\w*)(Left|Right)\\w*)$/]',
        message: 'Use start and end styles, which mirror in a right-to-left layout.',
    },
    {selector: 'Identifier[name="__DEV__"]', message: 'Hand development behaviour in from dev/.'},
];

const LITERAL_RESTRICTIONS = [
    {selector: 'Literal[value=/^(#[\\da-fA-F]{3,8}$|rgba?\\(|hsla?\\()/]', message: 'Take colours from the theme.'},
    {selector: 'JSXText[value=/\\S/]', message: 'Take text from translate().'},
    {
        selector:
            'JSXAttribute[name.name=/^(accessibilityLabel|accessibilityHint|aria-label|label|placeholder|title)$/] > Literal[value=/\\S/]',
        message: 'Take text from translate().',
    },
];

const PROPERTIES_MISSING_ON_HERMES = [
    ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'Locale'].map((property) => ({
        object: 'Intl',
        property,
    })),
    {property: 'toSorted'},
    {object: 'Object', property: 'groupBy'},
    {object: 'Map', property: 'groupBy'},
    {object: 'AbortSignal', property: 'any'},
].map((restriction) => ({...restriction, message: 'Hermes does not implement it.'}));

module.exports = defineConfig([
    globalIgnores(['**/functions/lib', '**/.expo', '**/android', '**/ios', '.cache', 'dist', 'screenshots']),
    expoConfig,
    {
        // Without 'import/ignore', the search for cycles parses every dependency.
        settings: {'import/resolver': {typescript: true}, 'import/ignore': ['node_modules']},
        rules: {
            curly: 'error',
            eqeqeq: 'error',
            'no-nested-ternary': 'error',
            'import/no-cycle': ['error', {ignoreExternal: true}],
            // tsc checks these, and they parse every dependency.
            'import/namespace': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
        },
    },
    {
        files: ['**/*.js'],
        languageOptions: {globals: {__dirname: 'readonly'}},
    },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: [...TEST_FILES, 'bench/**'],
        extends: [typescriptEslint.configs.recommendedTypeChecked],
        languageOptions: {parserOptions: {projectService: true}},
        rules: {
            '@typescript-eslint/consistent-type-imports': 'error',
            '@typescript-eslint/no-non-null-assertion': 'error',
            '@typescript-eslint/no-unused-vars': ['error', {ignoreRestSiblings: true}],
            'import/no-restricted-paths': ['error', {zones: IMPORT_ZONES}],
        },
    },
    {
        files: PHONE_FILES,
        ignores: TEST_FILES,
        rules: {
            'no-console': 'error',
            'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator', 'crypto', 'Buffer'],
            'no-restricted-imports': [
                'error',
                {
                    paths: [
                        {name: 'react-native', importNames: ['Text'], message: 'Use @components/text.'},
                        {name: 'date-fns', message: 'Import one function by path; Metro bundles the whole index.'},
                        {name: 'date-fns-tz', message: 'Import one function by path; Metro bundles the whole index.'},
                    ],
                    patterns: ['@react-native-firebase/*', 'node:*'],
                },
            ],
            'no-restricted-properties': [
                'error',
                ...PROPERTIES_MISSING_ON_HERMES,
                {object: 'I18nManager', property: 'isRTL', message: 'It is stale until restart; use useLocale().'},
            ],
            'no-restricted-syntax': ['error', ...PHONE_SYNTAX_RESTRICTIONS, ...LITERAL_RESTRICTIONS],
        },
    },
    {
        files: ['app/theme/**'],
        rules: {'no-restricted-syntax': ['error', ...PHONE_SYNTAX_RESTRICTIONS]},
    },
    {
        files: ['app/components/text.tsx'],
        rules: {'no-restricted-imports': 'off'},
    },
    {
        files: TEST_FILES,
        extends: [jestPlugin.configs['flat/recommended']],
        rules: {'jest/expect-expect': ['error', {assertFunctionNames: ['expect', 'expect*']}]},
    },
]);
