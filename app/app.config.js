const { relative } = require('node:path');
const palette = require('./src/theme/palette.json');

const identifier = process.env.APP_IDENTIFIER ?? 'org.porchlight.app';

module.exports = ({ projectRoot }) => {
  const asset = (name) => `./${relative(projectRoot, `${__dirname}/assets/${name}`)}`;
  return {
    name: 'Porchlight',
    slug: 'porchlight',
    scheme: 'porchlight',
    version: require('./package.json').version,
    platforms: ['ios', 'android', 'web'],
    icon: asset('icon.png'),
    userInterfaceStyle: 'automatic',
    ios: { bundleIdentifier: identifier, supportsTablet: true },
    android: {
      package: identifier,
      // A restored backup would bring the encrypted cache without its key.
      allowBackup: false,
      // Expo asks for these by default. Files come and go through the system's own pickers.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
      adaptiveIcon: {
        foregroundImage: asset('icon-foreground.png'),
        backgroundColor: palette.light['accent-solid'],
      },
    },
    web: { bundler: 'metro', output: 'single', favicon: asset('logo.png') },
    extra: { hasAndroidMapKey: Boolean(process.env.ANDROID_MAPS_API_KEY) },
    plugins: [
      [
        'expo-splash-screen',
        {
          image: asset('logo.png'),
          imageWidth: 120,
          backgroundColor: palette.light.page,
          dark: { backgroundColor: palette.dark.page },
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Porchlight uses your location to order your stops and to set a pin at a door. It never tracks you.',
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          // expo-location links CoreMotion, and Apple refuses an upload without this text.
          motionUsagePermission: 'Porchlight never reads your motion activity.',
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_MAPS_API_KEY }],
      'expo-font',
      '@react-native-community/datetimepicker',
    ],
  };
};
