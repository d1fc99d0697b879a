import type {ReactNode} from 'react';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {useIsSubscribed} from '../../hooks/useIsSubscribed';
import {useNavigation} from '../../hooks/useScreenContext';

/** Covers a subscriber screen when the subscription lapses while it is open. */
export function SubscriberGate({children}: {children: ReactNode}): ReactNode {
    const navigation = useNavigation();
    if (useIsSubscribed()) {
        return children;
    }
    return (
        <EmptyState title="Forkflip Plus has ended" message="Your cuisines are kept, and come back when you renew.">
            <Button label="Upgrade" onPress={() => navigation.showModal({name: 'Upgrade/Offers'})} />
        </EmptyState>
    );
}
