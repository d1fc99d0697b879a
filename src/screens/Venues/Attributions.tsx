import {Fragment, type ReactElement} from 'react';
import {AppText} from '../../components/AppText';
import {InlineLink} from '../../components/InlineLink';
import type {Attribution} from '../../entities/Venue';
import {useOpenLink} from '../../hooks/useOpenLink';
import {getWebUrl} from '../../utils/links';

export function Attributions({attributions}: {attributions: readonly Attribution[]}): ReactElement {
    const openLink = useOpenLink();
    return (
        <AppText variant="caption" color="textSecondary" align="center">
            {attributions.map(({text, url}, index) => {
                const webUrl = getWebUrl(url);
                return (
                    <Fragment key={index}>
                        {index > 0 && ' · '}
                        {webUrl ? <InlineLink text={text} onPress={() => openLink(webUrl)} /> : text}
                    </Fragment>
                );
            })}
        </AppText>
    );
}
