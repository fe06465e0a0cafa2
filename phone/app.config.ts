import type { ExpoConfig } from 'expo/config';

declare const process: { env: Record<string, string | undefined> };

const {
  APP_ID = 'org.example.workforcesafety',
  BUILD_NUMBER = '1',
  SERVER_URL,
  GOOGLE_SERVICES_JSON,
  PRIVACY_POLICY_URL,
  EAS_PROJECT_ID,
  EAS_BUILD_PROFILE,
} = process.env;

if (SERVER_URL && !SERVER_URL.startsWith('https://'))
  throw new Error('SERVER_URL must start with https://. Leave it unset to enter an address at sign-in.');

if ((PRIVACY_POLICY_URL || EAS_BUILD_PROFILE === 'production') && !PRIVACY_POLICY_URL?.startsWith('https://'))
  throw new Error('PRIVACY_POLICY_URL must start with https://. Both stores require a link to the policy.');

// Expo loads this file without a bundler, so it cannot import these values from core.
const LANGUAGES = ['en', 'fr', 'es', 'ar'] as const;
const BEZEL_COLOR = '#090D11';
const ACCENT_COLOR = '#00657F';

const PERMISSION_TEXTS = {
  NSLocationWhenInUseUsageDescription: {
    en: 'Your position goes with an SOS, a safety timer or a report, and tells your team of incidents near you.',
    fr: 'Votre position accompagne un SOS, un minuteur de sécurité ou un signalement, et prévient votre équipe des incidents proches de vous.',
    es: 'Su posición acompaña a un SOS, un temporizador de seguridad o un reporte, y avisa a su equipo de incidentes cercanos a usted.',
    ar: 'يُرسَل موقعك مع نداء الاستغاثة أو مؤقت السلامة أو البلاغ، ويُنبّه فريقك إلى الحوادث القريبة منك.',
  },
  NSLocationAlwaysAndWhenInUseUsageDescription: {
    en: 'While a safety timer or SOS is open, or a geofence watches you, your team needs your position even when the app is not on screen.',
    fr: 'Pendant un minuteur de sécurité ou un SOS, ou si une zone surveillée vous concerne, votre équipe a besoin de votre position même quand l’app n’est pas à l’écran.',
    es: 'Durante un temporizador de seguridad o un SOS, o si una geocerca le supervisa, su equipo necesita su posición aunque la app no esté en pantalla.',
    ar: 'أثناء مؤقت السلامة أو نداء الاستغاثة، أو عندما يشملك سياج جغرافي، يحتاج فريقك إلى موقعك حتى عندما لا يكون التطبيق على الشاشة.',
  },
  NSCameraUsageDescription: {
    en: 'The camera takes the photos that you add to an incident report.',
    fr: 'L’appareil photo sert à prendre les photos que vous ajoutez à un signalement.',
    es: 'La cámara toma las fotos que añade a un reporte de incidente.',
    ar: 'تُستخدم الكاميرا لالتقاط الصور التي تضيفها إلى بلاغ عن حادث.',
  },
  NSFaceIDUsageDescription: {
    en: 'Face ID unlocks the app if your organization requires a lock. SOS works without it.',
    fr: 'Face ID déverrouille l’app si votre organisation exige un verrouillage. Le SOS fonctionne sans cela.',
    es: 'Face ID desbloquea la app si su organización exige un bloqueo. El SOS funciona sin él.',
    ar: 'يفتح Face ID قفل التطبيق إذا اشترطت منظمتك القفل. تعمل الاستغاثة بدونه.',
  },
  NSPhotoLibraryUsageDescription: {
    en: 'Only the photos that you choose are added to an incident report.',
    fr: 'Seules les photos que vous choisissez sont ajoutées à un signalement.',
    es: 'Solo las fotos que elija se añaden a un reporte de incidente.',
    ar: 'لا تُضاف إلى البلاغ إلا الصور التي تختارها.',
  },
};

function getPermissionTexts(language: (typeof LANGUAGES)[number]): Record<string, string> {
  return Object.fromEntries(Object.entries(PERMISSION_TEXTS).map(([key, texts]) => [key, texts[language]]));
}

const config: ExpoConfig = {
  name: 'Workforce Safety',
  slug: 'workforce-safety',
  // The scheme of PHONE_RETURN_URL, by which the browser hands a company sign-in back.
  scheme: 'workforcesafety',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: BEZEL_COLOR,
  icon: './assets/icon.png',
  locales: Object.fromEntries(LANGUAGES.map((language) => [language, { ios: getPermissionTexts(language) }])),
  extra: {
    serverUrl: SERVER_URL ? SERVER_URL.replace(/\/+$/, '') : undefined,
    privacyPolicyUrl: PRIVACY_POLICY_URL || undefined,
    eas: { projectId: EAS_PROJECT_ID },
  },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: getPermissionTexts('en'),
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    googleServicesFile: GOOGLE_SERVICES_JSON,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: BEZEL_COLOR,
    },
    permissions: [
      'android.permission.CAMERA',
      // The user grants these four in the system's settings, from the alarm checklist.
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.USE_FULL_SCREEN_INTENT',
    ],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    // Listed first so that it runs last.
    './plugins/with-minimal-permissions.ts',
    '@maplibre/maplibre-react-native',
    // `ios.enableSceneSupport` stays off: with it, a launch in the background runs no JavaScript.
    ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
    ['expo-image-picker', { microphonePermission: false }],
    'expo-local-authentication',
    ['expo-localization', { supportsRTL: true, supportedLocales: LANGUAGES }],
    [
      'expo-location',
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
        locationAlwaysPermission: false,
        // Never shown. The App Store demands a text because expo-location links Core Motion.
        motionUsagePermission: 'This app does not read motion data.',
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: ACCENT_COLOR,
        sounds: ['./assets/alarm.wav', './assets/ring.wav', './assets/silence.wav'],
        defaultChannel: 'high',
      },
    ],
    'expo-secure-store',
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: BEZEL_COLOR }],
  ],
};

export default config;
