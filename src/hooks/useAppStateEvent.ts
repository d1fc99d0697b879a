import {useEffect, useEffectEvent} from 'react';
import {AppState, type AppStateStatus} from 'react-native';

/** Calls `listener` each time the app enters `targetState`. */
export function useAppStateEvent(targetState: AppStateStatus, listener: () => void): void {
    const callListener = useEffectEvent(listener);
    useEffect(() => {
        const subscription = AppState.addEventListener('change', state => {
            if (state === targetState) {
                callListener();
            }
        });
        return () => subscription.remove();
    }, [targetState]);
}
