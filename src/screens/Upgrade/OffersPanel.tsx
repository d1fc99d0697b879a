import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {createThemedStyles} from '../../hooks/useTheme';
import {RADIUS, SPACING} from '../../styles/metrics';
import {OFFER_HEIGHT} from './OfferOption';
import {PurchaseForm} from './PurchaseForm';
import {useOffers} from './useOffers';

export function OffersPanel({onPurchased}: {onPurchased: () => void}): ReactElement {
    const styles = useStyles();
    const {state, load} = useOffers();
    if (state.status === 'loading') {
        return (
            <>
                <View accessible role="progressbar" aria-label="Loading prices" style={styles.skeletons}>
                    <View style={styles.skeleton} />
                    <View style={styles.skeleton} />
                </View>
                <Button label="Loading prices…" variant="muted" isBusy onPress={load} />
            </>
        );
    }
    if (state.status === 'error') {
        return (
            <>
                <Banner
                    icon="cloud-alert-outline"
                    title="Couldn't load prices"
                    subtitle="Check your connection and try again."
                />
                <Button label="Retry" icon="refresh" onPress={load} />
            </>
        );
    }
    if (state.offers.length === 0) {
        return (
            <Banner
                icon="clock-outline"
                title="Subscriptions aren't available yet"
                subtitle="Deciding and the five nearest places are always free."
            />
        );
    }
    return <PurchaseForm offers={state.offers} onPurchased={onPurchased} />;
}

const useStyles = createThemedStyles(colors => ({
    skeletons: {gap: SPACING.sm, marginBottom: SPACING.xs},
    skeleton: {height: OFFER_HEIGHT, borderRadius: RADIUS.card, backgroundColor: colors.surfaceMuted},
}));
