import type {ReactElement} from 'react';
import {RowGroup} from '../../components/Card';
import {CuisineImage} from '../../components/CuisineImage';
import {ListRow} from '../../components/ListRow';
import {getCategoryName, isBuiltInCuisineId} from '../../entities/Cuisine';
import type {Venue} from '../../entities/Venue';
import {useOpenLink} from '../../hooks/useOpenLink';
import {createPhoneUrl, getHostName, getWebUrl} from '../../utils/links';
import {HoursRow} from './HoursRow';

// As wide as the icons of the other rows.
const PLATE_SIZE = 24;

/** Address, hours, website and phone. What the venue serves takes the row of unknown hours. */
export function VenueInfo({venue}: {venue: Venue}): ReactElement {
    const openLink = useOpenLink();
    const webUrl = getWebUrl(venue.website);
    const phoneUrl = createPhoneUrl(venue.phone);
    return (
        <RowGroup>
            {!venue.hours && venue.categoryKeys.length > 0 && (
                <ListRow
                    title={venue.categoryKeys.map(getCategoryName).join(', ')}
                    leading={<CuisineImage cuisineId={venue.categoryKeys.find(isBuiltInCuisineId)} size={PLATE_SIZE} />}
                />
            )}
            <ListRow
                icon="map-marker-outline"
                title={venue.address || 'No address listed'}
                titleColor={venue.address ? 'text' : 'textSecondary'}
            />
            {venue.hours && <HoursRow hours={venue.hours} />}
            {webUrl ? (
                <ListRow
                    icon="web"
                    role="link"
                    title={getHostName(webUrl)}
                    label={`Website, ${getHostName(webUrl)}`}
                    trailingIcon="open-in-new"
                    onPress={() => openLink(webUrl)}
                />
            ) : (
                <ListRow icon="web" title="No website listed" titleColor="textSecondary" />
            )}
            {venue.phone && phoneUrl ? (
                <ListRow
                    icon="phone-outline"
                    role="link"
                    title={venue.phone}
                    label={`Call ${venue.phone}`}
                    trailingIcon="chevron-right"
                    onPress={() => openLink(phoneUrl, "Couldn't start a call on this device.")}
                />
            ) : (
                <ListRow icon="phone-outline" title="No phone listed" titleColor="textSecondary" />
            )}
        </RowGroup>
    );
}
