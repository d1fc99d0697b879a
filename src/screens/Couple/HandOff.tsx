import type {ReactElement} from 'react';
import {View} from 'react-native';
import Cloche from '../../../assets/svg/cloche.svg';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {CloseBar} from '../../components/CloseBar';
import {ScrollScreen} from '../../components/ScrollScreen';
import {useAppStateEvent} from '../../hooks/useAppStateEvent';
import {useNavigation} from '../../hooks/useScreenContext';
import {useScreenMetrics} from '../../hooks/useScreenMetrics';
import {createThemedStyles} from '../../hooks/useTheme';
import {SPACING} from '../../styles/metrics';
import type {ScreenProps} from '../../utils/routes';

const CLOCHE_WIDTHS = [96, 120, 96];
const CLOCHE_ASPECT_RATIO = 96 / 76;

export default function HandOff({picksA}: ScreenProps['Couple/HandOff']): ReactElement {
    const styles = useStyles();
    const navigation = useNavigation();
    const {isNarrow} = useScreenMetrics();
    // This screen stays mounted under Partner B's, so the listener covers that screen too.
    useAppStateEvent('background', () => navigation.popToHome());
    const clocheScale = isNarrow ? 0.8 : 1;
    return (
        <View style={styles.cover}>
            <CloseBar color="onBrand" onClose={() => navigation.popToHome()} />
            <ScrollScreen
                contentStyle={styles.content}
                footer={
                    <Button
                        label="I'm ready"
                        variant="onBrand"
                        onPress={() => navigation.push({name: 'Couple/PickB', props: {picksA}})}
                    />
                }>
                <View aria-hidden style={styles.cloches}>
                    {CLOCHE_WIDTHS.map((width, index) => (
                        <View key={index} style={index === 1 && styles.raisedCloche}>
                            <Cloche width={width * clocheScale} height={(width * clocheScale) / CLOCHE_ASPECT_RATIO} />
                        </View>
                    ))}
                </View>
                <AppText variant="title" color="onBrand" align="center" role="heading" style={styles.title}>
                    Pass the phone to your partner.
                </AppText>
                <AppText color="onBrand" align="center">
                    Your picks are under cover.
                </AppText>
            </ScrollScreen>
        </View>
    );
}

const useStyles = createThemedStyles(colors => ({
    cover: {flex: 1, backgroundColor: colors.brandSecondary},
    content: {alignItems: 'center', justifyContent: 'center', gap: SPACING.sm},
    cloches: {flexDirection: 'row', alignItems: 'flex-end', gap: 10, marginBottom: SPACING.xxl},
    raisedCloche: {marginBottom: 28},
    title: {maxWidth: 270, fontSize: 35, lineHeight: 41, letterSpacing: -1},
}));
