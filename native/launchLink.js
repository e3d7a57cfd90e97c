import { clearInitialURL } from 'expo-linking';
import { AppState } from 'react-native';

/**
 * iOS may discard the screens of an app in the background and build them again later. The router would then
 * open the last link a second time. plugins/withoutLinkReplay.js does the same for Android.
 */
export function forgetLinkOnLeaving() {
    let wasActive = AppState.currentState === 'active';
    AppState.addEventListener('change', (state) => {
        if (state === 'inactive') return;
        // A launch passes through 'background' too, with its link still unread.
        if (wasActive && state === 'background') clearInitialURL();
        wasActive = state === 'active';
    });
}
