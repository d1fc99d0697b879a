import type {ReactElement} from 'react';
import {AppText} from '../../components/AppText';
import {RowGroup} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {ScrollScreen} from '../../components/ScrollScreen';
import {useOpenLink} from '../../hooks/useOpenLink';

const SOURCES = [
    {
        title: '© OpenStreetMap contributors',
        subtitle: 'Restaurants and hours · ODbL',
        url: 'https://www.openstreetmap.org/copyright',
    },
    {title: 'Overture Maps Foundation', subtitle: 'Restaurants and contact details', url: 'https://overturemaps.org'},
    {title: 'IP Geolocation by DB-IP', subtitle: 'Approximate area · CC BY 4.0', url: 'https://db-ip.com'},
    {title: 'Material Design Icons', subtitle: 'Icons · Apache 2.0', url: 'https://pictogrammers.com/library/mdi/'},
];

export default function Credits(): ReactElement {
    const openLink = useOpenLink();
    return (
        <ScrollScreen>
            <AppText variant="title" role="heading">
                Built on open data
            </AppText>
            <AppText color="textSecondary">
                Forkflip can draw on these sources. The credits for the places you are looking at appear under their
                list.
            </AppText>
            <RowGroup>
                {SOURCES.map(({title, subtitle, url}) => (
                    <ListRow
                        key={url}
                        role="link"
                        title={title}
                        subtitle={subtitle}
                        trailingIcon="open-in-new"
                        onPress={() => openLink(url)}
                    />
                ))}
            </RowGroup>
        </ScrollScreen>
    );
}
