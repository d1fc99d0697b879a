module.exports = {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
        // Keep this list in step with cacheVersion in metro.config.js.
        ['transform-inline-environment-variables', {include: ['API_URL', 'GOOGLE_MAPS_API_KEY']}],
        // The worklets plugin must be last.
        'react-native-worklets/plugin',
    ],
};
