import {BackHandler} from 'react-native';
import {type Layout, Navigation, OptionsModalPresentationStyle} from 'react-native-navigation';
import {createScreenOptions, createTopBarButton} from '../utils/navigationOptions';
import type {Route} from '../utils/routes';
import type {ScreenNavigation, TopBarButton} from './Navigator';

const MAIN_STACK_ID = 'MainStack';

function createLayout(route: Route): Layout {
    return {component: {name: route.name, passProps: {route}, options: createScreenOptions(route.name)}};
}

export function setHomeAsRoot(): Promise<unknown> {
    return Navigation.setRoot({root: {stack: {id: MAIN_STACK_ID, children: [createLayout({name: 'Home'})]}}});
}

/** One screen's commands, on react-native-navigation. */
export class NativeScreenNavigation implements ScreenNavigation {
    /** Cleared on unmount, after which the native screen no longer accepts commands. */
    isMounted = true;
    private isTransitioning = false;

    constructor(private readonly componentId: string) {}

    push(route: Route): void {
        this.runTransition(() => Navigation.push(this.componentId, createLayout(route)));
    }

    pop(): void {
        this.runTransition(() => Navigation.pop(this.componentId));
    }

    /** Not guarded against a running transition, because discarding secret picks must never be skipped. */
    popToHome(): void {
        Navigation.popToRoot(MAIN_STACK_ID);
    }

    replaceStack(route: Route): void {
        this.runTransition(() =>
            Navigation.setStackRoot(MAIN_STACK_ID, [createLayout({name: 'Home'}), createLayout(route)]),
        );
    }

    showModal(route: Route): void {
        const options = {modalPresentationStyle: OptionsModalPresentationStyle.fullScreen};
        this.runTransition(() => Navigation.showModal({stack: {children: [createLayout(route)], options}}));
    }

    dismissModal(): void {
        this.runTransition(() => Navigation.dismissModal(this.componentId));
    }

    resetToHome(): void {
        this.runTransition(async () => {
            await Navigation.dismissAllModals();
            await Navigation.setStackRoot(MAIN_STACK_ID, [createLayout({name: 'Home'})]);
        });
    }

    addTopBarButton({label, onPress}: TopBarButton): () => void {
        const subscription = Navigation.events().registerNavigationButtonPressedListener(event => {
            if (event.componentId === this.componentId && event.buttonId === label) {
                onPress();
            }
        });
        Navigation.mergeOptions(this.componentId, {topBar: {rightButtons: [createTopBarButton(label)]}});
        return () => {
            subscription.remove();
            if (this.isMounted) {
                Navigation.mergeOptions(this.componentId, {topBar: {rightButtons: []}});
            }
        };
    }

    addBackListener(listener: () => void): () => void {
        // BackHandler also calls the listeners of covered screens.
        let isVisible = true;
        const visibilitySubscription = Navigation.events().registerComponentDidAppearListener(event => {
            isVisible = event.componentId === this.componentId;
        });
        const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
            if (isVisible) {
                listener();
            }
            return isVisible;
        });
        return () => {
            visibilitySubscription.remove();
            backSubscription.remove();
        };
    }

    /** Ignores `command` while this screen's previous one runs, so that a double tap navigates once. */
    private async runTransition(command: () => Promise<unknown>): Promise<void> {
        if (this.isTransitioning || !this.isMounted) {
            return;
        }
        this.isTransitioning = true;
        try {
            await command();
        } finally {
            this.isTransitioning = false;
        }
    }
}
