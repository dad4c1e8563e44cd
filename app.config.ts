import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

import baseConfig from './expo.base.json';

const APPLICATION_ID = 'app.dulang.mobile';
const CAMERA_PERMISSION = 'Dulang uses the camera to scan barcodes and to take the photos you add.';

function requireVariable(name: string, value: string | undefined): string {
  if (!value) throw new Error(`${name} is not set. A release build needs it.`);
  return value;
}

function readApiUrl(): string {
  const apiUrl = requireVariable('API_URL', process.env.API_URL);
  if (!apiUrl.startsWith('https://')) {
    throw new Error(`API_URL must start with https://, but is "${apiUrl}".`);
  }
  return apiUrl;
}

/** The app is in English, but Android would mirror it on a phone that is set to Arabic or Urdu. */
function withLeftToRightLayout(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    return manifestConfig;
  });
}

/** The release configuration. `npm run dev` uses dev/app.config.js. */
export default function createConfig(): ExpoConfig {
  const apiUrl = readApiUrl();
  // Without a key, an Android release crashes when it shows a map.
  const androidGoogleMapsApiKey = requireVariable(
    'ANDROID_GOOGLE_MAPS_API_KEY',
    process.env.ANDROID_GOOGLE_MAPS_API_KEY
  );

  return withLeftToRightLayout({
    ...(baseConfig as ExpoConfig),
    platforms: ['ios', 'android'],
    icon: './assets/icon.png',
    extra: { apiUrl },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        backgroundColor: baseConfig.backgroundColor,
      },
      // The caches hold orders and queued photos, which must not reach a cloud backup.
      allowBackup: false,
      // The storage permissions stay: the photo picker needs them on Android 9 and older.
      blockedPermissions: [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.RECORD_AUDIO',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 180,
          backgroundColor: baseConfig.backgroundColor,
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-camera',
        {
          cameraPermission: CAMERA_PERMISSION,
          microphonePermission: false,
          recordAudioAndroid: false,
        },
      ],
      [
        'expo-image-picker',
        {
          photosPermission: 'Dulang uses the photos that you choose, such as a product label.',
          cameraPermission: CAMERA_PERMISSION,
          microphonePermission: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: 'Dulang uses your location to show the nearest restaurants.',
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          // Never shown. The App Store rejects a build without it, as the library links CoreMotion.
          motionUsagePermission: 'Dulang does not read your motion or fitness activity.',
        },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey }],
    ],
  });
}
