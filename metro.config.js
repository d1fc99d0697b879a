const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const dotenv = require('dotenv');

// Xcode and Android Studio start Metro without the npm scripts, so .env is loaded here.
dotenv.config({path: path.join(__dirname, '.env'), quiet: true});

const {API_URL = '', GOOGLE_MAPS_API_KEY = ''} = process.env;
const defaultConfig = getDefaultConfig(__dirname);

function assertReleaseApiUrl() {
    if (!API_URL.startsWith('https://') || !URL.canParse(API_URL)) {
        throw new Error(
            `A release bundle requires API_URL to be the HTTPS URL of the Forkflip server, but it is "${API_URL}". ` +
                'Set it in .env, or run `API_URL=https://api.example.com npm run bundle`',
        );
    }
}

function createDirectoryPattern(directory) {
    const escapedPath = path.join(__dirname, directory, path.sep).replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
    return new RegExp(`^${escapedPath}`);
}

module.exports = mergeConfig(defaultConfig, {
    // Babel inlines these variables, so a new value must invalidate the cached transforms.
    cacheVersion: JSON.stringify({API_URL, GOOGLE_MAPS_API_KEY}),
    resolver: {
        assetExts: defaultConfig.resolver.assetExts.filter(extension => extension !== 'svg'),
        sourceExts: [...defaultConfig.resolver.sourceExts, 'svg'],
        blockList: [
            defaultConfig.resolver.blockList,
            ...['server', 'build', 'test-results'].map(createDirectoryPattern),
        ],
    },
    transformer: {
        babelTransformerPath: require.resolve('react-native-svg-transformer/react-native'),
        // Metro calls this once per bundle, cached or not, whether npm, Xcode or Gradle requested it.
        getTransformOptions: (entryFiles, options, getDependencies) => {
            if (!options.dev) {
                assertReleaseApiUrl();
            }
            return defaultConfig.transformer.getTransformOptions(entryFiles, options, getDependencies);
        },
    },
});
