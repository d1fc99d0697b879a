import {type ComponentType, type ReactElement, useEffect, useLayoutEffect, useState} from 'react';
import {Appearance} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Navigation} from 'react-native-navigation';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {createDefaultOptions, createStatusBarOptions} from '../utils/navigationOptions';
import {type Route, SCREEN_OPTIONS} from '../utils/routes';
import {NativeScreenNavigation, setHomeAsRoot} from './NativeScreenNavigation';
import type {Navigator, ScreenRootProps} from './Navigator';

interface NativeScreenProps {
    componentId: string;
    route: Route;
}

/** react-native-navigation mounts each screen as a separate React root, so each needs the native providers. */
function createNativeScreen(ScreenRoot: ComponentType<ScreenRootProps>): ComponentType<NativeScreenProps> {
    return function NativeScreen({componentId, route}: NativeScreenProps): ReactElement {
        const [navigation] = useState(() => new NativeScreenNavigation(componentId));

        useLayoutEffect(() => {
            navigation.isMounted = true;
            return () => {
                navigation.isMounted = false;
            };
        }, [navigation]);

        useEffect(() => {
            const subscription = Appearance.addChangeListener(() =>
                Navigation.mergeOptions(componentId, createStatusBarOptions(route.name)),
            );
            return () => subscription.remove();
        }, [componentId, route.name]);

        return (
            <GestureHandlerRootView>
                <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                    <ScreenRoot route={route} navigation={navigation} />
                </SafeAreaProvider>
            </GestureHandlerRootView>
        );
    };
}

export class NativeNavigator implements Navigator {
    start(ScreenRoot: ComponentType<ScreenRootProps>, prepare: () => Promise<void>): void {
        const NativeScreen = createNativeScreen(ScreenRoot);
        for (const name of Object.keys(SCREEN_OPTIONS)) {
            Navigation.registerComponent(name, () => NativeScreen);
        }
        // Fires again when Android recreates the activity.
        Navigation.events().registerAppLaunchedListener(async () => {
            Navigation.setDefaultOptions(createDefaultOptions());
            await prepare();
            await setHomeAsRoot();
        });
    }
}
