import type {ReactElement} from 'react';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {RowGroup} from '../../components/Card';
import {Icon, type IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {RadiusSelector} from '../../components/RadiusSelector';
import {Section} from '../../components/Section';
import {getCuisineIds, type Partner} from '../../entities/couple';
import {getPartnerLabel} from '../../entities/Preferences';
import {useIsSubscribed} from '../../hooks/useIsSubscribed';
import {usePreferences, useUpdatePreferences} from '../../hooks/usePreferences';
import {useNavigation} from '../../hooks/useScreenContext';
import {useScreenMetrics} from '../../hooks/useScreenMetrics';
import {OWNER_COLORS} from '../../styles/colors';
import {formatQuantity} from '../../utils/formatNumber';
import type {Route} from '../../utils/routes';
import {CuisineSummary} from './CuisineSummary';
import {LabelRow} from './LabelRow';

/** The subscriber settings. For a free user every control shows a lock and leads to Upgrade. */
export function PersonalizationSections(): ReactElement {
    const navigation = useNavigation();
    const isSubscribed = useIsSubscribed();
    const preferences = usePreferences();
    const updatePreferences = useUpdatePreferences();
    const {isLargeText, isNarrow} = useScreenMetrics();

    function openUpgrade(): void {
        navigation.showModal({name: 'Upgrade/Offers'});
    }

    function getLockProps(title: string): {title: string; label: string; trailingIcon: IconName; onPress: () => void} {
        return {title, label: `${title}, locked`, trailingIcon: 'lock', onPress: openUpgrade};
    }

    function renderLabelRow(partner: Partner, title: string): ReactElement {
        return isSubscribed ? (
            <LabelRow partner={partner} title={title} />
        ) : (
            <ListRow
                leading={<Icon name="account" color={OWNER_COLORS[partner]} />}
                trailing={
                    !isLargeText &&
                    !isNarrow && <AppText color="textSecondary">{getPartnerLabel(preferences, partner)}</AppText>
                }
                {...getLockProps(title)}
            />
        );
    }

    function renderCuisineRow(icon: IconName, title: string, cuisineIds: string[], route: Route): ReactElement {
        return isSubscribed ? (
            <ListRow
                icon={icon}
                title={title}
                label={`${title}, ${formatQuantity(cuisineIds.length, 'cuisine')}`}
                trailing={<CuisineSummary cuisineIds={cuisineIds} />}
                trailingIcon="chevron-right"
                onPress={() => navigation.push(route)}
            />
        ) : (
            <ListRow icon={icon} {...getLockProps(title)} />
        );
    }

    return (
        <>
            {!isSubscribed && (
                <Banner
                    icon="star-four-points"
                    title="Make it yours"
                    subtitle="Unlock these with Plus"
                    actionText="Upgrade"
                    onPress={openUpgrade}
                />
            )}
            <Section title="The two of you">
                <RowGroup>
                    {renderLabelRow('a', 'Picks first')}
                    {renderLabelRow('b', 'Picks second')}
                </RowGroup>
            </Section>
            <Section title="Cuisines">
                <RowGroup>
                    {renderCuisineRow('heart-outline', 'Favourites', preferences.favouriteCuisineIds, {
                        name: 'Settings/CuisineList',
                        props: {listName: 'favouriteCuisineIds'},
                    })}
                    {renderCuisineRow('cancel', 'Excluded', preferences.excludedCuisineIds, {
                        name: 'Settings/CuisineList',
                        props: {listName: 'excludedCuisineIds'},
                    })}
                    {renderCuisineRow('plus', 'Your own cuisines', getCuisineIds(preferences.customCuisines), {
                        name: 'Settings/CustomCuisines',
                    })}
                </RowGroup>
            </Section>
            <Section title="Default radius">
                <RadiusSelector
                    radiusKm={preferences.defaultRadiusKm}
                    isLocked={!isSubscribed}
                    onSelect={defaultRadiusKm =>
                        isSubscribed ? updatePreferences(previous => ({...previous, defaultRadiusKm})) : openUpgrade()
                    }
                />
            </Section>
        </>
    );
}
