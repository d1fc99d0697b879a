// Metro for the browser preview. Its platform is react-native-web; every stand-in comes from index.tsx.
const fs = require('node:fs');
const path = require('node:path');
const {mergeConfig} = require('@react-native/metro-config');
const releaseConfig = require('../../metro.config');
const {createApiProxy} = require('../createApiProxy');

const STATIC_FILES = {
    '/': ['text/html', './index.html'],
    '/static/preview.css': ['text/css', './preview.css'],
    '/static/app-icon.svg': ['image/svg+xml', '../../assets/svg/app-icon.svg'],
    '/static/inter.woff2': ['font/woff2', '@fontsource-variable/inter/files/inter-latin-opsz-normal.woff2'],
    '/static/icons.ttf': ['font/ttf', '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'],
};

function serveStaticFile(request, response, next) {
    const staticFile = STATIC_FILES[request.url.split('?')[0]];
    if (!staticFile) {
        return next();
    }
    const [contentType, modulePath] = staticFile;
    response.setHeader('Content-Type', contentType);
    response.end(fs.readFileSync(require.resolve(modulePath)));
}

const apiProxy = createApiProxy();

module.exports = mergeConfig(releaseConfig, {
    projectRoot: path.resolve(__dirname, '../..'),
    resolver: {
        platforms: ['web'],
        resolverMainFields: ['browser', 'module', 'main'],
        unstable_conditionNames: ['browser'],
        resolveRequest: (context, moduleName, platform) =>
            context.resolveRequest(
                {...context, preferNativePlatform: false},
                moduleName === 'react-native' ? 'react-native-web' : moduleName,
                platform,
            ),
    },
    // React Native's start-up modules and polyfills are for the phone.
    serializer: {getModulesRunBeforeMainModule: () => [], getPolyfills: () => []},
    server: {
        enhanceMiddleware: metroMiddleware => (request, response, next) =>
            apiProxy(request, response, () =>
                serveStaticFile(request, response, () => metroMiddleware(request, response, next)),
            ),
    },
});
