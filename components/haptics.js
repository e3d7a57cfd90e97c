import { Platform } from 'react-native';

function play(choose) {
    // Required here, since a TV has no build of this library.
    if (Platform.OS !== 'web' && !Platform.isTV) choose(require('expo-haptics')).catch(() => {});
}

export const tapHaptic = () => play((Haptics) => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light));

export const resultHaptic = (isSuccess) =>
    play(({ notificationAsync, NotificationFeedbackType }) =>
        notificationAsync(NotificationFeedbackType[isSuccess ? 'Success' : 'Error']),
    );
