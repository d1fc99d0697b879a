import type {Position} from '../entities/Position';

export interface Geolocation {
    /** Asks for permission on first use. Rejects on denial, on a timeout and when location services are off. */
    getPosition(): Promise<Position>;
    /** Opens the system settings, where the user can grant the permission. */
    openSettings(): Promise<void>;
}
