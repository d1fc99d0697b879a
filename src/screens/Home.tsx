import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppIcon from '../../assets/svg/app-icon.svg';
import {AppText} from '../components/AppText';
import {Button} from '../components/Button';
import {Card} from '../components/Card';
import {CuisineImage} from '../components/CuisineImage';
import {IconButton} from '../components/IconButton';
import {ListRow} from '../components/ListRow';
import {type CardPlate, ModeCard} from '../components/ModeCard';
import {ScrollScreen} from '../components/ScrollScreen';
import {Section} from '../components/Section';
import type {Decision} from '../entities/Decision';
import {getDecisionRoute, useLatestDecision} from '../hooks/useDecision';
import {useIsSubscribed} from '../hooks/useIsSubscribed';
import {useNow} from '../hooks/useNow';
import {useNavigation} from '../hooks/useScreenContext';
import {useScreenMetrics} from '../hooks/useScreenMetrics';
import {SCREEN_MARGIN, SPACING} from '../styles/metrics';
import {formatRelativeDay} from '../utils/formatDate';

const RANDOM_PLATES: CardPlate[] = [{cuisineId: 'pizza', size: 170, top: -24, right: -38}];
const COUPLE_PLATES: CardPlate[] = [
    {cuisineId: 'sushi', size: 104, top: -26, right: 70},
    {cuisineId: 'mexican', size: 126, top: 26, right: -32},
];

function LatestDecision({decision}: {decision: Decision}): ReactElement {
    const navigation = useNavigation();
    const day = formatRelativeDay(decision.rolledAt, useNow());
    return (
        <Section title="Last time">
            <Card>
                <ListRow
                    title={decision.resultCuisineName}
                    isTitleBold
                    subtitle={`${day} · ${decision.chosenVenueName ?? 'Find a place'}`}
                    leading={<CuisineImage cuisineId={decision.resultCuisineId} size={52} />}
                    trailingIcon="chevron-right"
                    onPress={() => navigation.push(getDecisionRoute(decision))}
                />
            </Card>
        </Section>
    );
}

export default function Home(): ReactElement {
    const navigation = useNavigation();
    const latestDecision = useLatestDecision();
    const isSubscribed = useIsSubscribed();
    const {topInset, isShort} = useScreenMetrics();
    return (
        <>
            <View style={[styles.header, {paddingTop: topInset + SPACING.sm}]}>
                <View aria-hidden style={styles.logo}>
                    <AppIcon width={32} height={32} />
                </View>
                <AppText variant="heading" style={styles.appName}>
                    Forkflip
                </AppText>
                <IconButton
                    icon="history"
                    label="History"
                    variant="outlined"
                    onPress={() => navigation.push({name: 'History/List'})}
                />
                <IconButton
                    icon="cog-outline"
                    label="Settings"
                    variant="outlined"
                    onPress={() => navigation.push({name: 'Settings/Overview'})}
                />
            </View>
            <ScrollScreen contentStyle={isShort && styles.shortContent}>
                <AppText variant={isShort ? 'title' : 'display'} role="heading" style={styles.question}>
                    What’s for dinner?
                </AppText>
                <View style={styles.modes}>
                    <ModeCard
                        title="Let it decide"
                        subtitle="One roll, no debate"
                        icon="dice-5"
                        color="brandPrimary"
                        plates={RANDOM_PLATES}
                        isTall={!latestDecision}
                        onPress={() => navigation.push({name: 'Random/Roll'})}
                    />
                    <ModeCard
                        title="Decide together"
                        subtitle="Three secret picks each"
                        icon="heart-multiple"
                        color="brandSecondary"
                        plates={COUPLE_PLATES}
                        isTall={!latestDecision}
                        onPress={() => navigation.push({name: 'Couple/PickA'})}
                    />
                </View>
                {latestDecision && <LatestDecision decision={latestDecision} />}
                {!isSubscribed && (
                    <Button
                        label="Upgrade to Forkflip Plus"
                        variant="text"
                        icon="star-four-points"
                        iconColor="star"
                        onPress={() => navigation.showModal({name: 'Upgrade/Offers'})}
                        style={styles.upgrade}
                    />
                )}
            </ScrollScreen>
        </>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
        paddingHorizontal: SCREEN_MARGIN,
        paddingBottom: SPACING.sm,
    },
    logo: {borderRadius: 9, overflow: 'hidden'},
    appName: {flex: 1},
    shortContent: {gap: SPACING.md, paddingTop: 0},
    question: {maxWidth: 280},
    modes: {flexGrow: 1, gap: SPACING.md},
    upgrade: {marginTop: -SPACING.sm, marginBottom: -SPACING.lg, paddingHorizontal: 0},
});
