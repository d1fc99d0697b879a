import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import type {Offer} from '../../entities/Offer';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useStores} from '../../hooks/useScreenContext';
import {SPACING} from '../../styles/metrics';
import {OfferOption, PERIOD_TEXTS} from './OfferOption';

const FAILURE_TITLE = 'The purchase didn’t go through';

interface PurchaseFormProps {
    /** At least one, best value first. */
    offers: readonly Offer[];
    onPurchased: () => void;
}

export function PurchaseForm({offers, onPurchased}: PurchaseFormProps): ReactElement {
    const {subscription, notices} = useStores();
    const [selectedOffer, setSelectedOffer] = useState(offers[0]);
    const [status, setStatus] = useState<'idle' | 'purchasing' | 'failed'>('idle');
    const isPurchasing = status === 'purchasing';
    useAnnouncement(status === 'failed' ? FAILURE_TITLE : null);

    async function purchase(): Promise<void> {
        setStatus('purchasing');
        try {
            if (await subscription.purchase(selectedOffer.productId)) {
                notices.show({message: 'Welcome to Forkflip Plus.'});
                onPurchased();
            }
            setStatus('idle');
        } catch {
            setStatus('failed');
        }
    }

    return (
        <>
            <View role="radiogroup" aria-label="Plan" style={styles.offers}>
                {offers.map((offer, index) => (
                    <OfferOption
                        key={offer.productId}
                        offer={offer}
                        isSelected={offer === selectedOffer}
                        isBestValue={index === 0 && offers.length > 1}
                        isDisabled={isPurchasing}
                        onPress={() => setSelectedOffer(offer)}
                    />
                ))}
            </View>
            {status === 'failed' && (
                <Banner icon="alert-circle-outline" title={FAILURE_TITLE} subtitle="Please try again." />
            )}
            <Button
                label={
                    isPurchasing
                        ? 'Waiting for the store…'
                        : `Subscribe for ${selectedOffer.priceText} a ${PERIOD_TEXTS[selectedOffer.period].unit}`
                }
                isBusy={isPurchasing}
                onPress={purchase}
                style={styles.button}
            />
        </>
    );
}

const styles = StyleSheet.create({
    offers: {gap: SPACING.sm, marginBottom: SPACING.xs},
    button: {paddingHorizontal: SPACING.md},
});
