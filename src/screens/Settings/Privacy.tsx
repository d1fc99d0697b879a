import type {ReactElement} from 'react';
import type {Feature} from '../../components/FeatureRow';
import {TextPage} from './TextPage';

const SECTIONS: Feature[] = [
    {
        icon: 'cellphone-lock',
        title: 'What stays on this phone',
        text: 'Your picks, history and settings. They are left out of cloud backups too. There are no accounts and no analytics.',
    },
    {
        icon: 'magnify',
        title: 'When you look for restaurants',
        text: 'The cuisine, the radius and a position rounded to about 100 metres go to the Forkflip server, which keeps none of them.',
    },
    {
        icon: 'map-marker-question-outline',
        title: 'When location is off',
        text: 'The app sends a request to the Forkflip server, which estimates your area from its IP address and keeps nothing.',
    },
    {
        icon: 'map-outline',
        title: 'When a map shows',
        text: 'Your phone requests map tiles for that area from Apple on iOS, or from Google on Android.',
    },
    {
        icon: 'credit-card-outline',
        title: 'When you subscribe',
        text: 'Your app store handles the payment. Forkflip never sees your payment details.',
    },
];

export default function Privacy(): ReactElement {
    return <TextPage heading="Your dinners stay yours" sections={SECTIONS} />;
}
