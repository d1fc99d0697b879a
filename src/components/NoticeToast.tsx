import {type ReactElement, useSyncExternalStore} from 'react';
import {useStores} from '../hooks/useScreenContext';
import {useScreenMetrics} from '../hooks/useScreenMetrics';
import {SPACING} from '../styles/metrics';
import {Toast} from './Toast';

/** Shows the current notice at the top of the screen, clear of the main buttons. */
export function NoticeToast(): ReactElement | null {
    const {notices} = useStores();
    const {topInset} = useScreenMetrics();
    const notice = useSyncExternalStore(notices.subscribe, notices.getValue);
    return notice && <Toast notice={notice} onDismiss={notices.dismiss} style={{top: topInset + SPACING.sm}} />;
}
