import {useSyncExternalStore} from 'react';
import {DEFAULT_PREFERENCES, type Preferences} from '../entities/Preferences';
import {useIsSubscribed} from './useIsSubscribed';
import {useStores} from './useScreenContext';

/** The preferences that apply now. Without a subscription they are the defaults, and the stored ones are kept. */
export function usePreferences(): Preferences {
    const {preferences} = useStores();
    const storedPreferences = useSyncExternalStore(preferences.subscribe, preferences.getValue);
    return useIsSubscribed() ? storedPreferences : DEFAULT_PREFERENCES;
}

export function useUpdatePreferences(): (change: (preferences: Preferences) => Preferences) => void {
    const {preferences, notices} = useStores();
    return change => {
        preferences
            .update(change)
            .catch(() => notices.show({message: "Couldn't open your settings, so nothing was changed. Try again."}));
    };
}
