// Installed by react-native-get-random-values, which ships no types.
interface Crypto {
    getRandomValues<T extends ArrayBufferView>(array: T): T;
}

declare var crypto: Crypto;
