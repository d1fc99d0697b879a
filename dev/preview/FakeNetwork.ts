import {ObservableValue} from '../../src/services/Observable';
import type {FetchFunction} from '../../src/services/VenueApi';

export const NETWORK_OUTCOMES = ['online', 'offline', 'error', 'timeout'] as const;
export type NetworkOutcome = (typeof NETWORK_OUTCOMES)[number];

/** Passes requests to the real server while online, and fails them otherwise. */
export class FakeNetwork {
    readonly connectivity = new ObservableValue(true);
    private outcome: NetworkOutcome = 'online';

    setOutcome(outcome: NetworkOutcome): void {
        this.outcome = outcome;
        this.connectivity.setValue(outcome !== 'offline');
    }

    readonly sendRequest: FetchFunction = async (url, init) => {
        switch (this.outcome) {
            case 'online':
                return fetch(url, init);
            case 'offline':
                throw new TypeError('Network request failed');
            case 'error':
                return new Response(null, {status: 503});
            case 'timeout':
                return new Promise(() => undefined);
        }
    };
}
