import type {ReactElement, ReactNode} from 'react';
import {ScrollView, type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {useScreenMetrics} from '../hooks/useScreenMetrics';
import {SCREEN_MARGIN, SPACING} from '../styles/metrics';

interface ScrollScreenProps {
    children: ReactNode;
    /** Stays at the bottom, within reach of the thumb. With large text it scrolls, to leave room for the content. */
    footer?: ReactNode;
    contentStyle?: StyleProp<ViewStyle>;
}

export function ScrollScreen({children, footer, contentStyle}: ScrollScreenProps): ReactElement {
    const {bottomPadding, isLargeText} = useScreenMetrics();
    const footerView = <View style={[styles.footer, {paddingBottom: bottomPadding}]}>{footer}</View>;
    const isFooterPinned = Boolean(footer) && !isLargeText;
    return (
        <>
            <ScrollView
                contentContainerStyle={styles.scrollContent}
                keyboardShouldPersistTaps="handled"
                automaticallyAdjustKeyboardInsets>
                <View style={[styles.content, contentStyle]}>{children}</View>
                {!isFooterPinned && footerView}
            </ScrollView>
            {isFooterPinned && footerView}
        </>
    );
}

const styles = StyleSheet.create({
    scrollContent: {flexGrow: 1},
    content: {flexGrow: 1, gap: SPACING.xl, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm},
    footer: {gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm},
});
