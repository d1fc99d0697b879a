import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {AppText} from '../../components/AppText';
import {RowGroup} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {ScrollScreen} from '../../components/ScrollScreen';
import {Section} from '../../components/Section';
import {useIsSubscribed} from '../../hooks/useIsSubscribed';
import {useManageSubscription} from '../../hooks/useManageSubscription';
import {useRestorePurchases} from '../../hooks/useRestorePurchases';
import {useNavigation} from '../../hooks/useScreenContext';
import {useColors} from '../../hooks/useTheme';
import {APP_VERSION} from '../../utils/appVersion';
import {PersonalizationSections} from './PersonalizationSections';

const ABOUT_PAGES = [
    {title: 'Privacy', icon: 'shield-lock-outline', name: 'Settings/Privacy'},
    {title: 'Terms', icon: 'file-document-outline', name: 'Settings/Terms'},
    {title: 'Data credits', icon: 'map-outline', name: 'Settings/Credits'},
] as const;

export default function Overview(): ReactElement {
    const navigation = useNavigation();
    const colors = useColors();
    const isSubscribed = useIsSubscribed();
    const manageSubscription = useManageSubscription();
    const {isRestoring, restorePurchases} = useRestorePurchases();
    return (
        <ScrollScreen>
            <PersonalizationSections />
            <Section title="Forkflip Plus">
                <RowGroup>
                    <ListRow
                        icon="star-four-points-outline"
                        title="Manage subscription"
                        subtitle={isSubscribed ? 'Plus is active' : 'You’re on the free plan'}
                        trailingIcon="chevron-right"
                        onPress={
                            isSubscribed ? manageSubscription : () => navigation.showModal({name: 'Upgrade/Offers'})
                        }
                    />
                    <ListRow
                        icon="restore"
                        title="Restore purchases"
                        trailing={isRestoring && <ActivityIndicator color={colors.textSecondary} />}
                        disabled={isRestoring}
                        onPress={restorePurchases}
                    />
                </RowGroup>
            </Section>
            <Section title="About">
                <RowGroup>
                    {ABOUT_PAGES.map(({title, icon, name}) => (
                        <ListRow
                            key={name}
                            icon={icon}
                            title={title}
                            trailingIcon="chevron-right"
                            onPress={() => navigation.push({name})}
                        />
                    ))}
                </RowGroup>
            </Section>
            <AppText variant="caption" color="textSecondary" align="center">
                Forkflip {APP_VERSION}
            </AppText>
        </ScrollScreen>
    );
}
