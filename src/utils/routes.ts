import type {CouplePicks} from '../entities/couple';
import type {CuisineListName} from '../entities/Preferences';

type NoProps = Record<string, never>;

export interface ScreenProps {
    Home: NoProps;
    'Random/Roll': NoProps;
    'Couple/PickA': NoProps;
    'Couple/HandOff': Pick<CouplePicks, 'picksA'>;
    'Couple/PickB': Pick<CouplePicks, 'picksA'>;
    'Couple/Result': CouplePicks;
    /** `onRollAgain` is set when the screen below is the roll that led here. */
    'Venues/Search': {decisionId: string; onRollAgain?: () => void};
    'Venues/Chosen': {decisionId: string};
    'History/List': NoProps;
    'Settings/Overview': NoProps;
    'Settings/CuisineList': {listName: CuisineListName};
    'Settings/CustomCuisines': NoProps;
    'Settings/Privacy': NoProps;
    'Settings/Terms': NoProps;
    'Settings/Credits': NoProps;
    'Upgrade/Offers': NoProps;
}

export type ScreenName = keyof ScreenProps;

export type Route = {
    [Name in ScreenName]: ScreenProps[Name] extends NoProps
        ? {name: Name; props?: undefined}
        : {name: Name; props: ScreenProps[Name]};
}[ScreenName];

export interface ScreenOptions {
    /** The title of the top bar; null hides the bar. */
    title: string | null;
    /** True when the screen is dark in both themes, and needs a light status bar. */
    isAlwaysDark?: boolean;
}

export const SCREEN_OPTIONS: Record<ScreenName, ScreenOptions> = {
    Home: {title: null},
    'Random/Roll': {title: 'Let it decide'},
    'Couple/PickA': {title: 'Decide together'},
    'Couple/HandOff': {title: null, isAlwaysDark: true},
    'Couple/PickB': {title: 'Decide together'},
    'Couple/Result': {title: 'Decide together'},
    'Venues/Search': {title: null},
    'Venues/Chosen': {title: null},
    'History/List': {title: 'History'},
    'Settings/Overview': {title: 'Settings'},
    'Settings/CuisineList': {title: 'Cuisines'},
    'Settings/CustomCuisines': {title: 'Your own cuisines'},
    'Settings/Privacy': {title: 'Privacy'},
    'Settings/Terms': {title: 'Terms'},
    'Settings/Credits': {title: 'Data credits'},
    'Upgrade/Offers': {title: null},
};
