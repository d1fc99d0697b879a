const {createProxyMiddleware} = require('http-proxy-middleware');

/** Returns middleware that forwards /api/* to the development server on API_PORT and passes other requests on. */
function createApiProxy() {
    return createProxyMiddleware({
        target: `http://127.0.0.1:${process.env.API_PORT}`,
        pathFilter: '/api/',
        pathRewrite: {'^/api': ''},
    });
}

module.exports = {createApiProxy};
