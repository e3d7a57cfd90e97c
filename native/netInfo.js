import NetInfo from '@react-native-community/netinfo';

// Left alone, the library polls a Google address. Import it nowhere else, so that this always comes first.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `listener` when the system's default connection changes. Gives the function that stops it. */
export const onConnectionChange = (listener) => NetInfo.addEventListener(() => listener());
