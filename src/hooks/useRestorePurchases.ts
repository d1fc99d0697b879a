import {useState} from 'react';
import {useStores} from './useScreenContext';

/** `restorePurchases` reports its outcome in a notice, and resolves to true when a subscription was restored. */
export function useRestorePurchases(): {isRestoring: boolean; restorePurchases: () => Promise<boolean>} {
    const {subscription, notices} = useStores();
    const [isRestoring, setIsRestoring] = useState(false);

    async function restorePurchases(): Promise<boolean> {
        setIsRestoring(true);
        try {
            const isRestored = await subscription.restore();
            notices.show({
                message: isRestored ? 'Forkflip Plus is restored.' : 'Nothing to restore on this store account.',
            });
            return isRestored;
        } catch {
            notices.show({message: "Couldn't reach the store. Try again in a moment."});
            return false;
        } finally {
            setIsRestoring(false);
        }
    }

    return {isRestoring, restorePurchases};
}
