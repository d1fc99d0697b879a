import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useScreenMetrics} from '../hooks/useScreenMetrics';
import {SPACING} from '../styles/metrics';
import {AppText} from './AppText';
import {PlateHalo} from './PlateHalo';
import {ScrollScreen} from './ScrollScreen';

interface EmptyStateProps {
    title: string;
    message: string;
    /** The buttons that say what to do next. */
    children: ReactNode;
}

/** A whole screen that has nothing else to show. */
export function EmptyState({title, message, children}: EmptyStateProps): ReactElement {
    const {isShort} = useScreenMetrics();
    useAnnouncement(title);
    return (
        <ScrollScreen contentStyle={styles.content}>
            <PlateHalo size={isShort ? 140 : 196} />
            <View style={styles.text}>
                <AppText variant="heading" align="center" role="heading">
                    {title}
                </AppText>
                <AppText color="textSecondary" align="center">
                    {message}
                </AppText>
            </View>
            <View style={styles.actions}>{children}</View>
        </ScrollScreen>
    );
}

const styles = StyleSheet.create({
    content: {alignItems: 'center', justifyContent: 'center', paddingBottom: SPACING.xxxl},
    text: {gap: SPACING.xs, maxWidth: 290},
    actions: {gap: SPACING.sm, maxWidth: '100%'},
});
