import type {ReactElement} from 'react';
import {AppText} from '../../components/AppText';
import {type Feature, FeatureRow} from '../../components/FeatureRow';
import {ScrollScreen} from '../../components/ScrollScreen';

export function TextPage({heading, sections}: {heading: string; sections: readonly Feature[]}): ReactElement {
    return (
        <ScrollScreen>
            <AppText variant="title" role="heading">
                {heading}
            </AppText>
            {sections.map(section => (
                <FeatureRow key={section.title} {...section} />
            ))}
        </ScrollScreen>
    );
}
