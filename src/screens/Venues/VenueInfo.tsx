import type {ReactElement} from 'react';
import {RowGroup} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import type {Venue} from '../../entities/Venue';
import {useOpenLink} from '../../hooks/useOpenLink';
import {createPhoneUrl, getHostName, getWebUrl} from '../../utils/links';
import {HoursRow} from './HoursRow';

/** Address, hours, website and phone. */
export function VenueInfo({venue}: {venue: Venue}): ReactElement {
    const openLink = useOpenLink();
    const webUrl = getWebUrl(venue.website);
    const phoneUrl = createPhoneUrl(venue.phone);
    return (
        <RowGroup>
            <ListRow
                icon="map-marker-outline"
                title={venue.address || 'At the pin on the map'}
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
