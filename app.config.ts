import type {ExpoConfig} from 'expo/config';

import {version} from './package.json';

const environment: Record<string, string | undefined> = process.env;

const BUNDLE_ID = environment.JAWAB_BUNDLE_ID ?? 'app.jawab.inbox';
const PRIMARY_COLOR = '#1c58d9';

const PERMISSION_TEXTS = {
    en: {
        NSCameraUsageDescription: 'Jawab uses the camera for the photos and videos that you send in a conversation.',
        NSMicrophoneUsageDescription: 'Jawab uses the microphone for voice notes, videos and calls.',
        NSPhotoLibraryUsageDescription: 'Jawab attaches the photos and videos that you choose to a conversation.',
    },
    ar: {
        NSCameraUsageDescription: 'يستخدم جواب الكاميرا لالتقاط الصور ومقاطع الفيديو التي ترسلها في المحادثات.',
        NSMicrophoneUsageDescription: 'يستخدم جواب الميكروفون للرسائل الصوتية ومقاطع الفيديو والمكالمات.',
        NSPhotoLibraryUsageDescription: 'يرفق جواب الصور ومقاطع الفيديو التي تختارها بالمحادثة.',
    },
};

/** `root` is the path from the Expo project to the repository's root, since `dev/` is an Expo project too. */
export function createAppConfig(root: string): ExpoConfig {
    const splashImage = `${root}/assets/splash_icon.png`;
    return {
        name: 'Jawab',
        slug: 'jawab',
        version,
        platforms: ['ios', 'android'],
        orientation: 'portrait',
        userInterfaceStyle: 'automatic',
        icon: `${root}/assets/icon.png`,
        locales: {
            en: {ios: {CFBundleDisplayName: 'Jawab', ...PERMISSION_TEXTS.en}, android: {app_name: 'Jawab'}},
            ar: {ios: {CFBundleDisplayName: 'جواب', ...PERMISSION_TEXTS.ar}, android: {app_name: 'جواب'}},
        },
        ios: {
            bundleIdentifier: BUNDLE_ID,
            infoPlist: {...PERMISSION_TEXTS.en, UIBackgroundModes: ['audio']},
        },
        android: {
            package: BUNDLE_ID,
            allowBackup: false,
            googleServicesFile: environment.GOOGLE_SERVICES_JSON,
            adaptiveIcon: {foregroundImage: `${root}/assets/adaptive_icon.png`, backgroundColor: PRIMARY_COLOR},
            permissions: ['CAMERA', 'RECORD_AUDIO', 'VIBRATE'],
            blockedPermissions: [
                'android.permission.SYSTEM_ALERT_WINDOW',
                'android.permission.READ_EXTERNAL_STORAGE',
                'android.permission.WRITE_EXTERNAL_STORAGE',
            ],
        },
        plugins: [
            '@config-plugins/react-native-webrtc',
            // 425 Hz, 1 s on and 4 s off. react-native-incall-manager finds the file by this name.
            ['expo-asset', {assets: [`${root}/assets/incallmanager_ringback.mp3`]}],
            ['expo-audio', {enableBackgroundPlayback: false}],
            ['expo-localization', {supportsRTL: true, supportedLocales: ['en', 'ar']}],
            ['expo-notifications', {icon: `${root}/assets/notification_icon.png`, color: PRIMARY_COLOR}],
            ['expo-secure-store', {faceIDPermission: false, configureAndroidBackup: false}],
            [
                'expo-splash-screen',
                {
                    image: splashImage,
                    imageWidth: 96,
                    backgroundColor: '#ffffff',
                    dark: {image: splashImage, backgroundColor: '#181818'},
                },
            ],
            `${root}/plugins/with_call_service`,
            `${root}/plugins/with_android_settings`,
        ],
    };
}

export default createAppConfig('.');
