import { useEffect } from 'react';
import { BackHandler, Platform, TVEventControl } from 'react-native';

/** Sends the remote's Back to `onBack`. With none, Back leaves the app. The system moves the focus. */
export function useRemote(onBack) {
    useEffect(() => {
        if (!onBack) return;
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            onBack();
            return true;
        });
        if (Platform.isTVOS) TVEventControl.enableTVMenuKey();
        return () => {
            subscription.remove();
            if (Platform.isTVOS) TVEventControl.disableTVMenuKey();
        };
    }, [onBack]);
}
