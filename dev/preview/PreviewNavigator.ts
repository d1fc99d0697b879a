import type {ComponentType} from 'react';
import type {Navigator, ScreenNavigation, ScreenRootProps, TopBarButton} from '../../src/services/Navigator';
import {ObservableValue} from '../../src/services/Observable';
import type {Route} from '../../src/utils/routes';

export interface StackEntry extends ScreenRootProps {
    id: number;
    topBarButton: ObservableValue<TopBarButton | null>;
}

/** One stack, for screens and modals alike, with no transitions. */
export class PreviewNavigator implements Navigator {
    readonly stack = new ObservableValue<StackEntry[]>([]);
    ScreenRoot: ComponentType<ScreenRootProps> = () => null;
    private nextEntryId = 0;

    async start(ScreenRoot: ComponentType<ScreenRootProps>, prepare: () => Promise<void>): Promise<void> {
        this.ScreenRoot = ScreenRoot;
        await prepare();
        this.setRoutes([{name: 'Home'}]);
    }

    private setRoutes(routes: Route[]): void {
        this.stack.setValue(routes.map(route => this.createEntry(route)));
    }

    private pushEntry(entry: StackEntry): void {
        this.stack.setValue([...this.stack.getValue(), entry]);
    }

    /** Removes the entry `id` and everything above it. Ids rise towards the top of the stack. */
    private popEntry(id: number): void {
        this.stack.setValue(this.stack.getValue().filter(entry => entry.id < id));
    }

    private createEntry(route: Route): StackEntry {
        const id = this.nextEntryId++;
        const topBarButton = new ObservableValue<TopBarButton | null>(null);
        const navigation: ScreenNavigation = {
            push: nextRoute => this.pushEntry(this.createEntry(nextRoute)),
            pop: () => this.popEntry(id),
            popToHome: () => this.stack.setValue(this.stack.getValue().slice(0, 1)),
            replaceStack: nextRoute => this.setRoutes([{name: 'Home'}, nextRoute]),
            showModal: nextRoute => this.pushEntry(this.createEntry(nextRoute)),
            dismissModal: () => this.stack.getValue().some(entry => entry.id === id) && this.popEntry(id),
            resetToHome: () => this.setRoutes([{name: 'Home'}]),
            addTopBarButton: button => {
                topBarButton.setValue(button);
                return () => topBarButton.setValue(null);
            },
            // The preview has no hardware Back button.
            addBackListener: () => () => undefined,
        };
        return {id, route, navigation, topBarButton};
    }
}
