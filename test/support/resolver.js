const resolveReactNative = require('@react-native/jest-preset/jest/resolver');

// Reanimated modules whose .native variant requires the native runtime.
const REANIMATED_JS_MODULES =
    /^\..*\/(initializers|mutables|mappers|ConfigHelper|UpdateLayoutAnimations|useAnimatedRef|useAnimatedStyle|WorkletEventHandler|JSPropsUpdater|updateProps|util|css\/component\/AnimatedComponent)$/;

/** Resolves Worklets and parts of Reanimated to their JavaScript implementations, so that animations really run. */
module.exports = function resolveModule(request, options) {
    const isJsVariant =
        `${options.basedir} ${request}`.includes('react-native-worklets') ||
        (options.basedir.includes('react-native-reanimated') && REANIMATED_JS_MODULES.test(request));
    const extensions = options.extensions?.filter(extension => !(isJsVariant && extension.includes('native')));
    return resolveReactNative(request, {...options, extensions});
};
