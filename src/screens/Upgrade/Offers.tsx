import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {CloseBar} from '../../components/CloseBar';
import {CuisineImage} from '../../components/CuisineImage';
import {type Feature, FeatureRow} from '../../components/FeatureRow';
import {InlineLink} from '../../components/InlineLink';
import {ScrollScreen} from '../../components/ScrollScreen';
import {useIsSubscribed} from '../../hooks/useIsSubscribed';
import {useManageSubscription} from '../../hooks/useManageSubscription';
import {useRestorePurchases} from '../../hooks/useRestorePurchases';
import {useNavigation} from '../../hooks/useScreenContext';
import {useScreenMetrics} from '../../hooks/useScreenMetrics';
import {SPACING} from '../../styles/metrics';
import {OffersPanel} from './OffersPanel';

const FEATURES: Feature[] = [
    {icon: 'map-outline', title: 'The whole map', text: 'Every place nearby, sorted your way'},
    {icon: 'heart-outline', title: 'Made for you two', text: 'Your names, favourites and never-agains'},
    {icon: 'star-four-points-outline', title: 'Everything new', text: 'All future features included'},
];

export default function Offers(): ReactElement {
    const navigation = useNavigation();
    const isSubscribed = useIsSubscribed();
    const manageSubscription = useManageSubscription();
    const {isRestoring, restorePurchases} = useRestorePurchases();
    const {isShort} = useScreenMetrics();

    function close(): void {
        navigation.dismissModal();
    }

    async function restoreAndClose(): Promise<void> {
        if (await restorePurchases()) {
            close();
        }
    }

    return (
        <>
            <CloseBar onClose={close} />
            <ScrollScreen contentStyle={styles.content}>
                <View>
                    {!isShort && (
                        <View style={styles.plates}>
                            <CuisineImage cuisineId="korean" size={88} />
                            <View style={styles.frontPlate}>
                                <CuisineImage cuisineId="pizza" size={116} />
                            </View>
                            <CuisineImage cuisineId="latin_american" size={88} />
                        </View>
                    )}
                    <AppText variant="title" align="center" role="heading">
                        Forkflip Plus
                    </AppText>
                    <AppText color="textSecondary" align="center">
                        One subscription for the two of you
                    </AppText>
                </View>
                <View style={styles.features}>
                    {FEATURES.map(feature => (
                        <FeatureRow key={feature.title} {...feature} />
                    ))}
                </View>
                <View style={styles.purchase}>
                    {isSubscribed ? (
                        <>
                            <Banner
                                icon="check-circle-outline"
                                title="You have Forkflip Plus"
                                subtitle="Everything above is unlocked."
                            />
                            <Button label="Manage subscription" onPress={manageSubscription} />
                        </>
                    ) : (
                        <>
                            <OffersPanel onPurchased={close} />
                            <Button
                                label="Restore purchases"
                                variant="text"
                                isBusy={isRestoring}
                                onPress={restoreAndClose}
                                style={styles.restore}
                            />
                        </>
                    )}
                    <AppText variant="caption" color="textSecondary" align="center">
                        Renews automatically until you cancel in your store account.{' '}
                        <InlineLink text="Terms" onPress={() => navigation.push({name: 'Settings/Terms'})} /> ·{' '}
                        <InlineLink text="Privacy" onPress={() => navigation.push({name: 'Settings/Privacy'})} />
                    </AppText>
                </View>
            </ScrollScreen>
        </>
    );
}

const styles = StyleSheet.create({
    content: {paddingVertical: 0},
    plates: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', marginBottom: SPACING.sm},
    frontPlate: {zIndex: 1, marginHorizontal: -SPACING.xl},
    features: {gap: SPACING.md},
    purchase: {marginTop: 'auto', gap: SPACING.sm},
    restore: {marginVertical: -SPACING.xs},
});
