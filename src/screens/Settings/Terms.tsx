import type {ReactElement} from 'react';
import type {Feature} from '../../components/FeatureRow';
import {TextPage} from './TextPage';

const SECTIONS: Feature[] = [
    {
        icon: 'dice-5-outline',
        title: 'Using Forkflip',
        text: 'Both ways of deciding, your history and the five nearest restaurants are free for personal use.',
    },
    {
        icon: 'autorenew',
        title: 'Forkflip Plus',
        text: 'Plus is billed to your app store account, weekly or yearly, at the price shown before you subscribe. It renews automatically until you cancel.',
    },
    {
        icon: 'calendar-remove-outline',
        title: 'Cancelling and refunds',
        text: 'Cancel in your store account at least 24 hours before a renewal. You keep Plus until the paid period ends. Your app store handles refunds.',
    },
    {
        icon: 'silverware-fork-knife',
        title: 'Restaurant details',
        text: 'They come from open data and can be out of date. Check hours, prices and allergens with the restaurant.',
    },
];

export default function Terms(): ReactElement {
    return <TextPage heading="The short terms" sections={SECTIONS} />;
}
