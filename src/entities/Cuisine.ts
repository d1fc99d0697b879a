import {isBoolean, isNumber, isObjectOf, isString} from '../utils/guards';
import {capitalize} from '../utils/text';

export interface Cuisine {
    id: string;
    name: string;
    categoryKey: string;
    isCustom: boolean;
    /** Epoch milliseconds; 0 for a built-in cuisine. */
    createdAt: number;
}

export const isCuisine = isObjectOf<Cuisine>({
    id: isString,
    name: isString,
    categoryKey: isString,
    isCustom: isBoolean,
    createdAt: isNumber,
});

// The keys are stored in decisions and preferences as ids, and sent to the server as category keys.
// The first three dishes appear under a result; search matches all of them.
const CATALOGUE = {
    pizza: {name: 'Pizza', dishes: ['margherita', 'pepperoni', 'calzone', 'slice']},
    sushi: {name: 'Sushi', dishes: ['nigiri', 'maki', 'sashimi', 'poke']},
    thai: {name: 'Thai', dishes: ['pad thai', 'green curry', 'tom yum', 'noodles']},
    italian: {name: 'Italian', dishes: ['pasta', 'risotto', 'lasagne', 'spaghetti', 'gnocchi']},
    chinese: {name: 'Chinese', dishes: ['dumplings', 'noodles', 'dim sum', 'hot pot', 'fried rice', 'bao']},
    indian: {name: 'Indian', dishes: ['curry', 'biryani', 'naan', 'tikka masala', 'dosa']},
    mexican: {name: 'Mexican', dishes: ['tacos', 'burritos', 'quesadillas', 'nachos', 'fajitas']},
    japanese: {name: 'Japanese', dishes: ['ramen', 'udon', 'katsu', 'tempura', 'gyoza', 'noodles']},
    burger: {name: 'Burgers', dishes: ['cheeseburgers', 'fries', 'shakes', 'hamburgers']},
    vietnamese: {name: 'Vietnamese', dishes: ['pho', 'bánh mì', 'summer rolls', 'noodles']},
    korean: {name: 'Korean', dishes: ['bibimbap', 'bulgogi', 'kimchi', 'tteokbokki']},
    mediterranean: {name: 'Mediterranean', dishes: ['souvlaki', 'tapas', 'paella', 'greek', 'spanish', 'gyros']},
    american: {name: 'American', dishes: ['hot dogs', 'mac and cheese', 'pancakes', 'diner']},
    seafood: {name: 'Seafood', dishes: ['fish', 'oysters', 'lobster', 'fish and chips', 'prawns']},
    middle_eastern: {name: 'Middle Eastern', dishes: ['falafel', 'hummus', 'shawarma', 'lebanese', 'persian']},
    chicken: {name: 'Chicken', dishes: ['wings', 'fried chicken', 'peri-peri', 'rotisserie']},
    french: {name: 'French', dishes: ['steak frites', 'crêpes', 'coq au vin', 'croissant']},
    turkish: {name: 'Turkish', dishes: ['kebab', 'pide', 'meze', 'döner', 'köfte']},
    steak_house: {name: 'Steak & BBQ', dishes: ['ribeye', 'ribs', 'brisket', 'barbecue', 'grill']},
    latin_american: {name: 'Latin American', dishes: ['empanadas', 'ceviche', 'arepas', 'peruvian', 'brazilian']},
};

export type BuiltInCuisineId = keyof typeof CATALOGUE;

export const BUILT_IN_CUISINES: readonly Cuisine[] = Object.entries(CATALOGUE).map(([id, {name}]) => ({
    id,
    name,
    categoryKey: id,
    isCustom: false,
    createdAt: 0,
}));

export function isBuiltInCuisineId(cuisineId: string): cuisineId is BuiltInCuisineId {
    return Object.hasOwn(CATALOGUE, cuisineId);
}

export function getDishes(cuisineId: string): readonly string[] {
    return isBuiltInCuisineId(cuisineId) ? CATALOGUE[cuisineId].dishes : [];
}

/** The built-in cuisine's name, or else the key as words: "sri_lankan" gives "Sri lankan". */
export function getCategoryName(categoryKey: string): string {
    return isBuiltInCuisineId(categoryKey) ? CATALOGUE[categoryKey].name : capitalize(categoryKey.replace(/_/g, ' '));
}
