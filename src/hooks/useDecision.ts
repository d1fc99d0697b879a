import {useSyncExternalStore} from 'react';
import type {Decision} from '../entities/Decision';
import type {Route} from '../utils/routes';
import {useStores} from './useScreenContext';

export function useDecision(decisionId: string): Decision {
    const {decisions} = useStores();
    const decision = useSyncExternalStore(decisions.subscribe, () => decisions.getDecision(decisionId));
    if (!decision) {
        throw new Error(`No decision is loaded for decisionId ${decisionId}`);
    }
    return decision;
}

export function useLatestDecision(): Decision | undefined {
    const {decisions} = useStores();
    return useSyncExternalStore(decisions.subscribe, decisions.getLatest);
}

/** A past decision opens its chosen venue, or the search when it has none. */
export function getDecisionRoute(decision: Decision): Route {
    return {name: decision.chosenVenue ? 'Venues/Chosen' : 'Venues/Search', props: {decisionId: decision.id}};
}
