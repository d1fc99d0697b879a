import {createContext, useContext} from 'react';
import type {ScreenNavigation} from '../services/Navigator';
import type {Services} from '../services/Services';
import type {Stores} from '../services/stores/createStores';

export interface ScreenContextValue {
    services: Services;
    stores: Stores;
    navigation: ScreenNavigation;
}

export const ScreenContext = createContext<ScreenContextValue | null>(null);

function useScreenContext(): ScreenContextValue {
    const value = useContext(ScreenContext);
    if (!value) {
        throw new Error('ScreenContext has no provider: render the screen through createScreenRoot');
    }
    return value;
}

export function useServices(): Services {
    return useScreenContext().services;
}

export function useStores(): Stores {
    return useScreenContext().stores;
}

export function useNavigation(): ScreenNavigation {
    return useScreenContext().navigation;
}
