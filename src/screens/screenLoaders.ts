import type {ComponentType} from 'react';
import type {ScreenName, ScreenProps} from '../utils/routes';

/** A screen's module is evaluated when it is first shown, which keeps launch short. */
export const SCREEN_LOADERS: {[Name in ScreenName]: () => ComponentType<ScreenProps[Name]>} = {
    Home: () => require('./Home').default,
    'Random/Roll': () => require('./Random/Roll').default,
    'Couple/PickA': () => require('./Couple/PickA').default,
    'Couple/HandOff': () => require('./Couple/HandOff').default,
    'Couple/PickB': () => require('./Couple/PickB').default,
    'Couple/Result': () => require('./Couple/Result').default,
    'Venues/Search': () => require('./Venues/Search').default,
    'Venues/Chosen': () => require('./Venues/Chosen').default,
    'History/List': () => require('./History/List').default,
    'Settings/Overview': () => require('./Settings/Overview').default,
    'Settings/CuisineList': () => require('./Settings/CuisineList').default,
    'Settings/CustomCuisines': () => require('./Settings/CustomCuisines').default,
    'Settings/Privacy': () => require('./Settings/Privacy').default,
    'Settings/Terms': () => require('./Settings/Terms').default,
    'Settings/Credits': () => require('./Settings/Credits').default,
    'Upgrade/Offers': () => require('./Upgrade/Offers').default,
};
