import { Platform } from 'react-native';

const isWatch = Platform.constants.uiMode === 'watch';

/** 'tv', 'wear', or 'phone', which takes in tablets and the iPad app on a Mac. */
export const deviceKind = Platform.isTV ? 'tv' : isWatch ? 'wear' : 'phone';

/** React Native calls tvOS 'ios' too. */
export const isApple = Platform.OS === 'ios';
