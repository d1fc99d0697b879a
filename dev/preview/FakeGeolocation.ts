import type {Position} from '../../src/entities/Position';
import type {Geolocation} from '../../src/services/Geolocation';
import {waitForDuration} from '../waitForDuration';

export const LOCATION_OUTCOMES = ['london', 'boston', 'helsinki', 'evanston', 'atlantic', 'denied', 'timeout'] as const;
export type LocationOutcome = (typeof LOCATION_OUTCOMES)[number];

const TIMEOUT_MS = 8000;

const POSITIONS: Partial<Record<LocationOutcome, Position>> = {
    london: {lat: 51.5072, lon: -0.1276},
    boston: {lat: 42.3555, lon: -71.0605},
    helsinki: {lat: 60.1699, lon: 24.9384},
    evanston: {lat: 42.0464, lon: -87.6823},
    atlantic: {lat: 40, lon: -40},
};

export class FakeGeolocation implements Geolocation {
    outcome: LocationOutcome = 'london';

    async getPosition(): Promise<Position> {
        if (this.outcome === 'timeout') {
            await waitForDuration(TIMEOUT_MS);
        }
        const position = POSITIONS[this.outcome];
        if (!position) {
            throw new Error(`No position for outcome "${this.outcome}"`);
        }
        return {...position};
    }

    /** There are no system settings to open, so the app shows its notice for that failure. */
    async openSettings(): Promise<void> {
        throw new Error('The preview has no system settings');
    }
}
