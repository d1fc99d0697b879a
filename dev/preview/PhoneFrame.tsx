import {type ReactElement, useSyncExternalStore} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaFrameContext, SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {AppText} from '../../src/components/AppText';
import {IconButton} from '../../src/components/IconButton';
import {Touchable} from '../../src/components/Touchable';
import {useColors} from '../../src/hooks/useTheme';
import {SCREEN_OPTIONS} from '../../src/utils/routes';
import type {PreviewNavigator, StackEntry} from './PreviewNavigator';
import type {PHONES} from './previewSettings';

const TOP_BAR_HEIGHT = 48;

type Phone = (typeof PHONES)[keyof typeof PHONES];

function TopBar({entry, title}: {entry: StackEntry; title: string}): ReactElement {
    const button = useSyncExternalStore(entry.topBarButton.subscribe, entry.topBarButton.getValue);
    return (
        <View testID="top-bar" style={styles.topBar}>
            <AppText variant="rowTitle" align="center" style={styles.title}>
                {title}
            </AppText>
            <IconButton icon="chevron-left" label="Back" onPress={() => entry.navigation.pop()} />
            {button && (
                <Touchable label={button.label} feedback="fade" onPress={button.onPress} style={styles.topBarButton}>
                    <AppText color="primary">{button.label}</AppText>
                </Touchable>
            )}
        </View>
    );
}

/** A phone-sized stack of screens. As on a phone, covered screens stay mounted. */
export function PhoneFrame({navigator, phone}: {navigator: PreviewNavigator; phone: Phone}): ReactElement {
    const colors = useColors();
    const stack = useSyncExternalStore(navigator.stack.subscribe, navigator.stack.getValue);
    const {width, height, topInset, bottomInset} = phone;
    return (
        <GestureHandlerRootView testID="phone" style={{width, height, backgroundColor: colors.background}}>
            {stack.map(entry => {
                const {title} = SCREEN_OPTIONS[entry.route.name];
                const paddingTop = title === null ? 0 : topInset;
                const contentTop = title === null ? 0 : topInset + TOP_BAR_HEIGHT;
                return (
                    <div
                        key={entry.id}
                        className="screen"
                        data-testid={entry === stack.at(-1) ? 'screen' : 'covered-screen'}>
                        <View style={[StyleSheet.absoluteFill, {paddingTop}]}>
                            {title !== null && <TopBar entry={entry} title={title} />}
                            <SafeAreaFrameContext value={{x: 0, y: contentTop, width, height: height - contentTop}}>
                                <SafeAreaInsetsContext
                                    value={{top: topInset - paddingTop, bottom: bottomInset, left: 0, right: 0}}>
                                    <navigator.ScreenRoot route={entry.route} navigation={entry.navigation} />
                                </SafeAreaInsetsContext>
                            </SafeAreaFrameContext>
                        </View>
                    </div>
                );
            })}
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    topBar: {
        height: TOP_BAR_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingLeft: 4,
    },
    title: {position: 'absolute', left: 0, right: 0},
    topBarButton: {height: TOP_BAR_HEIGHT, justifyContent: 'center', paddingHorizontal: 20},
});
