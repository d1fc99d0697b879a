import type {ReactElement} from 'react';
import {StyleSheet, Text} from 'react-native';

/** A link inside an AppText, whose style it inherits. */
export function InlineLink({text, onPress}: {text: string; onPress: () => void}): ReactElement {
    return (
        <Text role="link" onPress={onPress} style={styles.link}>
            {text}
        </Text>
    );
}

const styles = StyleSheet.create({
    link: {textDecorationLine: 'underline'},
});
