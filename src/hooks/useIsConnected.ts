import {useSyncExternalStore} from 'react';
import {useServices} from './useScreenContext';

export function useIsConnected(): boolean {
    const {connectivity} = useServices();
    return useSyncExternalStore(connectivity.subscribe, connectivity.getValue);
}
