import {type FC, memo, type ReactElement} from 'react';
import type {SvgProps} from 'react-native-svg';
import American from '../../assets/svg/cuisines/american.svg';
import Burger from '../../assets/svg/cuisines/burger.svg';
import Chicken from '../../assets/svg/cuisines/chicken.svg';
import Chinese from '../../assets/svg/cuisines/chinese.svg';
import Custom from '../../assets/svg/cuisines/custom.svg';
import French from '../../assets/svg/cuisines/french.svg';
import Indian from '../../assets/svg/cuisines/indian.svg';
import Italian from '../../assets/svg/cuisines/italian.svg';
import Japanese from '../../assets/svg/cuisines/japanese.svg';
import Korean from '../../assets/svg/cuisines/korean.svg';
import LatinAmerican from '../../assets/svg/cuisines/latin_american.svg';
import Mediterranean from '../../assets/svg/cuisines/mediterranean.svg';
import Mexican from '../../assets/svg/cuisines/mexican.svg';
import MiddleEastern from '../../assets/svg/cuisines/middle_eastern.svg';
import Pizza from '../../assets/svg/cuisines/pizza.svg';
import Seafood from '../../assets/svg/cuisines/seafood.svg';
import SteakHouse from '../../assets/svg/cuisines/steak_house.svg';
import Sushi from '../../assets/svg/cuisines/sushi.svg';
import Thai from '../../assets/svg/cuisines/thai.svg';
import Turkish from '../../assets/svg/cuisines/turkish.svg';
import Vietnamese from '../../assets/svg/cuisines/vietnamese.svg';
import {type BuiltInCuisineId, isBuiltInCuisineId} from '../entities/Cuisine';

const IMAGES: Record<BuiltInCuisineId, FC<SvgProps>> = {
    american: American,
    burger: Burger,
    chicken: Chicken,
    chinese: Chinese,
    french: French,
    indian: Indian,
    italian: Italian,
    japanese: Japanese,
    korean: Korean,
    latin_american: LatinAmerican,
    mediterranean: Mediterranean,
    mexican: Mexican,
    middle_eastern: MiddleEastern,
    pizza: Pizza,
    seafood: Seafood,
    steak_house: SteakHouse,
    sushi: Sushi,
    thai: Thai,
    turkish: Turkish,
    vietnamese: Vietnamese,
};

interface CuisineImageProps {
    /** A custom cuisine, or none, shows the empty plate. */
    cuisineId?: string;
    size: number;
}

export const CuisineImage = memo(function CuisineImageView({cuisineId = '', size}: CuisineImageProps): ReactElement {
    const Image = isBuiltInCuisineId(cuisineId) ? IMAGES[cuisineId] : Custom;
    return <Image width={size} height={size} aria-hidden />;
});
