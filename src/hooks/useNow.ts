import {useEffect, useState} from 'react';
import {MINUTE_MS} from '../utils/time';
import {useAppStateEvent} from './useAppStateEvent';

/** The current time, updated every minute and on return to the foreground. */
export function useNow(): number {
    const [now, setNow] = useState(Date.now);
    useEffect(() => {
        const timer = setInterval(() => setNow(Date.now()), MINUTE_MS);
        return () => clearInterval(timer);
    }, []);
    useAppStateEvent('active', () => setNow(Date.now()));
    return now;
}
