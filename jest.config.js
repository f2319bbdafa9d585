const {compilerOptions} = require('./tsconfig.json');

const moduleNameMapper = Object.fromEntries(
    Object.entries(compilerOptions.paths).map(([alias, [target]]) => [
        `^${alias.replace('*', '(.*)')}$`,
        target.replace('.', '<rootDir>').replace('*', '$1'),
    ]),
);

const PACKAGES_TO_TRANSFORM = [
    '(jest-)?react-native',
    '@react-native',
    'expo',
    '@expo',
    '@react-navigation',
    'standard-navigation',
    '@shopify/flash-list',
    '@gorhom',
    'react-error-boundary',
];

const EMULATOR_RETRY_SETUP = '<rootDir>/test/setup/emulator_retry.ts';

const common = {moduleNameMapper, modulePathIgnorePatterns: ['/functions/lib/', '<rootDir>/.cache/']};

function defineNodeProject(displayName, testMatch) {
    return {
        ...common,
        displayName,
        testMatch,
        testEnvironment: 'node',
        transform: {'\\.[jt]sx?$': '<rootDir>/test/setup/esbuild_transformer.js'},
        // The Opus decoder ships only as ES modules.
        transformIgnorePatterns: ['/node_modules/(?!(opus-decoder|codec-parser|@wasm-audio-decoders)/)'],
        setupFiles: ['<rootDir>/test/setup/emulator_environment.ts'],
    };
}

function definePhoneProject(platform, testMatch) {
    return {
        ...common,
        displayName: platform,
        testMatch,
        preset: `jest-expo/${platform}`,
        testEnvironment: '<rootDir>/test/setup/phone_environment.js',
        resolver: '<rootDir>/test/setup/phone_resolver.js',
        transformIgnorePatterns: [`/node_modules/(?!(${PACKAGES_TO_TRANSFORM.join('|')}))`],
        setupFiles: ['<rootDir>/test/setup/emulator_environment.ts'],
        setupFilesAfterEnv: ['<rootDir>/test/setup/native_modules.ts', EMULATOR_RETRY_SETUP],
    };
}

const ACCEPTANCE_TESTS = '<rootDir>/test/acceptance/**/*.test.tsx';

module.exports = {
    testTimeout: 90_000,
    // The tests spend much of their time waiting for the emulators.
    maxWorkers: '100%',
    projects: [
        defineNodeProject('node', ['<rootDir>/{app,domain,functions,admin,dev,test/rules,test/server}/**/*.test.ts']),
        definePhoneProject('ios', [ACCEPTANCE_TESTS, '<rootDir>/app/**/*.test.tsx']),
        definePhoneProject('android', [ACCEPTANCE_TESTS]),
        {
            ...defineNodeProject('browser', ['<rootDir>/test/browser/**/*.test.ts']),
            setupFilesAfterEnv: [EMULATOR_RETRY_SETUP],
        },
        defineNodeProject('interop', ['<rootDir>/test/interop/**/*.test.ts']),
        defineNodeProject('build', ['<rootDir>/test/build/**/*.test.ts']),
    ],
};
