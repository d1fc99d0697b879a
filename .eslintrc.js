// The layers of src/, highest first. A layer imports from its own level and from the levels below it.
const LAYERS = [['screens'], ['hooks', 'components'], ['services'], ['factories'], ['entities']];

const getSourcePath = directory => `./src/${directory}`;

const layerZones = LAYERS.slice(1).map((directories, index) => ({
    target: directories.map(getSourcePath),
    from: LAYERS.slice(0, index + 1)
        .flat()
        .map(getSourcePath),
    message: 'Imports run one way: screens, then hooks and components, services, factories, entities.',
}));

const releaseZone = {
    target: ['./src', './index.js'],
    from: ['./dev', './test'],
    message: 'Release code imports nothing from dev/ or test/.',
};

module.exports = {
    root: true,
    extends: '@react-native',
    plugins: ['import'],
    ignorePatterns: [
        '!.*rc.js',
        '/android/',
        '/build/',
        '/coverage/',
        '/ios/',
        '/playwright-report/',
        '/server/',
        '/vendor/',
    ],
    reportUnusedDisableDirectives: true,
    settings: {
        'import/resolver': {node: {extensions: ['.ts', '.tsx', '.d.ts', '.js']}},
    },
    rules: {
        'import/no-restricted-paths': ['error', {basePath: __dirname, zones: [...layerZones, releaseZone]}],
    },
    overrides: [
        {
            files: ['src/entities/**'],
            rules: {
                'no-restricted-imports': [
                    'error',
                    {
                        patterns: [
                            {
                                group: ['react', 'react-native', 'react-native-*', '@react-native*'],
                                message: 'Entities are plain TypeScript: they import neither React nor React Native.',
                            },
                        ],
                    },
                ],
            },
        },
        {
            files: ['*.config.js', '.*rc.js', 'benchmarks/**', 'dev/createApiProxy.js', 'scripts/**'],
            env: {node: true},
        },
        {
            files: ['test/**'],
            env: {jest: true, node: true},
        },
    ],
};
