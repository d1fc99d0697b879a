import {useCallback, useEffect, useState} from 'react';
import type {Offer} from '../../entities/Offer';
import {useStores} from '../../hooks/useScreenContext';

export type OffersState = {status: 'loading'} | {status: 'error'} | {status: 'loaded'; offers: Offer[]};

export function useOffers(): {state: OffersState; load: () => void} {
    const {subscription} = useStores();
    const [state, setState] = useState<OffersState>({status: 'loading'});
    const load = useCallback(() => {
        setState({status: 'loading'});
        subscription.getOffers().then(
            offers => setState({status: 'loaded', offers}),
            () => setState({status: 'error'}),
        );
    }, [subscription]);
    useEffect(load, [load]);
    return {state, load};
}
