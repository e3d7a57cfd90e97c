import { colors } from './constants/theme.js';

// Every build shares one id: iCloud pairs the phone with the TV by it, and Wear OS the watch with the phone.
const BUNDLE_ID = process.env.ROUSE_BUNDLE_ID ?? 'app.rouse.home';
const APPLE_TEAM = process.env.ROUSE_APPLE_TEAM;

const VERSION = '1.0.0';
const BUILD_NUMBER = 1;

const isOn = (name) => ['1', 'true'].includes(process.env[name]);

const variant = isOn('EXPO_TV') ? 'tv' : isOn('ROUSE_WEAR') ? 'wear' : 'phone';

const TV_ART = {
    androidTVBanner: './assets/tv/banner-320x180.png',
    appleTVImages: {
        icon: './assets/tv/icon-1280x768.png',
        iconSmall: './assets/tv/icon-400x240.png',
        iconSmall2x: './assets/tv/icon-800x480.png',
        topShelf: './assets/tv/shelf-1920x720.png',
        topShelf2x: './assets/tv/shelf-3840x1440.png',
        topShelfWide: './assets/tv/shelf-2320x720.png',
        topShelfWide2x: './assets/tv/shelf-4640x1440.png',
    },
};

const PHONE_ONLY_LIBRARIES = [
    'background-time',
    'expo-camera',
    'expo-clipboard',
    'expo-document-picker',
    'expo-quick-actions',
    'expo-sharing',
    'react-native-nitro-modules',
    'react-native-quick-base64',
    'react-native-quick-crypto',
    'react-native-watch-connectivity',
];

const NOT_ON_TV = [...PHONE_ONLY_LIBRARIES, 'expo-haptics', 'wear-relay'];

const VARIANTS = {
    phone: {
        blockedPermissions: [],
        plugins: [
            './plugins/withBackgroundLaunch.js',
            './plugins/withWearRequestService.js',
            './plugins/withoutLinkReplay.js',
            './plugins/withoutScannerTelemetry.js',
            '@bacons/apple-targets',
        ],
    },
    tv: {
        blockedPermissions: ['CAMERA', 'VIBRATE'],
        plugins: [
            [
                '@react-native-tvos/config-tv',
                { androidTVRequired: true, tvosDeploymentTarget: '16.4', ...TV_ART },
            ],
            [
                './plugins/withStreamingAppQueries.js',
                { appIds: ['com.limelight', 'com.valvesoftware.steamlink'] },
            ],
            [
                './plugins/withoutLibraries.js',
                {
                    android: NOT_ON_TV,
                    apple: [...NOT_ON_TV, '@bacons/apple-targets', '@expo/dom-webview', 'expo-router'],
                },
            ],
        ],
    },
    wear: {
        blockedPermissions: ['CAMERA'],
        plugins: [
            './plugins/withWearOs.js',
            ['./plugins/withoutLibraries.js', { android: PHONE_ONLY_LIBRARIES }],
        ],
    },
};

export default {
    name: 'Rouse',
    slug: 'rouse',
    scheme: 'rouse',
    version: VERSION,
    icon: './assets/icon.png',
    userInterfaceStyle: 'dark',
    backgroundColor: colors.background,
    primaryColor: colors.accent,
    web: { bundler: 'metro', output: 'single' },
    ios: {
        bundleIdentifier: BUNDLE_ID,
        appleTeamId: APPLE_TEAM,
        buildNumber: String(BUILD_NUMBER),
        // This is also what lets the app run on a Mac with Apple silicon.
        supportsTablet: true,
    },
    android: {
        package: BUNDLE_ID,
        // Google Play wants a code of its own for each kind of device.
        versionCode: BUILD_NUMBER * 10 + Object.keys(VARIANTS).indexOf(variant),
        adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: colors.background },
        allowBackup: false,
        blockedPermissions: [
            'CHANGE_WIFI_MULTICAST_STATE',
            'READ_EXTERNAL_STORAGE',
            'RECORD_AUDIO',
            'SYSTEM_ALERT_WINDOW',
            'WRITE_EXTERNAL_STORAGE',
            ...VARIANTS[variant].blockedPermissions,
        ].map((name) => `android.permission.${name}`),
    },
    plugins: [
        'expo-router',
        'expo-dev-client',
        ['expo-build-properties', { ios: { enableSceneSupport: true } }],
        [
            'expo-splash-screen',
            { image: './assets/splash.png', imageWidth: 160, backgroundColor: colors.background },
        ],
        ['expo-secure-store', { faceIDPermission: false }],
        [
            'expo-camera',
            {
                cameraPermission:
                    variant === 'phone' && 'Rouse scans the code on your other device to sync with it.',
                microphonePermission: false,
                recordAudioAndroid: false,
            },
        ],
        ['./plugins/withLocalNetwork.js', { multicast: !isOn('ROUSE_NO_MULTICAST') }],
        './plugins/withICloud.js',
        './plugins/withOptionalHardware.js',
        ...VARIANTS[variant].plugins,
    ],
};
