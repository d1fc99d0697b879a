import {Children, Fragment, type ReactElement, type ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import {createThemedStyles} from '../hooks/useTheme';
import {RADIUS} from '../styles/metrics';

export function Card({style, ...props}: ViewProps): ReactElement {
    return <View style={[useStyles().card, style]} {...props} />;
}

export function Separator(): ReactElement {
    return <View style={useStyles().separator} />;
}

/** A card whose children are rows, with a separator between them. */
export function RowGroup({children}: {children: ReactNode}): ReactElement {
    return (
        <Card>
            {Children.toArray(children).map((row, index) => (
                <Fragment key={(row as ReactElement).key}>
                    {index > 0 && <Separator />}
                    {row}
                </Fragment>
            ))}
        </Card>
    );
}

const useStyles = createThemedStyles(colors => ({
    card: {
        backgroundColor: colors.surface,
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: RADIUS.card,
        overflow: 'hidden',
    },
    separator: {height: 1, backgroundColor: colors.border},
}));
