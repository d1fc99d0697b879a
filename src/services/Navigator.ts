import type {ComponentType} from 'react';
import type {Route} from '../utils/routes';

export interface TopBarButton {
    label: string;
    onPress: () => void;
}

/** The commands of one mounted screen. Each `add` method returns the function that undoes it. */
export interface ScreenNavigation {
    push(route: Route): void;
    pop(): void;
    popToHome(): void;
    /** Leaves only Home and `route` in the stack, so that no gesture or button leads back to the other screens. */
    replaceStack(route: Route): void;
    showModal(route: Route): void;
    dismissModal(): void;
    /** Discards every screen and modal, and mounts a new Home. */
    resetToHome(): void;
    addTopBarButton(button: TopBarButton): () => void;
    /** While the screen is visible, Android's Back calls `listener` and does not leave the screen. */
    addBackListener(listener: () => void): () => void;
}

export interface ScreenRootProps {
    route: Route;
    navigation: ScreenNavigation;
}

export interface Navigator {
    /** Shows Home each time the platform launches the app's UI, once `prepare` has resolved. */
    start(ScreenRoot: ComponentType<ScreenRootProps>, prepare: () => Promise<void>): void;
}
