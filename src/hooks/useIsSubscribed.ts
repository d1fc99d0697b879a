import {useSyncExternalStore} from 'react';
import {useStores} from './useScreenContext';

export function useIsSubscribed(): boolean {
    const {subscription} = useStores();
    return useSyncExternalStore(subscription.subscribe, subscription.isSubscribed);
}
