// Metro for debug builds: the release configuration, plus a route to the development server.
const {mergeConfig} = require('@react-native/metro-config');
const releaseConfig = require('../metro.config');
const {createApiProxy} = require('./createApiProxy');

const apiProxy = createApiProxy();

module.exports = mergeConfig(releaseConfig, {
    server: {
        enhanceMiddleware: metroMiddleware => (request, response, next) =>
            apiProxy(request, response, () => metroMiddleware(request, response, next)),
    },
});
