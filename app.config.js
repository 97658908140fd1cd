const { version } = require('./package.json');

module.exports = {
  name: 'Tallyrod',
  slug: 'tallyrod',
  scheme: 'tallyrod',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'com.tallyrod.app',
    supportsTablet: true,
    // By default a restored phone would have the plan files, and none of the projects.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: 'com.tallyrod.app',
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#2563EB' },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      // The system pickers grant access to each chosen file.
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 96, backgroundColor: '#0F1B2D' },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Tallyrod imports the photos and scans of plans that you choose.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Tallyrod shows your position on the map and on aligned sheets.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-font',
    '@rnmapbox/maps',
    './plugins/withAsyncStorageSize',
    './plugins/withLocalhostCleartext',
  ],
};
