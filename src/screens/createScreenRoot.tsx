import {type ComponentType, createElement, type ReactElement, useMemo} from 'react';
import {View} from 'react-native';
import {ErrorBoundary} from '../components/ErrorBoundary';
import {NoticeToast} from '../components/NoticeToast';
import {ScreenContext} from '../hooks/useScreenContext';
import {createThemedStyles} from '../hooks/useTheme';
import type {ScreenRootProps} from '../services/Navigator';
import type {Services} from '../services/Services';
import type {Stores} from '../services/stores/createStores';
import {SCREEN_LOADERS} from './screenLoaders';

/** The component that a navigator mounts for every route. It applies the app's providers. */
export function createScreenRoot(services: Services, stores: Stores): ComponentType<ScreenRootProps> {
    return function ScreenRoot({route, navigation}: ScreenRootProps): ReactElement {
        const styles = useStyles();
        const context = useMemo(() => ({services, stores, navigation}), [navigation]);
        // The Route type already ties each name to its props.
        const Screen = SCREEN_LOADERS[route.name]() as ComponentType<object>;
        return (
            <ScreenContext value={context}>
                <View style={styles.screen}>
                    <ErrorBoundary onGoHome={() => navigation.resetToHome()}>
                        {createElement(Screen, route.props)}
                    </ErrorBoundary>
                    <NoticeToast />
                </View>
            </ScreenContext>
        );
    };
}

const useStyles = createThemedStyles(colors => ({
    screen: {flex: 1, backgroundColor: colors.background},
}));
