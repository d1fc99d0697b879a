import type {ComponentType} from 'react';
import type {Position} from '../entities/Position';
import type {Region} from '../entities/Region';
import type {Venue} from '../entities/Venue';
import type {Billing} from './Billing';
import type {Geolocation} from './Geolocation';
import type {Navigator} from './Navigator';
import type {ObservableValue} from './Observable';
import type {VenueApi} from './VenueApi';

export interface Confirmation {
    title: string;
    message: string;
    confirmLabel: string;
}

export interface MapPin {
    venue: Venue;
    /** Null on a map of a single venue. */
    rank: number | null;
    isSelected: boolean;
}

export interface VenueMapProps {
    /** The map moves whenever it receives a new object. */
    cameraRegion: Region;
    pins: readonly MapPin[];
    userPosition: Position | null;
    /** The heights that controls and the sheet cover. Regions describe the area between them. */
    topInset: number;
    bottomInset: number;
    onPinPress?: (venueId: string) => void;
    /** Called when the map comes to rest. */
    onRegionChange?: (region: Region) => void;
}

/** What differs between entry points. */
export interface Services {
    navigator: Navigator;
    /** Null in a build that cannot show a map. */
    VenueMap: ComponentType<VenueMapProps> | null;
    geolocation: Geolocation;
    connectivity: ObservableValue<boolean>;
    billing: Billing;
    venueApi: VenueApi;
    /** Resolves to true when the user confirms a destructive action. */
    requestConfirmation: (confirmation: Confirmation) => Promise<boolean>;
}
