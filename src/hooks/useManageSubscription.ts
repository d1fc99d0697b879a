import {useStores} from './useScreenContext';

export function useManageSubscription(): () => void {
    const {subscription, notices} = useStores();
    return () => {
        subscription
            .openManage()
            .catch(() => notices.show({message: "Couldn't open the store. Manage Plus in your store account."}));
    };
}
