import {Linking} from 'react-native';
import {useStores} from './useScreenContext';

/** Returns a function that opens `url` in another app, or shows `failureMessage`. */
export function useOpenLink(): (url: string, failureMessage?: string) => void {
    const {notices} = useStores();
    return (url, failureMessage = "Couldn't open that website.") => {
        Linking.openURL(url).catch(() => notices.show({message: failureMessage}));
    };
}
